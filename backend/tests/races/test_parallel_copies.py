"""A retry can reach the server while the first attempt is still in progress."""

import asyncio

from tests.races.ordering import COPY_COUNT, list_outcomes, send_parallel_copies
from tests.support.locations import get_dispatch_driver
from tests.support.routes import ROUTES, parametrize_routes, prepare_valid_request
from tests.support.snapshots import read_all_rows

# The first copy invalidates the token, password or code that the other copies present.
SINGLE_USE_ROUTE_NAMES = {"sign_out_driver", "change_password", "confirm_password_reset"}
WRITE_ROUTES = [route for route in ROUTES if route.method != "GET"]


async def count_records(session_factory):
    rows_by_table = await read_all_rows(session_factory)
    state_version_sum = sum(driver["state_version"] for driver in rows_by_table["drivers"])
    return {name: len(rows) for name, rows in rows_by_table.items()} | {"state_version": state_version_sum}


async def measure_effect(session_factory, operation):
    """Return how `operation` changes the state versions and each table's row count, the outbox included."""
    counts_before = await count_records(session_factory)
    await operation
    counts_after = await count_records(session_factory)
    return {name: counts_after[name] - count for name, count in counts_before.items()}


@parametrize_routes([route for route in WRITE_ROUTES if route.name not in SINGLE_USE_ROUTE_NAMES])
async def test_all_copies_succeed(valid_request):
    assert list_outcomes(await send_parallel_copies(valid_request.send)) == ["ok"] * COPY_COUNT


@parametrize_routes([route for route in WRITE_ROUTES if route.name in SINGLE_USE_ROUTE_NAMES])
async def test_copies_with_single_use_credential_succeed_or_are_refused(valid_request):
    outcomes = set(list_outcomes(await send_parallel_copies(valid_request.send)))

    assert outcomes - {"invalid-token", "incorrect-password", "invalid-code", "too-many-attempts"} == {"ok"}


# A password route counts each copy toward a limit: as a request for a new code, or as a guess.
@parametrize_routes([route for route in WRITE_ROUTES if "password" not in route.path])
async def test_copies_have_effect_of_one_request(app, dispatch_client, session_factory, route, valid_request):
    single_request = await prepare_valid_request(app, dispatch_client, route)
    expected_effect = await measure_effect(session_factory, single_request.send())

    effect = await measure_effect(session_factory, send_parallel_copies(valid_request.send))

    assert effect == expected_effect


async def test_presence_copies_on_separate_sockets_all_succeed(
    dispatch_client, driver, shift, connect_socket
):
    sockets = await send_parallel_copies(lambda: connect_socket(driver))

    acks = await asyncio.gather(
        *(socket.send_event("presence", {"appState": "active"}) for socket in sockets)
    )

    assert acks == [{"stateVersion": 1}] * COPY_COUNT
    assert (await get_dispatch_driver(dispatch_client, driver))["appState"] == "active"
