from curbline.messages.models import Message
from tests.races.ordering import list_outcomes, race_on_table_writes
from tests.support.locations import build_fix, list_stored_fixes, post_fixes
from tests.support.messages import emit_message, list_message_webhooks, post_dispatch_message
from tests.support.requests import post_erasure
from tests.support.signatures import PNG_IMAGE, get_signature, post_signature
from tests.support.worker import count_rows


async def test_fixes_before_erasure_are_erased(race_in_order, dispatch_client, driver, shift):
    responses = await race_in_order(
        post_fixes(driver, build_fix(shift)), post_erasure(dispatch_client, driver)
    )

    assert list_outcomes(responses) == ["ok", "ok"]
    assert await list_stored_fixes(dispatch_client, shift) == []


async def test_erasure_before_fixes_refuses_fixes(race_in_order, dispatch_client, driver, shift):
    responses = await race_in_order(
        post_erasure(dispatch_client, driver), post_fixes(driver, build_fix(shift))
    )

    assert list_outcomes(responses) == ["ok", "account-inactive"]
    assert await list_stored_fixes(dispatch_client, shift) == []


async def test_signature_before_erasure_stays_in_trip_record(
    race_in_order, dispatch_client, driver, active_trip
):
    responses = await race_in_order(
        post_signature(driver, active_trip), post_erasure(dispatch_client, driver)
    )

    assert list_outcomes(responses) == ["ok", "ok"]
    assert (await get_signature(dispatch_client, active_trip)).content == PNG_IMAGE


async def test_erasure_before_signature_refuses_signature(
    race_in_order, dispatch_client, driver, active_trip
):
    responses = await race_in_order(
        post_erasure(dispatch_client, driver), post_signature(driver, active_trip)
    )

    assert list_outcomes(responses) == ["ok", "account-inactive"]


async def test_driver_message_before_erasure_is_erased(
    race_in_order, session_factory, dispatch_client, driver, active_trip, driver_socket
):
    await race_in_order(emit_message(driver_socket, active_trip), post_erasure(dispatch_client, driver))

    assert await count_rows(session_factory, Message) == 0
    assert await list_message_webhooks(session_factory) == []


async def test_dispatch_message_before_erasure_is_erased(
    session_factory, dispatch_client, driver, active_trip
):
    responses = await race_on_table_writes(
        session_factory,
        "messages",
        post_dispatch_message(dispatch_client, active_trip),
        post_erasure(dispatch_client, driver),
    )

    assert list_outcomes(responses) == ["ok", "ok"]
    assert await count_rows(session_factory, Message) == 0


async def test_erasure_before_dispatch_message_refuses_message(
    session_factory, dispatch_client, driver, active_trip
):
    responses = await race_on_table_writes(
        session_factory,
        "messages",
        post_erasure(dispatch_client, driver),
        post_dispatch_message(dispatch_client, active_trip),
    )

    assert list_outcomes(responses) == ["ok", "driver-erased"]
