from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import SessionFactory
from curbline.core.pagination import PageQuery, fetch_page
from curbline.drivers.models import Driver, Region, RegionCode
from curbline.trips.billing import find_billable_offer
from curbline.trips.dispatch_schemas import TripLogQuery
from curbline.trips.log.rows import COLUMNS, build_booking_cells, build_outcome_cells, build_work_cells
from curbline.trips.log.spreadsheet import BYTE_ORDER_MARK, format_csv
from curbline.trips.models import Trip
from curbline.trips.offers import load_offers_by_trip_id
from curbline.trips.signatures import list_signed_offer_ids

# Formatting a page blocks the event loop, which also serves the drivers.
EXPORT_PAGE_SIZE = 200


def build_date_range_statement(query: TripLogQuery, regions: Iterable[Region]) -> Select[Trip]:
    """Select the finished trips whose scheduled pickup is on the dates of `query` in their region's zone."""
    local_start = datetime.combine(query.start_date, time.min)
    local_end = datetime.combine(query.end_date, time.max)
    zones = {region.code: ZoneInfo(region.time_zone) for region in regions}
    starts = {code: local_start.replace(tzinfo=zone) for code, zone in zones.items()}
    ends = {code: local_end.replace(tzinfo=zone) for code, zone in zones.items()}
    region_filters = [
        and_(Trip.region_code == code, Trip.scheduled_pickup_at.between(starts[code], ends[code]))
        for code in zones
    ]
    # The enclosing range bounds the ordered index scan, which the disjunction alone cannot.
    is_in_enclosing_range = Trip.scheduled_pickup_at.between(min(starts.values()), max(ends.values()))
    return select(Trip).where(Trip.is_finished, is_in_enclosing_range, or_(*region_filters))


async def load_driver_names(session: AsyncSession, driver_ids: Iterable[str]) -> dict[str, str]:
    rows = await session.execute(select(Driver.id, Driver.display_name).where(Driver.id.in_(driver_ids)))
    return {row.id: row.display_name for row in rows}


async def load_rows(
    session: AsyncSession, trips: Sequence[Trip], regions: Mapping[RegionCode, Region]
) -> list[list[object]]:
    trip_ids = [trip.id for trip in trips]
    offers_by_trip_id = await load_offers_by_trip_id(session, trip_ids)
    signed_offer_ids = await list_signed_offer_ids(session, trip_ids)
    driver_names = await load_driver_names(
        session, {offer.driver_id for offers in offers_by_trip_id.values() for offer in offers}
    )
    rows = []
    for trip in trips:
        offers = offers_by_trip_id[trip.id]
        region = regions[trip.region_code]
        cells = build_booking_cells(trip, region) | build_outcome_cells(trip, offers, region)
        if offer := find_billable_offer(offers):
            cells |= build_work_cells(offer, region) | {"driverName": driver_names[offer.driver_id]}
        cells["hasSignatureImage"] = offer is not None and offer.id in signed_offer_ids
        rows.append([cells.get(column) for column in COLUMNS])
    return rows


async def stream_trip_log(session_factory: SessionFactory, query: TripLogQuery) -> AsyncIterator[str]:
    """Yields outside the sessions, so that a slow reader holds no database connection."""
    async with session_factory() as session:
        regions = {region.code: region for region in await session.scalars(select(Region))}
    statement = build_date_range_statement(query, regions.values())
    yield BYTE_ORDER_MARK + format_csv([COLUMNS])

    page = PageQuery(limit=EXPORT_PAGE_SIZE)
    while True:
        async with session_factory() as session:
            trips, page.cursor = await fetch_page(
                session, statement, [Trip.scheduled_pickup_at, Trip.id], page
            )
            rows = await load_rows(session, trips, regions)
        yield format_csv(rows)
        if page.cursor is None:
            return
