from fastapi import APIRouter

from curbline.api.dependencies import BearerCredentials, ClientIp, Context, Now, Session, get_bearer_token
from curbline.api.errors import describe_errors
from curbline.auth.hashing import verify_password
from curbline.auth.rate_limit import enforce_sign_in_limit, record_sign_in_failure
from curbline.auth.schemas import LoginRequest, RefreshRequest, TokenResponse
from curbline.auth.service import replace_auth_session
from curbline.auth.tokens import issue_tokens
from curbline.core.database import open_transaction
from curbline.core.errors import UnauthorizedError
from curbline.drivers.service import find_driver_by_login, lock_active_driver
from curbline.workflows.auth_sessions import end_auth_session, refresh_auth_session

router = APIRouter(prefix="/auth")


@router.post("/login", responses=describe_errors({401: "invalid-credentials", 429: "too-many-attempts"}))
async def sign_in_driver(
    body: LoginRequest, client_ip: ClientIp, context: Context, now: Now
) -> TokenResponse:
    async with open_transaction(context.session_factory) as session:
        await enforce_sign_in_limit(session, body.username, client_ip, now)
        driver = await find_driver_by_login(session, body.username)
    # The slow hash runs between two transactions, so that waiting sign-ins hold no database connection.
    verified_hash = driver.password_hash if driver else None
    is_password_correct = await verify_password(body.password, verified_hash)
    async with open_transaction(context.session_factory) as session:
        await enforce_sign_in_limit(session, body.username, client_ip, now)
        if driver is not None and is_password_correct:
            locked_driver = await lock_active_driver(session, driver.id)
            if locked_driver.password_hash == verified_hash:
                auth_session = await replace_auth_session(session, driver.id, now)
                return issue_tokens(auth_session, context.settings.jwt_secret)
        record_sign_in_failure(session, body.username, client_ip, now)
        raise UnauthorizedError(
            "invalid-credentials", "The username or password is incorrect", commits_transaction=True
        )


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, session: Session, context: Context, now: Now) -> TokenResponse:
    jwt_secret = context.settings.jwt_secret
    return issue_tokens(await refresh_auth_session(session, body.refresh_token, jwt_secret, now), jwt_secret)


@router.post("/logout", status_code=204)
async def sign_out_driver(credentials: BearerCredentials, session: Session, context: Context) -> None:
    await end_auth_session(session, get_bearer_token(credentials), context.settings.jwt_secret)
