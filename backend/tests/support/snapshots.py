from sqlalchemy import func, select

from curbline.core.database import Base

SELECT_ALL_ROWS = select(
    *(
        select(func.coalesce(func.jsonb_agg(table.table_valued()), func.jsonb_build_array()))
        .select_from(table)
        .label(table.name)
        for table in Base.metadata.sorted_tables
    )
)


async def read_all_rows(session_factory):
    """Return the rows of every table as dictionaries, by table name."""
    async with session_factory() as session:
        return (await session.execute(SELECT_ALL_ROWS)).one()._asdict()
