import pytest
from sqlalchemy import text

from curbline.auth.hashing import compute_digest
from curbline.auth.models import AuthSession, PasswordCode
from curbline.core.database import open_transaction
from curbline.jobs.mail import deliver_mail
from curbline.jobs.webhooks import deliver_webhooks
from tests.support.actions import complete_trip, get_dispatch_trip, parse_error, post_json, start_trip
from tests.support.builders import PASSWORD, create_id
from tests.support.locations import build_fix, list_stored_fixes, upload_fixes
from tests.support.messages import list_dispatch_messages, send_dispatch_message, send_driver_message
from tests.support.passwords import get_sign_in_status, request_password_reset
from tests.support.worker import count_rows

NAME = "Marisol Okonkwo"
USERNAME = "mokonkwo77"
EMAIL = "sunny.rides@example.com"


async def erase_driver(dispatch_client, driver):
    return await post_json(dispatch_client, f"/dispatch/drivers/{driver.id}/erase")


async def find_tables_containing(session_factory, value):
    async with open_transaction(session_factory) as session:
        table_names = await session.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        )
        query = "SELECT EXISTS (SELECT FROM {} AS table_row WHERE CAST(table_row AS text) ILIKE :pattern)"
        return {
            name
            for name in table_names
            if await session.scalar(text(query.format(name)), {"pattern": f"%{value}%"})
        }


@pytest.fixture
async def driver(create_driver):
    return await create_driver(displayName=NAME, username=USERNAME, email=EMAIL)


@pytest.fixture
async def work_history(anonymous_client, dispatch_client, driver, active_trip, driver_socket, job_context):
    """Puts the driver's details in messages, in delivered and pending webhooks, and in unsent mail."""
    await send_driver_message(driver_socket, active_trip, body=f"This is {NAME}, outside")
    await deliver_webhooks(job_context)
    await send_driver_message(driver_socket, active_trip, channel="dispatch", body=f"{USERNAME}, {EMAIL}")
    await send_dispatch_message(dispatch_client, active_trip, body=f"Thanks, {NAME}")
    await complete_trip(driver, active_trip)
    await get_sign_in_status(anonymous_client, USERNAME, "incorrect password")
    await request_password_reset(anonymous_client, EMAIL)
    await post_json(driver.client, "/me/deletion-request", {"id": create_id()})


async def test_name_is_found_before_erasure(work_history, session_factory):
    assert await find_tables_containing(session_factory, NAME) == {"drivers", "messages", "outbox_items"}


@pytest.mark.parametrize("value", [NAME, USERNAME, EMAIL, compute_digest(USERNAME), "$bcrypt"])
async def test_no_table_holds_personal_data_after_confirmation(
    dispatch_client, driver, work_history, job_context, value
):
    await erase_driver(dispatch_client, driver)
    await deliver_mail(job_context)

    assert await find_tables_containing(job_context.session_factory, value) == set()


@pytest.mark.parametrize("model", [AuthSession, PasswordCode])
async def test_credentials_are_deleted(dispatch_client, driver, code, session_factory, model):
    await erase_driver(dispatch_client, driver)

    assert await count_rows(session_factory, model) == 0


async def test_trip_record_remains(dispatch_client, driver, active_trip, work_history):
    expected_trip = await get_dispatch_trip(dispatch_client, active_trip)

    await erase_driver(dispatch_client, driver)

    assert await get_dispatch_trip(dispatch_client, active_trip) == expected_trip


async def test_pending_trip_webhooks_are_still_sent(dispatch_client, driver, work_history, receive_webhooks):
    await erase_driver(dispatch_client, driver)

    statuses = {data["status"] for data in await receive_webhooks("trip.updated")}

    assert statuses == {"arrived", "on_board", "completed"}


async def test_only_trip_fixes_remain(dispatch_client, driver, shift, active_trip):
    trip_fix = build_fix(shift, tripId=active_trip["id"])
    await upload_fixes(driver, trip_fix, build_fix(shift, seconds=60))

    await erase_driver(dispatch_client, driver)

    assert [fix["id"] for fix in await list_stored_fixes(dispatch_client, shift)] == [trip_fix["id"]]


async def test_other_drivers_messages_remain(dispatch_client, driver, other_driver):
    other_trip = await start_trip(dispatch_client, other_driver)
    message = await send_dispatch_message(dispatch_client, other_trip)

    await erase_driver(dispatch_client, driver)

    assert await list_dispatch_messages(dispatch_client, other_trip) == [message]


async def test_only_confirmation_is_mailed(dispatch_client, driver, work_history, receive_mails):
    await erase_driver(dispatch_client, driver)

    [mail] = await receive_mails()

    assert (mail.recipients, mail.message["Subject"]) == ([EMAIL], "Your Curbline account has been deleted")


async def test_repeated_erasure_sends_one_confirmation(dispatch_client, driver, receive_mails):
    await erase_driver(dispatch_client, driver)
    await erase_driver(dispatch_client, driver)

    assert len(await receive_mails()) == 1


async def test_driver_without_email_is_erased(dispatch_client, create_driver):
    account = await erase_driver(dispatch_client, await create_driver(email=None))

    assert (account["displayName"], account["username"]) == ("Deleted account", None)


async def test_erased_drivers_token_gets_account_inactive(dispatch_client, driver):
    await erase_driver(dispatch_client, driver)

    assert parse_error(await driver.client.get("/me")) == (403, "account-inactive")


async def test_erased_driver_cannot_sign_in(anonymous_client, dispatch_client, driver):
    await erase_driver(dispatch_client, driver)

    assert await get_sign_in_status(anonymous_client, USERNAME, PASSWORD) == 401


async def test_erased_driver_cannot_be_reactivated(dispatch_client, driver):
    await erase_driver(dispatch_client, driver)

    response = await dispatch_client.post(f"/dispatch/drivers/{driver.id}/reactivate")

    assert parse_error(response) == (409, "driver-erased")
