from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from curbline.core.errors import InvalidFieldError
from curbline.core.schemas import ApiModel, StrictModel, Text, Timestamp

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500

CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(Text),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)]),
    datetime: TypeAdapter(Timestamp),
    UUID: TypeAdapter(UUID),
}

ItemT = TypeVar("ItemT")
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
SortColumns = Sequence[InstrumentedAttribute[Any]]


class PageQuery(StrictModel):
    cursor: str | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(row: object, sort_columns: SortColumns) -> str:
    return urlsafe_b64encode(to_json([getattr(row, column.key) for column in sort_columns])).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> list[Any]:
    """Return one bound SQL value per sort column."""
    try:
        return [
            literal(CURSOR_VALUE_ADAPTERS[column.type.python_type].validate_python(value), column.type)
            for column, value in zip(sort_columns, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (TypeError, ValueError):
        raise InvalidFieldError("cursor", "Value is not a nextCursor of this list") from None


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    sort_columns: SortColumns,
    query: PageQuery,
    *,
    descending: bool = False,
) -> tuple[list[ItemT], str | None]:
    """Return the rows after `query.cursor` and the next cursor. `sort_columns` must identify a row."""
    if query.cursor:
        sort_key = tuple_(*sort_columns)
        cursor_key = tuple_(*decode_cursor(query.cursor, sort_columns))
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = list(await session.scalars(statement.order_by(*ordering).limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return rows, None
    return rows[: query.limit], encode_cursor(rows[query.limit - 1], sort_columns)
