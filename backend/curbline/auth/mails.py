"""The mails that a driver receives about their account."""

from curbline.auth.password_codes import CODE_LIFETIME_MINUTES
from curbline.drivers.models import Driver
from curbline.outbox.schemas import Mail


def build_invitation_mail(driver: Driver, code: str) -> Mail:
    body = f"""Hello {driver.display_name},

Dispatch has created your Curbline driver account.

Code: {code}
Username: {driver.username}

To choose your password, open the Curbline app and tap "Forgot password?", then "I already have a code".

The code works once, for {CODE_LIFETIME_MINUTES} minutes. After that, ask for a new one on the same screen.
"""
    return Mail(recipient=driver.email, subject="Choose your Curbline password", body=body)


def build_password_code_mail(driver: Driver, code: str) -> Mail:
    body = f"""Hello {driver.display_name},

Enter this code in the Curbline app to choose a new password.

Code: {code}

It works once, for {CODE_LIFETIME_MINUTES} minutes, and replaces any earlier code.

If you did not ask for it, ignore this message. Your password has not changed.
"""
    return Mail(recipient=driver.email, subject="Your Curbline password code", body=body)


def build_deletion_mail(driver: Driver) -> Mail:
    body = f"""Hello {driver.display_name},

Your Curbline account has been deleted.

Erased: your name, username, e-mail address, password, messages and all locations outside trips.

Kept: shift and trip records under your driver ID, because audits require them.

If you have questions, contact dispatch.
"""
    return Mail(recipient=driver.email, subject="Your Curbline account has been deleted", body=body)
