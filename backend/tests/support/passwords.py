import re

from tests.support.actions import post_json

NEW_PASSWORD = "a brand new password"


def extract_code(mail):
    return re.search(r"^Code: (\d{6})$", mail.text, re.MULTILINE).group(1)


def build_incorrect_code(code):
    return "000001" if code == "000000" else "000000"


async def request_password_reset(client, username, request_count=1):
    for _ in range(request_count):
        await post_json(client, "/auth/password-reset", {"username": username})


async def post_reset_confirmation(client, username, code, **fields):
    """Return the response whatever its status."""
    body = {"username": username, "code": code, "newPassword": NEW_PASSWORD} | fields
    return await client.post("/auth/password-reset/confirm", json=body)


async def get_sign_in_status(client, username, password):
    return (await client.post("/auth/login", json={"username": username, "password": password})).status_code
