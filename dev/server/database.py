import os
from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from curbline.migrations.runner import migrate_database

DEFAULT_DATABASE_URL = "postgresql://localhost/curbline_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the PostgreSQL server that DATABASE_URL names."""
    return make_url(get_database_url()).set(database=database_name).render_as_string(hide_password=False)


def execute_database_command(template: str, database_name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterward."""
    database_name = f"curbline_test_{token_hex(6)}"
    execute_database_command("CREATE DATABASE {}", database_name)
    try:
        database_url = build_database_url(database_name)
        migrate_database(database_url)
        yield database_url
    finally:
        execute_database_command("DROP DATABASE {} WITH (FORCE)", database_name)
