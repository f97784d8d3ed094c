import enum
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, Literal, TypeVar

from sqlalchemy import DateTime, Double, Enum, MetaData, Text, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from curbline.core.errors import ApiError, NotFoundError

CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(column_0_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            Literal: Enum(enum.Enum, native_enum=False, create_constraint=True, length=32),
        },
    )


ModelT = TypeVar("ModelT", bound=Base)


def create_database_engine(
    database_url: str, server_settings: Mapping[str, str] | None = None, **engine_options: Any
) -> AsyncEngine:
    """Create an asyncpg engine whose errors omit bound values, which can be personal data."""
    # asyncpg parses the URL itself, because SQLAlchemy cannot pass it libpq parameters such as sslmode.
    connect_args = {
        "dsn": database_url,
        "timeout": CONNECT_TIMEOUT_SECONDS,
        "server_settings": server_settings,
    }
    return create_async_engine(
        "postgresql+asyncpg://", connect_args=connect_args, hide_parameters=True, **engine_options
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_transaction(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """Commit on success and on an ApiError with `commits_transaction`; otherwise roll back."""
    async with session_factory() as session:
        try:
            yield session
        except ApiError as error:
            if error.commits_transaction:
                await session.commit()
            raise
        await session.commit()


@asynccontextmanager
async def open_read_session(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """Saves the round trips of BEGIN and COMMIT, for queries that take no lock."""
    async with session_factory() as session:
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield session


async def get_row(session: AsyncSession, model: type[ModelT], row_id: object) -> ModelT:
    row = await session.get(model, row_id)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


async def lock_row(session: AsyncSession, model: type[ModelT], row_id: object) -> ModelT:
    """Reload a row under FOR NO KEY UPDATE, which does not block inserts that reference it."""
    row = await session.get(model, row_id, with_for_update={"key_share": True}, populate_existing=True)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


async def lock_key(session: AsyncSession, key: str) -> None:
    """Lock `key` until the transaction ends, for an invariant that has no row to lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))


async def insert_if_absent(session: AsyncSession, model: type[ModelT], values: Mapping[str, Any]) -> bool:
    """Insert `values` unless they violate a unique index, and return whether a row was inserted."""
    statement = insert(model).values(dict(values)).on_conflict_do_nothing().returning(model)
    return await session.scalar(statement) is not None


def assign_columns(row: Base, values: Mapping[str, Any]) -> None:
    for column_name, value in values.items():
        setattr(row, column_name, value)


def has_column_values(row: Base, values: Mapping[str, Any]) -> bool:
    return all(getattr(row, column_name) == value for column_name, value in values.items())
