"""Creates, migrates and seeds the development database. Existing data is kept."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

from curbline.migrations.runner import migrate_database
from dev.seed.database import seed_database
from dev.server.api_key import store_dispatch_api_key
from dev.server.database import build_database_url, execute_database_command
from dev.server.development_api import load_development_settings


def has_database(database_name: str) -> bool:
    with psycopg.connect(build_database_url("postgres")) as connection:
        return connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name]).rowcount > 0


@contextmanager
def ensure_database(database_name: str) -> Iterator[None]:
    """Create a missing database, and drop it again if the block fails, so that none stays half seeded."""
    if has_database(database_name):
        yield
        return
    print(f"Creating database {database_name} with sample data...", flush=True)
    try:
        execute_database_command("CREATE DATABASE {}", database_name)
    except psycopg.errors.InsufficientPrivilege:
        raise SystemExit(
            "The PostgreSQL role cannot create databases: run `ALTER ROLE name CREATEDB`."
        ) from None
    try:
        yield
    except BaseException:
        execute_database_command("DROP DATABASE {} WITH (FORCE)", database_name)
        raise


if __name__ == "__main__":
    settings = load_development_settings()
    database_name = make_url(settings.database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL names no database: end it with /curbline_dev.")
    with ensure_database(database_name):
        migrate_database(settings.database_url)
        asyncio.run(store_dispatch_api_key(settings.database_url))
        asyncio.run(seed_database(settings))
