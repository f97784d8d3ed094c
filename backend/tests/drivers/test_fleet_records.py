import pytest

from tests.support.actions import get_json, parse_error, patch_json, post_json
from tests.support.builders import build_driver, build_vehicle


@pytest.fixture
async def account(dispatch_client):
    """The request body of a driver who has been created."""
    vehicle = await post_json(dispatch_client, "/dispatch/vehicles", build_vehicle())
    account = build_driver(vehicleId=vehicle["id"], username="dana", email="dana@example.com")
    await post_json(dispatch_client, "/dispatch/drivers", account)
    return account


async def test_driver_create_replay_succeeds(dispatch_client, account):
    assert (await post_json(dispatch_client, "/dispatch/drivers", account))["id"] == account["id"]


@pytest.mark.parametrize("fields", [{"displayName": "Other"}, {"password": "another password"}])
async def test_same_driver_id_with_other_content_returns_409(dispatch_client, account, fields):
    response = await dispatch_client.post("/dispatch/drivers", json=account | fields)

    assert parse_error(response) == (409, "id-conflict")


@pytest.mark.parametrize(
    "fields", [{"username": " DANA"}, {"email": "Dana@example.com"}, {"username": "dana@example.com"}]
)
async def test_login_of_other_driver_returns_409(dispatch_client, account, fields):
    response = await dispatch_client.post(
        "/dispatch/drivers", json=build_driver(vehicleId=account["vehicleId"], **fields)
    )

    assert parse_error(response) == (409, "login-in-use")


async def test_driver_with_unknown_vehicle_returns_404(dispatch_client):
    response = await dispatch_client.post("/dispatch/drivers", json=build_driver(vehicleId="unknown"))

    assert parse_error(response) == (404, "not-found")


async def test_same_vehicle_id_with_other_content_returns_409(dispatch_client, account):
    response = await dispatch_client.post(
        "/dispatch/vehicles", json=build_vehicle(id=account["vehicleId"], capacity=9)
    )

    assert parse_error(response) == (409, "id-conflict")


async def test_vehicle_change_keeps_omitted_fields(dispatch_client):
    vehicle = await post_json(dispatch_client, "/dispatch/vehicles", build_vehicle())

    changed_vehicle = await patch_json(
        dispatch_client, f"/dispatch/vehicles/{vehicle['id']}", {"capacity": 6}
    )

    assert changed_vehicle == vehicle | {"capacity": 6}


async def test_dispatch_phone_reaches_drivers_of_region(dispatch_client, driver):
    await patch_json(dispatch_client, "/dispatch/regions/US-WI", {"dispatchPhone": " (608) 555-0100 "})

    assert (await get_json(driver.client, "/me"))["region"]["dispatchPhone"] == "(608) 555-0100"


@pytest.mark.parametrize(
    ("region_code", "expected_phones"), [("US-WI", ["911"]), ("US-VA", ["911"]), ("JM", ["119", "110"])]
)
async def test_region_has_default_emergency_numbers(create_driver, region_code, expected_phones):
    driver = await create_driver(regionCode=region_code)

    region = (await get_json(driver.client, "/me"))["region"]

    assert [number["phone"] for number in region["emergencyNumbers"]] == expected_phones


async def test_changed_emergency_numbers_reach_drivers_of_region(dispatch_client, driver):
    numbers = [{"label": "Campus police", "phone": "608-555-0199"}]

    await patch_json(dispatch_client, "/dispatch/regions/US-WI", {"emergencyNumbers": numbers})

    assert (await get_json(driver.client, "/me"))["region"]["emergencyNumbers"] == numbers


async def test_cursor_continues_region_list(dispatch_client):
    first_page = await get_json(dispatch_client, "/dispatch/regions", limit=2)

    second_page = await get_json(dispatch_client, "/dispatch/regions", cursor=first_page["nextCursor"])

    assert [region["code"] for region in second_page["items"]] == ["US-WI"]
