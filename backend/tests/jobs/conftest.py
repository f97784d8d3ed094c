from tests.support.worker import job_context, mail_receiver, receive_mails, receive_webhooks, webhook_receiver

__all__ = ["job_context", "mail_receiver", "receive_mails", "receive_webhooks", "webhook_receiver"]
