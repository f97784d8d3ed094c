"""Exits with one line unless PostgreSQL accepts a connection."""

import psycopg
from sqlalchemy.exc import ArgumentError

from dev.server.database import build_database_url

CONNECT_TIMEOUT_SECONDS = 5

if __name__ == "__main__":
    try:
        psycopg.connect(build_database_url("postgres"), connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except (psycopg.Error, ArgumentError, ValueError) as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL ({reason}): start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/curbline_dev."
        ) from None
