"""Pure trip rules. The app applies the same ones offline; tests/trip-rule-cases.json checks both."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from math import ceil
from typing import Literal, Protocol

from curbline.core.errors import ConflictError

TripStatus = Literal[
    "offered",
    "declined",
    "expired",
    "en_route_pickup",
    "arrived",
    "on_board",
    "completed",
    "cancelled",
    "no_show",
    "unassigned",
]
EventType = Literal[
    "accepted",
    "arrived",
    "on_board",
    "wait_start",
    "wait_stop",
    "completed",
    "no_show",
    "cancelled",
    "unassigned",
]

ACTIVE_STATUSES: tuple[TripStatus, ...] = ("en_route_pickup", "arrived", "on_board")
FINISHED_STATUSES: tuple[TripStatus, ...] = ("completed", "cancelled", "no_show")

TRANSITIONS: dict[TripStatus, dict[EventType, TripStatus]] = {
    "offered": {"accepted": "en_route_pickup"},
    "en_route_pickup": {"arrived": "arrived", "cancelled": "cancelled", "unassigned": "unassigned"},
    "arrived": {
        "wait_start": "arrived",
        "wait_stop": "arrived",
        "on_board": "on_board",
        "no_show": "no_show",
        "cancelled": "cancelled",
        "unassigned": "unassigned",
    },
    "on_board": {
        "wait_start": "on_board",
        "wait_stop": "on_board",
        "completed": "completed",
        "cancelled": "cancelled",
    },
}


class TimedEvent(Protocol):
    @property
    def type(self) -> EventType: ...

    @property
    def at(self) -> datetime: ...


def get_next_status(status: TripStatus, event_type: EventType) -> TripStatus | None:
    return TRANSITIONS.get(status, {}).get(event_type)


def get_recorded_status(events: Sequence[TimedEvent]) -> TripStatus:
    """Return the status according to the driver's events alone, whatever dispatch did meanwhile."""
    status: TripStatus = "offered"
    for event in events:
        status = TRANSITIONS[status][event.type]
    return status


def find_event_time(events: Sequence[TimedEvent], event_type: EventType) -> datetime | None:
    return next((event.at for event in events if event.type == event_type), None)


def is_wait_open(events: Sequence[TimedEvent]) -> bool:
    """Every event that may follow `wait_start` closes the wait."""
    return bool(events) and events[-1].type == "wait_start"


def get_wait_intervals(
    events: Sequence[TimedEvent], ended_at: datetime | None = None
) -> list[tuple[datetime, datetime]]:
    """Return the closed waits. `ended_at` closes one that was open when dispatch ended the trip."""
    stop_times = [*(event.at for event in events[1:]), ended_at]
    return [
        (event.at, max(event.at, stop_time))
        for event, stop_time in zip(events, stop_times, strict=False)
        if event.type == "wait_start" and stop_time is not None
    ]


def get_wait_minutes(events: Sequence[TimedEvent], ended_at: datetime | None = None) -> int:
    total_wait = sum((stop - start for start, stop in get_wait_intervals(events, ended_at)), timedelta())
    return ceil(total_wait / timedelta(minutes=1))


def get_riding_intervals(events: Sequence[TimedEvent], ended_at: datetime) -> list[tuple[datetime, datetime]]:
    """Return the time with the passenger on board, without waits. `ended_at` closes an open interval."""
    stop_times = [*(event.at for event in events[1:]), ended_at]
    return [
        (event.at, stop_times[index])
        for index, event in enumerate(events)
        if event.type != "wait_start" and get_recorded_status(events[: index + 1]) == "on_board"
    ]


def validate_event(
    events: Sequence[TimedEvent], event: TimedEvent, *, requires_wait: bool, no_show_wait_minutes: int
) -> TripStatus:
    """Return the status after `event` follows `events`, or raise ConflictError."""
    status = get_recorded_status(events)
    next_status = get_next_status(status, event.type)
    if next_status is None:
        raise build_transition_error(event.type, f"trip status is '{status}'")
    if event.type == "wait_start" and not requires_wait:
        raise build_transition_error(event.type, "requiresWait is false")
    if event.type == "wait_start" and is_wait_open(events):
        raise build_transition_error(event.type, "a wait is open")
    if event.type == "wait_stop" and not is_wait_open(events):
        raise build_transition_error(event.type, "no wait is open")
    if event.type == "no_show" and (arrived_at := find_event_time(events, "arrived")):
        allowed_at = arrived_at + timedelta(minutes=no_show_wait_minutes)
        if event.at < allowed_at:
            raise ConflictError(
                "no-show-too-early", f"Event type 'no_show' is not allowed before {allowed_at.isoformat()}"
            )
    return next_status


def build_transition_error(event_type: EventType, condition: str) -> ConflictError:
    return ConflictError("invalid-transition", f"Event type '{event_type}' is not allowed while {condition}")
