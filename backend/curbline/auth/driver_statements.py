"""Statements that authenticate, lock the driver, write and commit in one round trip.

They serve the requests that every phone repeats, for which round trips cost more CPU than the writes.
"""

from typing import Any

from sqlalchemy import Row, TextClause, text
from sqlalchemy.ext.asyncio import AsyncEngine

from curbline.auth.service import Principal, validate_auth_session

# A statement reads the data as of its start, except for a row whose lock it waited for. The two state
# versions therefore differ if a shift or a trip changed during that wait.
LOCK_DRIVER = """
    SELECT id, state_version FROM drivers
    WHERE id = :driver_id AND status = 'active'
        AND :auth_session_id = (SELECT id FROM auth_sessions WHERE driver_id = :driver_id)
        AND state_version = (SELECT state_version FROM drivers WHERE id = :driver_id)
    FOR NO KEY UPDATE
"""


def build_driver_statement(sql: str) -> TextClause:
    """`sql` continues a WITH list. It must write and return nothing when the table `driver` is empty."""
    return text(f"WITH driver AS ({LOCK_DRIVER}), {sql}")


async def execute_driver_statement(
    autocommit_engine: AsyncEngine, principal: Principal, statement: TextClause, **parameters: object
) -> Row[*tuple[Any, ...]]:
    """Repeat `statement` until it runs on current data. Raises if the auth session is not valid."""
    parameters |= {"driver_id": principal.driver_id, "auth_session_id": principal.auth_session_id}
    async with autocommit_engine.connect() as connection:
        while (row := (await connection.execute(statement, parameters)).one_or_none()) is None:
            await validate_auth_session(connection, principal)
    return row
