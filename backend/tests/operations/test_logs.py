import json
from unittest.mock import ANY

import pytest
from sqlalchemy import text

from curbline.api.dependencies import Session
from curbline.realtime import handlers
from tests.support.messages import emit_message


def parse_log_entries(output):
    return [json.loads(line) for line in output.splitlines()]


@pytest.fixture
def failing_path(app, trip):
    """A route whose database error quotes the trip's whole row."""

    @app.get("/failure")
    async def violate_constraint(session: Session):
        await session.execute(text("UPDATE trips SET notes = NULL"))

    return "/failure"


async def test_request_log_has_only_request_metadata(driver, capsys):
    response = await driver.client.post(
        "/auth/refresh?name=Ruth", json={"refreshToken": driver.refresh_token}
    )

    assert parse_log_entries(capsys.readouterr().out)[-1] == {
        "event": "request",
        "level": "info",
        "timestamp": ANY,
        "request_id": response.headers["X-Request-ID"],
        "method": "POST",
        "path": "/auth/refresh",
        "status_code": 200,
        "duration_ms": ANY,
    }


async def test_exception_log_locates_failure(anonymous_client, failing_path, capsys):
    response = await anonymous_client.get(failing_path)

    entry = parse_log_entries(capsys.readouterr().out)[-2]
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert entry["exception"]["type"] == "sqlalchemy.exc.IntegrityError"
    assert "violate_constraint" in str(entry["exception"]["stack"])


async def test_exception_log_omits_row_values(anonymous_client, trip, failing_path, capsys):
    await anonymous_client.get(failing_path)

    output = capsys.readouterr().out
    assert "unhandled_exception" in output
    assert trip["passengerFirstName"] not in output


async def test_socket_exception_log_omits_message_body(active_trip, driver_socket, monkeypatch, capsys):
    async def raise_with_body(_session, _driver_id, request, _now):
        raise ValueError(request.body)

    monkeypatch.setattr(handlers, "send_driver_message", raise_with_body)

    await emit_message(driver_socket, active_trip, body="Ruth is on board")

    output = capsys.readouterr().out
    assert "unhandled_exception" in output
    assert "Ruth" not in output
