"""A harmless variation works like clean input. A mistake that would change the result is refused."""

import pytest

from tests.support.actions import create_trip, get_json, parse_success, patch_json
from tests.support.builders import PICKUP, build_trip
from tests.support.trip_log import get_trip_log


def list_invalid_fields(response):
    return [item["field"] for item in response.json()["fields"]]


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("regionCode", " us-wi", "US-WI"),
        ("serviceType", "NEMT", "nemt"),
        ("mobilityType", "Wheelchair ", "wheelchair"),
        ("scheduledPickupAt", " 2030-01-15 09:30-06:00 ", "2030-01-15T15:30:00Z"),
    ],
)
async def test_trip_field_is_normalized(dispatch_client, field, value, expected_value):
    assert (await create_trip(dispatch_client, **{field: value}))[field] == expected_value


async def test_region_code_in_path_ignores_case(dispatch_client):
    region = await patch_json(dispatch_client, "/dispatch/regions/jm", {"dispatchPhone": "876-555-0100"})

    assert region["code"] == "JM"


async def test_filter_values_ignore_case(dispatch_client, driver):
    page = await get_json(dispatch_client, "/dispatch/drivers", regionCode="us-wi", availability="Offline")

    assert [item["id"] for item in page["items"]] == [driver.id]


async def test_unescaped_plus_in_query_is_positive_offset(dispatch_client):
    await create_trip(dispatch_client, id="earlier", scheduledPickupAt="2030-01-15T07:59:00Z")
    await create_trip(dispatch_client, id="later", scheduledPickupAt="2030-01-15T08:00:00Z")

    response = await dispatch_client.get("/dispatch/trips?pickupBefore=2030-01-15T09:00:00+01:00")

    assert [trip["id"] for trip in parse_success(response)["items"]] == ["earlier"]


@pytest.mark.parametrize(
    "timestamp", ["20300115", "203001150930", 20300115, "2030-01-15 09:30", "2030-01-15 09:30 06:00"]
)
async def test_ambiguous_timestamp_is_refused(dispatch_client, timestamp):
    response = await dispatch_client.post("/dispatch/trips", json=build_trip(scheduledPickupAt=timestamp))

    assert list_invalid_fields(response) == ["scheduledPickupAt"]


@pytest.mark.parametrize(
    ("url", "expected_field"),
    [
        ("/dispatch/trips?needReview=true", "needReview"),
        ("/dispatch/drivers?region=JM", "region"),
        ("/dispatch/trips/T-1/nearest-drivers?radiusM=500", "radiusM"),
        ("/dispatch/trips/T-1/signature?offerID=1", "offerID"),
        ("/dispatch/trip-log.csv?startDate=2030-01-01&endDate=2030-01-31&regionCode=JM", "regionCode"),
    ],
)
async def test_unknown_query_parameter_is_refused(dispatch_client, url, expected_field):
    assert list_invalid_fields(await dispatch_client.get(url)) == [expected_field]


async def test_repeated_query_parameter_is_refused(dispatch_client):
    response = await dispatch_client.get("/dispatch/trips?status=completed&status=no_show")

    assert list_invalid_fields(response) == ["status"]


async def test_unknown_field_inside_pickup_is_refused(dispatch_client):
    response = await dispatch_client.post("/dispatch/trips", json=build_trip(pickup=PICKUP | {"unit": "4B"}))

    assert list_invalid_fields(response) == ["pickup.unit"]


async def test_pickup_at_zero_coordinates_is_refused(dispatch_client):
    trip = build_trip(pickup=PICKUP | {"lat": 0, "lng": 0})

    assert list_invalid_fields(await dispatch_client.post("/dispatch/trips", json=trip)) == ["pickup"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"noShowWaitMinutes": False}, "noShowWaitMinutes"),
        ({"passengerCount": True}, "passengerCount"),
        ({"pickup": PICKUP | {"lat": False}}, "pickup.lat"),
    ],
)
async def test_boolean_is_not_read_as_number(dispatch_client, fields, expected_field):
    response = await dispatch_client.post("/dispatch/trips", json=build_trip(**fields))

    assert list_invalid_fields(response) == [expected_field]


async def test_trip_log_date_ignores_surrounding_spaces(dispatch_client):
    assert (await get_trip_log(dispatch_client, endDate=" 2027-01-31 ")).status_code == 200


@pytest.mark.parametrize(
    ("content_type", "content", "expected_message"),
    [
        (
            "application/x-www-form-urlencoded",
            "{}",
            "body: Expected the header Content-Type: application/json",
        ),
        ("application/json", '{"dispatchPhone": }', "body: Invalid JSON at character 18"),
        (
            "application/json",
            '{"dispatchPhone": "608-555-0100 x12"}',
            "dispatchPhone: Expected a phone number without an extension, such as +1 608 555 0100",
        ),
    ],
)
async def test_error_message_describes_mistake(dispatch_client, content_type, content, expected_message):
    response = await dispatch_client.patch(
        "/dispatch/regions/JM", content=content, headers={"Content-Type": content_type}
    )

    assert response.json()["message"] == expected_message
