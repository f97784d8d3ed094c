from datetime import datetime
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.hashing import compute_digest
from curbline.auth.models import ApiKey
from curbline.core.database import get_row
from curbline.core.errors import UnauthorizedError


def create_api_key(session: AsyncSession, name: str, now: datetime) -> str:
    """Return a new key. Only its digest is stored."""
    api_key = f"curbline_{token_urlsafe(32)}"
    session.add(ApiKey(name=name, key_hash=compute_digest(api_key), created_at=now))
    return api_key


async def list_api_keys(session: AsyncSession) -> list[ApiKey]:
    return list(await session.scalars(select(ApiKey).order_by(ApiKey.created_at)))


async def revoke_api_key(session: AsyncSession, api_key_id: UUID, now: datetime) -> ApiKey:
    api_key = await get_row(session, ApiKey, api_key_id)
    api_key.revoked_at = api_key.revoked_at or now
    return api_key


async def authenticate_api_key(session: AsyncSession, api_key: str) -> None:
    is_valid = await session.scalar(
        select(exists().where(ApiKey.key_hash == compute_digest(api_key), ApiKey.revoked_at.is_(None)))
    )
    if not is_valid:
        raise UnauthorizedError("invalid-api-key", "The X-API-Key header is missing, unknown or revoked")
