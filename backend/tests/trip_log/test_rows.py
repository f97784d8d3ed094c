import pytest

from tests.support.actions import (
    accept_offer,
    cancel_trip,
    complete_trip,
    create_trip,
    offer_trip,
    patch_json,
    record_event,
    start_shift,
    start_trip,
    unassign_trip,
)
from tests.support.builders import DROPOFF, PICKUP, format_time
from tests.support.locations import build_trip_fixes, get_dispatch_driver, record_events, upload_fixes
from tests.support.signatures import upload_signature
from tests.support.trip_log import list_trip_log_rows


async def get_cells(dispatch_client, *columns):
    [row] = await list_trip_log_rows(dispatch_client)
    return [row[column] for column in columns]


async def test_completed_trip_has_complete_row(dispatch_client, driver, shift):
    trip = await start_trip(
        dispatch_client,
        driver,
        externalReference="MTM-48213",
        mobilityType="wheelchair",
        appointmentAt=format_time(hours=1),
        requiresWait=True,
        requiresSignature=True,
    )
    await upload_fixes(driver, *build_trip_fixes(trip, 0, 300))
    await record_events(driver, trip, arrived=10, wait_start=20, on_board=100)
    await record_event(
        driver,
        trip,
        "completed",
        at=format_time(seconds=300),
        signatureStatus="signed",
        lat=DROPOFF["lat"],
        lng=DROPOFF["lng"],
    )
    await upload_signature(driver, trip)

    [row] = await list_trip_log_rows(dispatch_client)

    assert row == {
        "tripId": trip["id"],
        "externalReference": "MTM-48213",
        "regionCode": "US-WI",
        "serviceType": "nemt",
        "mobilityType": "wheelchair",
        "passengerCount": "1",
        "driverId": driver.id,
        "driverName": "Dana Whitfield",
        "vehicleId": (await get_dispatch_driver(dispatch_client, driver))["vehicleId"],
        "vehiclePlate": "ABC-1234",
        "pickupAddress": PICKUP["address"],
        "dropoffAddress": DROPOFF["address"],
        "timeZone": "America/Chicago",
        "scheduledPickupAt": "2027-01-04 09:30:00",
        "appointmentAt": "2027-01-04 10:00:00",
        "arrivedAt": "2027-01-04 09:00:10",
        "onBoardAt": "2027-01-04 09:01:40",
        "endedAt": "2027-01-04 09:05:00",
        "arrivedLat": "43.0775",
        "arrivedLng": "-89.3838",
        "onBoardLat": "43.0775",
        "onBoardLng": "-89.3838",
        "endedLat": "43.0764",
        "endedLng": "-89.4317",
        "waitMinutes": "2",
        "distanceM": "2000",
        "distance": "1.24",
        "distanceUnit": "mi",
        "outcome": "completed",
        "driverOutcome": "completed",
        "cancelReason": "",
        "signatureStatus": "signed",
        "hasSignatureImage": "true",
        "needsReview": "false",
    }


@pytest.mark.parametrize(
    ("arrived_at", "completed_at", "expected_cells"),
    [
        (
            "2026-03-08T07:50:00Z",
            "2026-03-08T08:10:00Z",
            ["2026-03-08 01:50:00", "2026-03-08 03:10:00", "20"],
        ),
        (
            "2026-11-01T06:50:00Z",
            "2026-11-01T07:10:00Z",
            ["2026-11-01 01:50:00", "2026-11-01 01:10:00", "20"],
        ),
    ],
    ids=["clocks go forward", "clocks go back"],
)
async def test_daylight_saving_change_shifts_local_times_and_not_wait(
    dispatch_client, driver, active_trip, arrived_at, completed_at, expected_cells
):
    await record_event(driver, active_trip, "arrived", at=arrived_at)
    await record_event(driver, active_trip, "wait_start", at=arrived_at)
    await record_event(driver, active_trip, "on_board", at=completed_at)
    await record_event(driver, active_trip, "completed", at=completed_at)

    assert await get_cells(dispatch_client, "arrivedAt", "endedAt", "waitMinutes") == expected_cells


async def test_distance_in_jamaica_is_in_kilometers(dispatch_client, create_driver):
    driver = await create_driver(regionCode="JM")
    await start_shift(driver)
    trip = await start_trip(dispatch_client, driver, regionCode="JM")
    await upload_fixes(driver, *build_trip_fixes(trip, 0, 250))
    await record_events(driver, trip, arrived=0, on_board=0, completed=250)

    assert await get_cells(dispatch_client, "distance", "distanceUnit") == ["2.5", "km"]


