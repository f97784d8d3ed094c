from collections import Counter

from tests.support.raw_sockets import raw_socket
from tests.support.routes import valid_request
from tests.support.worker import job_context, mail_receiver, receive_mails, receive_webhooks, webhook_receiver

__all__ = [
    "job_context",
    "mail_receiver",
    "raw_socket",
    "receive_mails",
    "receive_webhooks",
    "valid_request",
    "webhook_receiver",
]


def pytest_terminal_summary(terminalreporter):
    """Print how many generated requests got each HTTP status, summed over all test processes."""
    status_counts = Counter()
    for report in terminalreporter.getreports("passed"):
        status_counts.update(dict(report.user_properties).get("status_codes", []))
    if status_counts:
        counts_text = ", ".join(f"{status}: {count}" for status, count in sorted(status_counts.items()))
        terminalreporter.write_line(f"{status_counts.total()} generated requests by status: {counts_text}")
