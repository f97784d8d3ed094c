import asyncio
import errno
from hashlib import sha256
from unittest.mock import Mock

import pytest

from curbline.trips import signature_files
from tests.support.actions import (
    accept_offer,
    cancel_trip,
    complete_trip,
    offer_trip,
    parse_error,
    unassign_trip,
)
from tests.support.builders import create_id
from tests.support.signatures import PNG_IMAGE, build_png, get_signature, post_signature, upload_signature

MAX_IMAGE_BYTES = 512 * 1024
STORED_FILE_NAME = f"{sha256(PNG_IMAGE).hexdigest()}.png"


def list_file_names(settings):
    return [path.name for path in settings.upload_directory.iterdir()]


async def test_dispatch_receives_uploaded_image(dispatch_client, driver, active_trip):
    await upload_signature(driver, active_trip)

    response = await get_signature(dispatch_client, active_trip)

    assert (response.headers["Content-Type"], response.content) == ("image/png", PNG_IMAGE)


async def test_upload_after_completion_succeeds(driver, active_trip):
    await complete_trip(driver, active_trip, signatureStatus="signed")

    assert (await post_signature(driver, active_trip)).status_code == 204


async def test_upload_after_dispatch_cancellation_is_stored(dispatch_client, driver, active_trip):
    await cancel_trip(dispatch_client, active_trip)

    await upload_signature(driver, active_trip)

    assert (await get_signature(dispatch_client, active_trip)).content == PNG_IMAGE


async def test_parallel_copies_store_one_file(settings, driver, active_trip):
    signature_id = create_id()

    await asyncio.gather(*(upload_signature(driver, active_trip, id=signature_id) for _ in range(20)))

    assert list_file_names(settings) == [STORED_FILE_NAME]


async def test_same_id_with_other_image_returns_409(settings, driver, active_trip):
    signature_id = create_id()
    await upload_signature(driver, active_trip, id=signature_id)

    response = await post_signature(driver, active_trip, build_png(200), id=signature_id)

    assert parse_error(response) == (409, "id-conflict")
    assert list_file_names(settings) == [STORED_FILE_NAME]


async def test_latest_signature_is_served_despite_replay_of_earlier_one(dispatch_client, driver, active_trip):
    first_id = create_id()
    await upload_signature(driver, active_trip, id=first_id)
    await upload_signature(driver, active_trip, build_png(200))

    await upload_signature(driver, active_trip, id=first_id)

    assert (await get_signature(dispatch_client, active_trip)).content == build_png(200)


async def test_client_file_name_is_ignored(settings, driver, active_trip):
    await upload_signature(driver, active_trip, file_name="../outside.png")

    assert list_file_names(settings) == [STORED_FILE_NAME]


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", b"\xff\xd8\xff\xe0", PNG_IMAGE[:-1]],
    ids=["empty", "svg", "jpeg", "truncated"],
)
async def test_content_other_than_png_returns_422(settings, driver, active_trip, content):
    response = await post_signature(driver, active_trip, content)

    assert parse_error(response) == (422, "validation-failed")
    assert list_file_names(settings) == []


async def test_image_at_size_limit_is_accepted(driver, active_trip):
    assert (await post_signature(driver, active_trip, build_png(MAX_IMAGE_BYTES))).status_code == 204


async def test_image_above_size_limit_returns_413(driver, active_trip):
    response = await post_signature(driver, active_trip, build_png(MAX_IMAGE_BYTES + 1))

    assert parse_error(response) == (413, "request-too-large")


@pytest.mark.parametrize(
    ("content_type", "content", "expected_error"),
    [
        ("multipart/form-data", b"text", (400, "bad-request")),
        ("multipart/form-data; boundary=x", b"text", (400, "bad-request")),
        ("application/x-www-form-urlencoded", b"file=text", (422, "validation-failed")),
        ("application/json", b"{}", (422, "validation-failed")),
    ],
)
async def test_malformed_form_is_refused(driver, active_trip, content_type, content, expected_error):
    response = await driver.client.post(
        f"/trips/{active_trip['id']}/signature", content=content, headers={"Content-Type": content_type}
    )

    assert parse_error(response) == expected_error


async def test_upload_for_unaccepted_offer_returns_409(driver, offer):
    assert parse_error(await post_signature(driver, offer)) == (409, "invalid-transition")


async def test_upload_for_another_drivers_trip_returns_404(other_driver, active_trip):
    assert parse_error(await post_signature(other_driver, active_trip)) == (404, "not-found")


async def test_failed_disk_write_stores_nothing(monkeypatch, settings, dispatch_client, driver, active_trip):
    monkeypatch.setattr(signature_files, "sync_to_disk", Mock(side_effect=OSError(errno.ENOSPC, "Disk full")))

    response = await post_signature(driver, active_trip)

    assert response.is_server_error
    assert list_file_names(settings) == []
    assert parse_error(await get_signature(dispatch_client, active_trip)) == (404, "not-found")


@pytest.fixture
async def reassigned_trip(dispatch_client, driver, other_driver, active_trip):
    """The first driver uploaded a signature. The second one completed the trip without one."""
    await upload_signature(driver, active_trip)
    await unassign_trip(dispatch_client, active_trip)
    second_offer = await offer_trip(dispatch_client, other_driver, active_trip)
    await complete_trip(other_driver, await accept_offer(other_driver, second_offer))
    return active_trip


async def test_previous_drivers_signature_is_not_served_by_default(dispatch_client, reassigned_trip):
    assert parse_error(await get_signature(dispatch_client, reassigned_trip)) == (404, "not-found")


async def test_previous_drivers_signature_is_served_by_offer_id(dispatch_client, reassigned_trip):
    response = await get_signature(dispatch_client, reassigned_trip, offerId=reassigned_trip["offerId"])

    assert response.content == PNG_IMAGE
