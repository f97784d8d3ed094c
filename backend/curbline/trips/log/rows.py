"""One finished trip as a row of the trip log."""

from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from curbline.drivers.models import DistanceUnit, Region
from curbline.trips.models import Offer, Trip, TripEvent
from curbline.trips.rules import ACTIVE_STATUSES, get_recorded_status

COLUMNS = (
    *("tripId", "externalReference", "regionCode", "serviceType", "mobilityType", "passengerCount"),
    *("driverId", "driverName", "vehicleId", "vehiclePlate", "pickupAddress", "dropoffAddress"),
    *("timeZone", "scheduledPickupAt", "appointmentAt", "arrivedAt", "onBoardAt", "endedAt"),
    *("arrivedLat", "arrivedLng", "onBoardLat", "onBoardLng", "endedLat", "endedLng"),
    *("waitMinutes", "distanceM", "distance", "distanceUnit"),
    *("outcome", "driverOutcome", "cancelReason", "signatureStatus", "hasSignatureImage", "needsReview"),
)

COLUMN_PREFIX_BY_EVENT_TYPE = {"arrived": "arrived", "on_board": "onBoard"}
METERS_PER_UNIT: dict[DistanceUnit, float] = {"mi": 1609.344, "km": 1000}

Cells = dict[str, object]


def format_local_time(timestamp: datetime | None, region: Region) -> str | None:
    """Omits the offset, with which a spreadsheet would read the cell as text."""
    return f"{timestamp.astimezone(ZoneInfo(region.time_zone)):%Y-%m-%d %H:%M:%S}" if timestamp else None


def build_booking_cells(trip: Trip, region: Region) -> Cells:
    return {
        "tripId": trip.id,
        "externalReference": trip.external_reference,
        "regionCode": region.code,
        "serviceType": trip.service_type,
        "mobilityType": trip.mobility_type,
        "passengerCount": trip.passenger_count,
        "pickupAddress": trip.pickup_address,
        "dropoffAddress": trip.dropoff_address,
        "timeZone": region.time_zone,
        "scheduledPickupAt": format_local_time(trip.scheduled_pickup_at, region),
        "appointmentAt": format_local_time(trip.appointment_at, region),
    }


def build_outcome_cells(trip: Trip, offers: Sequence[Offer], region: Region) -> Cells:
    return {
        "outcome": "cancelled" if trip.cancelled_at else offers[-1].status,
        "cancelReason": trip.cancel_reason if trip.cancelled_at else offers[-1].end_reason,
        "endedAt": format_local_time(trip.cancelled_at or offers[-1].ended_at, region),
        "needsReview": any(offer.needs_review for offer in offers),
    }


def build_event_cells(column_prefix: str, event: TripEvent, region: Region) -> Cells:
    return {
        f"{column_prefix}At": format_local_time(event.at, region),
        f"{column_prefix}Lat": event.lat,
        f"{column_prefix}Lng": event.lng,
    }


def build_work_cells(offer: Offer, region: Region) -> Cells:
    """Return what the driver recorded, whatever dispatch did to the trip meanwhile."""
    recorded_status = get_recorded_status(offer.events)
    cells: Cells = {
        "driverId": offer.driver_id,
        "vehicleId": offer.vehicle_id,
        "vehiclePlate": offer.vehicle_plate,
        "waitMinutes": offer.wait_minutes,
        "signatureStatus": offer.signature_status,
    }
    for event in offer.events:
        if column_prefix := COLUMN_PREFIX_BY_EVENT_TYPE.get(event.type):
            cells |= build_event_cells(column_prefix, event, region)
    if recorded_status not in ACTIVE_STATUSES:
        cells["driverOutcome"] = recorded_status
        cells |= build_event_cells("ended", offer.events[-1], region)
    if offer.distance_m is not None:
        cells["distanceM"] = offer.distance_m
        cells["distance"] = round(offer.distance_m / METERS_PER_UNIT[region.distance_unit], 2)
        cells["distanceUnit"] = region.distance_unit
    return cells
