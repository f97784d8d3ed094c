"""Celery's broker in the development database, so that `npm run dev` needs no Redis."""

import psycopg
from kombu import Connection
from sqlalchemy import make_url

DEFAULT_QUEUE_NAME = "celery"


def build_broker_url(database_url: str) -> str:
    # In a schema of their own, Kombu's tables stay out of the migrations that Alembic generates.
    url = make_url(database_url).update_query_dict({"options": "-csearch_path=broker"})
    return url.set(drivername="sqla+postgresql+psycopg").render_as_string(hide_password=False)


def reset_broker(database_url: str) -> None:
    """Create the tables before worker and beat race to, and delete old messages, which Kombu keeps."""
    with psycopg.connect(database_url) as connection:
        connection.execute("CREATE SCHEMA IF NOT EXISTS broker")
    with Connection(build_broker_url(database_url)) as broker:
        broker.SimpleQueue(DEFAULT_QUEUE_NAME).clear()
