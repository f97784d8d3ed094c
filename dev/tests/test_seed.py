import pytest

from dev.seed.database import SAMPLE_DRIVER_IDS, create_driver_client, seed_database

pytestmark = pytest.mark.usefixtures("sample_data")


async def test_every_region_has_a_driver(dispatch):
    drivers = await dispatch.list_items("/drivers")

    assert {driver["regionCode"] for driver in drivers} == {"US-WI", "US-VA", "JM"}


async def test_driver_starts_offline_with_scheduled_trips(app):
    client = await create_driver_client(app, "dana")

    state = await client.get_json("/me/state")

    assert state["shift"] is None
    assert len(state["scheduledTrips"]) == 4


async def test_every_unassigned_trip_is_scheduled(dispatch):
    trips = await dispatch.list_items("/trips", status="unassigned", limit=500)

    assert {trip["scheduledDriverId"] for trip in trips} == SAMPLE_DRIVER_IDS


async def test_second_run_adds_no_trip(dispatch, settings):
    expected_trips = await dispatch.list_items("/trips", limit=500)

    await seed_database(settings)

    assert await dispatch.list_items("/trips", limit=500) == expected_trips