async def test_signed_trip_without_upload_has_no_image(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip, signatureStatus="signed")

    assert await get_cells(dispatch_client, "signatureStatus", "hasSignatureImage") == ["signed", "false"]


async def test_row_keeps_plate_from_time_of_trip(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip)
    vehicle_id = (await get_dispatch_driver(dispatch_client, driver))["vehicleId"]

    await patch_json(dispatch_client, f"/dispatch/vehicles/{vehicle_id}", {"plate": "NEW-9999"})

    assert await get_cells(dispatch_client, "vehiclePlate") == ["ABC-1234"]


async def test_no_show_has_no_boarding_time_or_distance(dispatch_client, driver, active_trip):
    await record_events(driver, active_trip, arrived=0, no_show=600)

    assert await get_cells(dispatch_client, "outcome", "onBoardAt", "distanceM") == ["no_show", "", ""]


async def test_driver_cancellation_shows_reason(dispatch_client, driver, active_trip):
    await record_event(driver, active_trip, "cancelled", reason="passenger_unwell")

    assert await get_cells(dispatch_client, "outcome", "cancelReason") == ["cancelled", "passenger_unwell"]


async def test_trip_cancelled_before_acceptance_has_no_driver(dispatch_client, offer):
    await cancel_trip(dispatch_client, offer)

    cells = await get_cells(dispatch_client, "outcome", "cancelReason", "endedAt", "driverId")

    assert cells == ["cancelled", "Clinic closed", "2027-01-04 09:00:00", ""]


async def test_cancelled_trip_shows_work_completed_offline(dispatch_client, driver, active_trip):
    await cancel_trip(dispatch_client, active_trip)
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 300))
    await record_events(driver, active_trip, arrived=10, wait_start=20, on_board=100, completed=300)

    [row] = await list_trip_log_rows(dispatch_client)

    assert (row["outcome"], row["driverOutcome"], row["needsReview"]) == ("cancelled", "completed", "true")
    assert (row["endedAt"], row["waitMinutes"], row["distanceM"]) == ("2027-01-04 09:05:00", "2", "2000")


@pytest.fixture
async def reassigned_trip(dispatch_client, driver, other_driver, active_trip):
    """Accepted by the second driver, and completed offline by the first."""
    await unassign_trip(dispatch_client, active_trip)
    await complete_trip(driver, active_trip)
    return await accept_offer(other_driver, await offer_trip(dispatch_client, other_driver, active_trip))


async def test_reassigned_trip_shows_driver_who_finished_it(dispatch_client, other_driver, reassigned_trip):
    await complete_trip(other_driver, reassigned_trip)

    assert await get_cells(dispatch_client, "driverId", "needsReview") == [other_driver.id, "true"]


async def test_offline_completion_is_shown_despite_next_drivers_no_show(
    dispatch_client, driver, other_driver, reassigned_trip
):
    await record_events(other_driver, reassigned_trip, arrived=0, no_show=600)

    cells = await get_cells(dispatch_client, "driverId", "driverOutcome", "outcome")

    assert cells == [driver.id, "completed", "no_show"]


async def test_cancelled_reassignment_shows_offline_completion(dispatch_client, driver, reassigned_trip):
    await cancel_trip(dispatch_client, reassigned_trip)

    assert await get_cells(dispatch_client, "driverId", "driverOutcome") == [driver.id, "completed"]


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("  =1+1", "'=1+1"),
        ("+1 608", "'+1 608"),
        ("-12", "'-12"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("'quoted", "''quoted"),
        ("00482", "'00482"),
        ("1234567890123456", "'1234567890123456"),
        ("48E213", "'48E213"),
        ("48213", "48213"),
        ('Café "Río",\r\n=1+1 🚐', 'Café "Río",\r\n=1+1 🚐'),
    ],
)
async def test_user_text_stays_text(dispatch_client, text, expected_cell):
    trip = await create_trip(dispatch_client, externalReference=text, pickup=PICKUP | {"address": text})
    await cancel_trip(dispatch_client, trip)

    assert await get_cells(dispatch_client, "externalReference", "pickupAddress") == [expected_cell] * 2
