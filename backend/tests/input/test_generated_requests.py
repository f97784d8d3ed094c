"""Schemathesis generates valid and invalid requests from the OpenAPI file.

FUZZ_REQUEST_COUNT sets their total number, and FUZZ_SEED selects another sample.
"""

import asyncio
import os
from math import ceil

from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from pydantic.alias_generators import to_camel
from schemathesis import GenerationMode

from curbline.auth.rate_limit import FAILURE_WINDOW
from tests.input.openapi import DOCUMENTED_ROUTES, RESPONSE_CHECKS, get_definition, get_operation
from tests.support.routes import parametrize_routes, prepare_valid_request

REQUEST_COUNT = int(os.environ.get("FUZZ_REQUEST_COUNT", "900"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
# Each batch gets a new driver and trip, because an accepted request can end, cancel or deactivate them.
BATCH_SIZE = 20
# The other cases of a batch keep their generated ids and secrets.
REAL_VALUE_CASE_COUNT = 16
SECRET_FIELDS_BY_ROUTE_NAME = {
    "sign_in_driver": ["username"],
    "request_password_reset": ["username"],
    "confirm_password_reset": ["username", "code"],
    "change_password": ["currentPassword"],
}
ROUTES_WITH_INPUT = [
    route for route in DOCUMENTED_ROUTES if get_definition(route).keys() & {"parameters", "requestBody"}
]


def generate_cases(route):
    cases = []

    @seed(SEED)
    @settings(
        max_examples=ceil(REQUEST_COUNT / len(ROUTES_WITH_INPUT)),
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategies.one_of([get_operation(route).as_strategy(mode) for mode in GenerationMode]))
    def collect_cases(case):
        cases.append(case)

    collect_cases()
    return cases


def replace_strings(value, replacements):
    """Return `value` with the string of each field named in `replacements` replaced, at any depth."""
    if isinstance(value, list):
        return [replace_strings(item, replacements) for item in value]
    if isinstance(value, dict):
        return {
            key: replacements.get(key, item) if isinstance(item, str) else replace_strings(item, replacements)
            for key, item in value.items()
        }
    return value


def insert_real_values(case, valid_request):
    """A generated id or secret matches no record, so its request would end at the first lookup."""
    ids = valid_request.scenario.ids
    secret_fields = SECRET_FIELDS_BY_ROUTE_NAME.get(valid_request.route.name, [])
    real_values = {
        **{to_camel(name): value for name, value in ids.items()},
        **{name: valid_request.json[name] for name in secret_fields},
        "scheduledDriverId": ids["driver_id"],
    }
    case.path_parameters = {name: ids[name] for name in case.path_parameters}
    case.query = replace_strings(case.query, real_values)
    case.body = replace_strings(case.body, real_values)


async def send_and_validate_cases(app, dispatch_client, server_url, route, cases):
    """Return the status codes. Raise for a 5xx or a response that differs from the OpenAPI file."""
    status_codes = []
    for index, case in enumerate(cases):
        if index % BATCH_SIZE == 0:
            # Otherwise the sign-in limit would refuse every batch after the first few.
            app.state.context.clock.now += FAILURE_WINDOW
            valid_request = await prepare_valid_request(app, dispatch_client, route)
        if index % BATCH_SIZE < REAL_VALUE_CASE_COUNT:
            insert_real_values(case, valid_request)
        # A generated Content-Length is malformed HTTP, which uvicorn refuses before the API sees it.
        case.headers.pop("content-length", None)
        # Schemathesis blocks, and the server runs on this event loop.
        response = await asyncio.to_thread(
            case.call_and_validate, server_url, headers=valid_request.credential, checks=RESPONSE_CHECKS
        )
        status_codes.append(response.status_code)
    return status_codes


@parametrize_routes(ROUTES_WITH_INPUT)
async def test_generated_requests_get_documented_responses(
    app, dispatch_client, server_url, route, record_property
):
    status_codes = await send_and_validate_cases(
        app, dispatch_client, server_url, route, generate_cases(route)
    )

    record_property("status_codes", status_codes)
    assert max(status_codes) < 500
