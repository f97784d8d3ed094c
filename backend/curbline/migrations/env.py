import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection, NullPool

from curbline.core.database import Base, create_database_engine
from curbline.core.settings import DatabaseSettings, load_settings

DOMAIN_NAMES = ("outbox", "drivers", "auth", "shifts", "trips", "locations", "messages")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    async with create_database_engine(database_url, poolclass=NullPool).begin() as connection:
        await connection.run_sync(run_migrations)


for domain_name in DOMAIN_NAMES:
    import_module(f"curbline.{domain_name}.models")

asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
    )
)
