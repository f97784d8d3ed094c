"""A request that succeeds, for every route. The access, race and input tests fail for a route without one."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.support import builders, scenarios
from tests.support.builders import PASSWORD, create_id
from tests.support.locations import build_fix
from tests.support.messages import build_dispatch_message, build_driver_message
from tests.support.passwords import NEW_PASSWORD
from tests.support.signatures import PNG_IMAGE
from tests.support.trip_log import START_DATE


@dataclass(frozen=True)
class Example:
    """Each function takes the Scenario."""

    set_up: Callable | None = None
    build_json: Callable | None = None
    build_form: Callable | None = None
    query: dict | None = None


def build_signature_form(scenario):
    return {
        "id": (None, create_id()),
        "offerId": (None, scenario.trip["offerId"]),
        "file": ("signature.png", PNG_IMAGE, "image/png"),
    }


def build_reset_confirmation(scenario):
    return {"username": scenario.driver.username, "code": scenario.password_code, "newPassword": NEW_PASSWORD}


PUBLIC_EXAMPLES = {
    "openapi": Example(),
    "check_health": Example(),
    "sign_in_driver": Example(
        build_json=lambda scenario: {"username": scenario.driver.username, "password": PASSWORD}
    ),
    "refresh_tokens": Example(build_json=lambda scenario: {"refreshToken": scenario.driver.refresh_token}),
    "request_password_reset": Example(build_json=lambda scenario: {"username": scenario.driver.username}),
    "confirm_password_reset": Example(scenarios.add_password_code, build_reset_confirmation),
}

DRIVER_EXAMPLES = {
    "get_own_account": Example(),
    "get_own_state": Example(scenarios.add_active_trip),
    "sign_out_driver": Example(),
    "change_password": Example(
        build_json=lambda _: {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    ),
    "request_account_deletion": Example(build_json=lambda _: {"id": create_id()}),
    "start_own_shift": Example(build_json=lambda _: builders.build_shift_start()),
    "end_own_shift": Example(scenarios.add_shift, lambda _: builders.build_shift_end()),
    "list_own_shifts": Example(scenarios.add_shift),
    "list_shift_trips": Example(scenarios.add_offer),
    "upload_locations": Example(scenarios.add_shift, lambda scenario: {"fixes": [build_fix(scenario.shift)]}),
    "send_heartbeat": Example(scenarios.add_shift, lambda _: {"id": create_id(), "status": "degraded"}),
    "get_own_trip": Example(scenarios.add_offer),
    "accept_trip": Example(scenarios.add_offer, lambda scenario: builders.build_accept(scenario.trip)),
    "decline_trip": Example(scenarios.add_offer, lambda scenario: builders.build_decline(scenario.trip)),
    "create_trip_event": Example(
        scenarios.add_active_trip, lambda scenario: builders.build_event(scenario.trip, "arrived")
    ),
    "list_own_messages": Example(scenarios.add_message),
    "upload_signature": Example(scenarios.add_active_trip, build_form=build_signature_form),
}

DISPATCH_EXAMPLES = {
    "list_regions": Example(),
    "update_region": Example(
        build_json=lambda _: {"emergencyNumbers": [{"label": "Police", "phone": "911"}]}
    ),
    "create_vehicle": Example(build_json=lambda _: builders.build_vehicle()),
    "list_vehicles": Example(),
    "update_vehicle": Example(build_json=lambda _: {"label": "Van 14"}),
    "create_driver": Example(
        build_json=lambda scenario: builders.build_driver(vehicleId=scenario.ids["vehicle_id"])
    ),
    "list_drivers": Example(scenarios.add_fix),
    "get_driver": Example(),
    "update_driver": Example(build_json=lambda _: {"displayName": "Dana Reyes"}),
    "deactivate_driver": Example(scenarios.add_active_trip),
    "reactivate_driver": Example(scenarios.add_deactivation),
    "erase_driver": Example(scenarios.add_message),
    "list_shifts": Example(scenarios.add_shift),
    "end_shift": Example(scenarios.add_shift),
    "list_shift_locations": Example(scenarios.add_fix),
    "create_trip": Example(
        build_json=lambda scenario: builders.build_trip(scheduledDriverId=scenario.driver.id)
    ),
    "list_trips": Example(scenarios.add_trip),
    "get_trip": Example(scenarios.add_active_trip),
    "update_trip": Example(
        scenarios.add_active_trip, lambda _: {"pickup": builders.DROPOFF, "dropoff": builders.PICKUP}
    ),
    "list_nearest_drivers": Example(scenarios.add_trip),
    "create_offer": Example(scenarios.add_trip, lambda _: {"id": create_id()}),
    "cancel_trip": Example(scenarios.add_active_trip, lambda _: {"reason": "Clinic closed"}),
    "unassign_trip": Example(scenarios.add_active_trip, lambda _: {"reason": "Nearer van"}),
    "review_trip": Example(scenarios.add_active_trip),
    "create_message": Example(scenarios.add_active_trip, lambda _: build_dispatch_message()),
    "list_trip_messages": Example(scenarios.add_message),
    "create_delivery_receipt": Example(scenarios.add_message),
    "get_signature": Example(scenarios.add_signature),
    "export_trip_log": Example(query={"startDate": START_DATE, "endDate": START_DATE}),
    "list_webhook_deliveries": Example(scenarios.add_webhook_delivery, query={"status": "pending"}),
    "resend_webhook": Example(scenarios.add_webhook_delivery),
}

ROUTE_EXAMPLES = PUBLIC_EXAMPLES | DRIVER_EXAMPLES | DISPATCH_EXAMPLES

# Each function takes the driver's active trip.
SOCKET_PAYLOAD_BUILDERS = {
    "message:send": build_driver_message,
    "presence": lambda _: {"appState": "background"},
}
