"""Dependencies are coroutines because FastAPI runs a plain function in a thread, which is slower.

They call `get_context` directly, because FastAPI resolves each nested dependency on every request.
"""

from collections import Counter
from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.api_keys import authenticate_api_key
from curbline.auth.service import authenticate_token, validate_auth_session
from curbline.auth.tokens import TokenClaims, decode_token, validate_claims
from curbline.core.context import AppContext
from curbline.core.database import open_transaction
from curbline.core.errors import InvalidFieldError, UnauthorizedError
from curbline.core.pagination import PageQuery
from curbline.locations.report_writer import ReportWriter

bearer_scheme = HTTPBearer(auto_error=False, scheme_name="DriverToken")
api_key_scheme = APIKeyHeader(name="X-API-Key", auto_error=False, scheme_name="DispatchKey")


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_now(request: Request) -> datetime:
    context = await get_context(request)
    return context.clock()


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    context = await get_context(request)
    async with open_transaction(context.session_factory) as session:
        yield session


async def get_report_writer(request: Request) -> ReportWriter:
    writer: ReportWriter = request.app.state.report_writer
    return writer


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else ""


async def validate_unique_query_parameters(request: Request) -> None:
    """FastAPI would apply only the last value of a repeated filter."""
    value_counts = Counter(name for name, _ in request.query_params.multi_items())
    for name, value_count in value_counts.items():
        if value_count > 1:
            raise InvalidFieldError(name, "The query parameter takes one value")


ClientIp = Annotated[str, Depends(get_client_ip)]
Now = Annotated[datetime, Depends(get_now)]
# With the default scope the commit would follow the response, and a failed commit would answer 200.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]
Writer = Annotated[ReportWriter, Depends(get_report_writer)]
Pagination = Annotated[PageQuery, Query()]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def get_bearer_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthorizedError("invalid-token", "The Authorization header has no bearer token")
    return credentials.credentials


async def authenticate_driver(credentials: BearerCredentials, session: Session, request: Request) -> str:
    context = await get_context(request)
    token = get_bearer_token(credentials)
    claims = await authenticate_token(session, token, "access", context.settings.jwt_secret)
    return claims.driver_id


async def get_access_claims(credentials: BearerCredentials, request: Request) -> TokenClaims:
    """The route must check the auth session, with `validate_auth_session` or `write_report`."""
    context = await get_context(request)
    claims = decode_token(get_bearer_token(credentials), context.settings.jwt_secret)
    try:
        validate_claims(claims, "access")
    except UnauthorizedError:
        # `account-inactive` takes precedence.
        async with context.session_factory() as session:
            await validate_auth_session(session, claims)
        raise
    return claims


async def authenticate_dispatch(
    api_key: Annotated[str | None, Depends(api_key_scheme)], session: Session
) -> None:
    await authenticate_api_key(session, api_key or "")


DriverId = Annotated[str, Depends(authenticate_driver)]
AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]
