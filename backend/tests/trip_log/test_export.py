import codecs

import pytest

from curbline.core.database import create_database_engine, create_session_factory
from curbline.trips.dispatch_schemas import TripLogQuery
from curbline.trips.log import export
from tests.support.actions import cancel_trip, create_trip, parse_error
from tests.support.trip_log import START_DATE, get_trip_log, list_trip_log_rows


async def create_cancelled_trip(dispatch_client, **fields):
    return await cancel_trip(dispatch_client, await create_trip(dispatch_client, **fields))


async def test_export_is_csv_attachment_with_byte_order_mark(dispatch_client):
    response = await get_trip_log(dispatch_client, endDate="2027-01-31")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert (
        response.headers["Content-Disposition"]
        == 'attachment; filename="trip-log-2027-01-04-to-2027-01-31.csv"'
    )
    assert response.content.startswith(codecs.BOM_UTF8 + b"tripId,")


async def test_unfinished_trips_are_omitted(dispatch_client, active_trip):
    await create_trip(dispatch_client)

    assert await list_trip_log_rows(dispatch_client) == []


@pytest.mark.parametrize(
    ("region_code", "pickup_at", "date", "expected_times"),
    [
        ("US-WI", "2027-07-01T04:59:59Z", "2027-07-01", []),
        ("US-WI", "2027-07-01T05:00:00Z", "2027-07-01", ["2027-07-01 00:00:00"]),
        ("US-WI", "2027-07-02T04:59:59.9Z", "2027-07-01", ["2027-07-01 23:59:59"]),
        ("US-WI", "2027-07-02T05:00:00Z", "2027-07-01", []),
        ("US-VA", "2027-07-01T04:30:00Z", "2027-07-01", ["2027-07-01 00:30:00"]),
        ("JM", "2027-07-01T04:30:00Z", "2027-07-01", []),
        # The day on which daylight saving time ends has 25 hours.
        ("US-WI", "2027-11-08T05:30:00Z", "2027-11-07", ["2027-11-07 23:30:00"]),
    ],
)
async def test_dates_apply_in_region_zone(dispatch_client, region_code, pickup_at, date, expected_times):
    await create_cancelled_trip(dispatch_client, regionCode=region_code, scheduledPickupAt=pickup_at)

    rows = await list_trip_log_rows(dispatch_client, startDate=date, endDate=date)

    assert [row["scheduledPickupAt"] for row in rows] == expected_times


async def test_export_reads_every_page(monkeypatch, dispatch_client):
    monkeypatch.setattr(export, "EXPORT_PAGE_SIZE", 1)
    await create_cancelled_trip(dispatch_client, id="trip-3")
    await create_trip(dispatch_client, id="trip-2")
    await create_cancelled_trip(dispatch_client, id="trip-1")

    rows = await list_trip_log_rows(dispatch_client)

    assert [row["tripId"] for row in rows] == ["trip-1", "trip-3"]


@pytest.fixture
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


async def test_export_holds_no_connection_between_chunks(engine, dispatch_client):
    await create_cancelled_trip(dispatch_client)
    query = TripLogQuery(start_date=START_DATE, end_date=START_DATE)

    chunks = export.stream_trip_log(create_session_factory(engine), query)

    assert [engine.pool.checkedout() async for _ in chunks] == [0, 0]


@pytest.mark.parametrize(
    "query",
    [
        {"endDate": "2027-01-03"},
        {"startDate": "01/04/2027"},
        {"startDate": "0001-01-01"},
        {"endDate": "9999-12-31"},
        {"endDate": ""},
    ],
)
async def test_invalid_dates_return_422(dispatch_client, query):
    assert parse_error(await get_trip_log(dispatch_client, **query)) == (422, "validation-failed")
