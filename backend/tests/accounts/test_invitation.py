import pytest

from tests.support.actions import parse_error, patch_json, post_json
from tests.support.builders import build_driver, build_vehicle
from tests.support.passwords import (
    NEW_PASSWORD,
    extract_code,
    get_sign_in_status,
    post_reset_confirmation,
    request_password_reset,
)


@pytest.fixture
async def account(dispatch_client):
    vehicle = await post_json(dispatch_client, "/dispatch/vehicles", build_vehicle())
    return build_driver(vehicleId=vehicle["id"], password=None)


@pytest.fixture
async def invitation(dispatch_client, account, receive_mails):
    await post_json(dispatch_client, "/dispatch/drivers", account)
    [mail] = await receive_mails()
    return mail


async def test_invitation_names_username(account, invitation):
    assert f"Username: {account['username']}" in invitation.text


async def test_invitation_code_sets_first_password(anonymous_client, account, invitation):
    await post_reset_confirmation(anonymous_client, account["username"], extract_code(invitation))

    assert await get_sign_in_status(anonymous_client, account["username"], NEW_PASSWORD) == 200


async def test_expired_invitation_is_replaced_by_reset(
    anonymous_client, account, invitation, receive_mails, clock
):
    clock.advance_time(days=3)
    await request_password_reset(anonymous_client, account["username"])
    _, code_mail = await receive_mails()

    response = await post_reset_confirmation(anonymous_client, account["username"], extract_code(code_mail))

    assert response.status_code == 204


async def test_repeated_create_sends_one_invitation(dispatch_client, account, invitation, receive_mails):
    await post_json(dispatch_client, "/dispatch/drivers", account)

    assert len(await receive_mails()) == 1


async def test_corrected_email_gets_new_invitation(dispatch_client, account, invitation, receive_mails):
    await patch_json(
        dispatch_client, f"/dispatch/drivers/{account['id']}", {"email": "corrected@example.com"}
    )

    _, second_invitation = await receive_mails()

    assert second_invitation.recipients == ["corrected@example.com"]


async def test_driver_with_password_gets_no_invitation(driver, receive_mails):
    assert await receive_mails() == []


async def test_driver_without_email_and_password_is_refused(dispatch_client, account):
    response = await dispatch_client.post("/dispatch/drivers", json=account | {"email": None})

    assert response.status_code == 422
    assert response.json()["fields"] == [
        {"field": "email", "message": "Required unless the driver has a password"}
    ]


async def test_removing_email_of_driver_without_password_is_refused(dispatch_client, account, invitation):
    response = await dispatch_client.patch(f"/dispatch/drivers/{account['id']}", json={"email": None})

    assert parse_error(response) == (422, "validation-failed")
