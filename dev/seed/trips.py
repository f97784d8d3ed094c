"""Sample trips for the seed and the fake dispatch console."""

import json
import random
from datetime import datetime, timedelta
from pathlib import Path
from secrets import token_hex
from typing import Literal

from dev.client.api_client import JsonObject

TripKind = Literal["plain", "wait", "wheelchair", "private_hire"]

# Each place is within a few kilometers of where the preview's simulated vehicle starts.
PLACES_BY_REGION: JsonObject = json.loads(Path(__file__).with_name("places.json").read_bytes())

PASSENGER_FIRST_NAMES = ["Ruth", "Harold", "Inés", "Walter", "Gloria", "Desmond", "Mei", "Yvonne"]
APPOINTMENT_DELAY = timedelta(minutes=45)

FIELDS_BY_KIND: dict[TripKind, JsonObject] = {
    "plain": {"serviceType": "nemt", "notes": "Uses a cane. Please knock, the bell does not work."},
    "wait": {
        "serviceType": "nemt",
        "requiresWait": True,
        "notes": "Needs extra time to get ready. Wait at the side entrance.",
    },
    "wheelchair": {
        "serviceType": "nemt",
        "mobilityType": "wheelchair",
        "requiresSignature": True,
        "passengerCount": 2,
        "notes": "Power wheelchair. Travels with a caregiver.",
    },
    "private_hire": {"serviceType": "private_hire", "passengerCount": 3},
}


def build_trip(kind: TripKind, region_code: str, pickup_at: datetime) -> JsonObject:
    places = PLACES_BY_REGION[region_code]
    pickup_at = pickup_at.replace(second=0, microsecond=0)
    trip = FIELDS_BY_KIND[kind] | {
        "id": f"T-{token_hex(4).upper()}",
        "regionCode": region_code,
        "pickup": random.choice(places["homes"]),
        "scheduledPickupAt": pickup_at,
        "passengerFirstName": random.choice(PASSENGER_FIRST_NAMES),
    }
    if kind == "private_hire":
        return trip | {"dropoff": random.choice(places["venues"])}
    return trip | {
        "dropoff": random.choice(places["clinics"]),
        "appointmentAt": pickup_at + APPOINTMENT_DELAY,
        "externalReference": f"BRK-{random.randrange(100_000, 1_000_000)}",
    }


def build_trip_for_driver(kind: TripKind, driver: JsonObject, pickup_at: datetime) -> JsonObject:
    """Substitute a plain trip when the driver's vehicle cannot carry a wheelchair."""
    is_suitable = kind != "wheelchair" or driver["vehicle"]["wheelchair"]
    return build_trip(kind if is_suitable else "plain", driver["regionCode"], pickup_at)
