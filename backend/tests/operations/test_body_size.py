import json

import pytest

from curbline.api.middleware.body_limit import MAX_BODY_BYTES
from tests.support.actions import create_trip, parse_error
from tests.support.builders import build_vehicle

JSON_HEADERS = {"Content-Type": "application/json"}


def build_padded_vehicle(size_bytes):
    return json.dumps(build_vehicle()).ljust(size_bytes).encode()


async def stream_chunks(body):
    yield body[:1000]
    yield body[1000:]


@pytest.mark.parametrize("encode_body", [bytes, stream_chunks])
async def test_body_at_limit_is_accepted(dispatch_client, encode_body):
    content = encode_body(build_padded_vehicle(MAX_BODY_BYTES))

    response = await dispatch_client.post("/dispatch/vehicles", content=content, headers=JSON_HEADERS)

    assert response.status_code == 200


@pytest.mark.parametrize("encode_body", [bytes, stream_chunks])
async def test_body_above_limit_returns_413(dispatch_client, encode_body):
    content = encode_body(build_padded_vehicle(MAX_BODY_BYTES + 1))

    response = await dispatch_client.post("/dispatch/vehicles", content=content, headers=JSON_HEADERS)

    assert parse_error(response) == (413, "request-too-large")


async def test_large_response_is_compressed(dispatch_client):
    await create_trip(dispatch_client, notes="a" * 2000)

    response = await dispatch_client.get("/dispatch/trips")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_small_response_is_not_compressed(anonymous_client):
    assert "Content-Encoding" not in (await anonymous_client.get("/health")).headers
