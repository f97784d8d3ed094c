"""Credentials that the server must refuse. Each function takes the Scenario and returns a token or key."""

import time
from base64 import urlsafe_b64encode

from jose import jwt
from sqlalchemy import select

from curbline.auth.api_keys import create_api_key, revoke_api_key
from curbline.auth.models import ApiKey
from curbline.core.database import open_transaction
from tests.support.actions import post_json
from tests.support.builders import PASSWORD, START_TIME


def sign_expired_copy(app, token):
    claims = jwt.get_unverified_claims(token) | {"exp": int(time.time()) - 1}
    return jwt.encode(claims, app.state.context.settings.jwt_secret.get_secret_value())


async def get_access_token(scenario):
    return scenario.driver.access_token


async def get_refresh_token(scenario):
    return scenario.driver.refresh_token


async def get_api_key(scenario):
    return scenario.dispatch_client.headers["X-API-Key"]


async def create_expired_token(scenario):
    return sign_expired_copy(scenario.app, scenario.driver.access_token)


async def create_token_with_other_secret(scenario):
    return jwt.encode(jwt.get_unverified_claims(scenario.driver.access_token), "another secret" * 3)


async def create_unsigned_token(scenario):
    header = urlsafe_b64encode(b'{"alg": "none"}').decode()
    payload = scenario.driver.access_token.split(".")[1]
    return f"{header}.{payload}."


async def create_signed_out_token(scenario):
    await post_json(scenario.driver.client, "/auth/logout")
    return scenario.driver.access_token


async def create_replaced_token(scenario):
    login = {"username": scenario.driver.username, "password": PASSWORD}
    await post_json(scenario.driver.client, "/auth/login", login)
    return scenario.driver.access_token


async def create_revoked_key(scenario):
    async with open_transaction(scenario.app.state.context.session_factory) as session:
        api_key = create_api_key(session, "revoked", START_TIME)
        api_key_id = await session.scalar(select(ApiKey.id).where(ApiKey.name == "revoked"))
        await revoke_api_key(session, api_key_id, START_TIME)
    return api_key
