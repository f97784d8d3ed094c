import json
from datetime import datetime
from pathlib import Path
from types import SimpleNamespace

import pytest

from curbline.core.errors import ConflictError
from curbline.trips.rules import get_next_status, get_wait_minutes, validate_event

CASES = json.loads((Path(__file__).parents[3] / "tests" / "trip-rule-cases.json").read_text())


def parse_event(event_type, at):
    return SimpleNamespace(type=event_type, at=datetime.fromisoformat(at))


def parse_events(case):
    return [parse_event(event["type"], event["at"]) for event in case["events"]]


def get_error_code(case):
    try:
        validate_event(
            parse_events(case),
            parse_event(case["eventType"], case["at"]),
            requires_wait=case["requiresWait"],
            no_show_wait_minutes=case["noShowWaitMinutes"],
        )
    except ConflictError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    "case", CASES["transitions"], ids=lambda case: f"{case['status']}-{case['eventType']}"
)
def test_transition(case):
    assert get_next_status(case["status"], case["eventType"]) == case["expectedStatus"]


@pytest.mark.parametrize("case", CASES["waitTotals"], ids=lambda case: case["name"])
def test_wait_total(case):
    assert get_wait_minutes(parse_events(case)) == case["expectedMinutes"]


@pytest.mark.parametrize("case", CASES["eventValidations"], ids=lambda case: case["name"])
def test_event_validation(case):
    assert get_error_code(case) == case["expectedErrorCode"]
