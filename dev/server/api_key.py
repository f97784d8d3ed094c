from sqlalchemy import NullPool

from curbline.auth.hashing import compute_digest
from curbline.auth.models import ApiKey
from curbline.core.clock import get_utc_now
from curbline.core.database import (
    create_database_engine,
    create_session_factory,
    insert_if_absent,
    open_transaction,
)
from dev.seed.fleet import FLEET

DISPATCH_API_KEY: str = FLEET["dispatchApiKey"]


async def store_dispatch_api_key(database_url: str) -> None:
    """Store DISPATCH_API_KEY, which is constant so that a developer's scripts survive a new database."""
    values = {
        "name": "development",
        "key_hash": compute_digest(DISPATCH_API_KEY),
        "created_at": get_utc_now(),
    }
    engine = create_database_engine(database_url, poolclass=NullPool)
    async with open_transaction(create_session_factory(engine)) as session:
        await insert_if_absent(session, ApiKey, values)
