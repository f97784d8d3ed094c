"""The distance driven along a sequence of fixes, without GPS jumps and without drift while standing."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from curbline.locations.geometry import get_distance_m
from curbline.locations.plausibility import MAX_SPEED_MPS

# On a trip the app records a fix every 15 s or 50 m. A longer gap is an outage, with unknown speeds.
MAX_SAMPLING_GAP_SECONDS = 30
# A right-angle turn has a ratio of 1.41.
MAX_DETOUR_RATIO = 1.5

# A standing receiver usually reports a speed below this.
MAX_DRIFT_SPEED_MPS = 2
# It sometimes reports a higher one, so the positions of up to two minutes each way must confirm a speed.
NEIGHBOR_COUNT_PER_SIDE = 8
# Position noise would inflate the sum of shorter steps.
MIN_MOVING_STEP_M = 30
# accuracy_m is a 68% confidence radius, which an hour of fixes exceeds many times.
DRIFT_RADIUS_PER_ACCURACY = 3
MIN_DRIFT_RADIUS_M = 50


class TrackPoint(NamedTuple):
    at: datetime
    lat: float
    lng: float
    accuracy_m: float
    speed_mps: float | None


def get_gap_seconds(first: TrackPoint, second: TrackPoint) -> float:
    return abs((second.at - first.at).total_seconds())


def get_drift_radius_m(first_accuracy_m: float, second_accuracy_m: float) -> float:
    return max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * (first_accuracy_m + second_accuracy_m))


def is_same_position(first: TrackPoint, second: TrackPoint) -> bool:
    return get_distance_m(first, second) <= get_drift_radius_m(first.accuracy_m, second.accuracy_m)


def has_driving_speed(point: TrackPoint) -> bool:
    return (point.speed_mps or 0) > MAX_DRIFT_SPEED_MPS


def group_by_position(points: Sequence[TrackPoint]) -> list[list[TrackPoint]]:
    """Split `points` into runs that stay within the drift radius of their first point."""
    groups: list[list[TrackPoint]] = []
    for point in points:
        if groups and is_same_position(groups[-1][0], point):
            groups[-1].append(point)
        else:
            groups.append([point])
    return groups


def is_standing_jump(previous: TrackPoint, group: Sequence[TrackPoint], following: TrackPoint) -> bool:
    """Return whether the vehicle stood at one position just before and just after `group`."""
    gap_seconds = max(get_gap_seconds(previous, group[0]), get_gap_seconds(group[-1], following))
    is_standing = not has_driving_speed(previous) and not has_driving_speed(following)
    return is_standing and gap_seconds <= MAX_SAMPLING_GAP_SECONDS and is_same_position(previous, following)


def is_interior_jump(previous: TrackPoint, point: TrackPoint, following: TrackPoint) -> bool:
    """Return whether neither the neighbors' positions nor their speeds explain a detour through `point`."""
    speed_mps = max(previous.speed_mps or 0, following.speed_mps or 0)
    if min(get_gap_seconds(previous, point), get_gap_seconds(point, following)) > MAX_SAMPLING_GAP_SECONDS:
        speed_mps = MAX_SPEED_MPS
    expected_m = max(get_distance_m(previous, following), speed_mps * get_gap_seconds(previous, following))
    return get_distance_m(previous, point) + get_distance_m(point, following) > MAX_DETOUR_RATIO * expected_m


def is_endpoint_jump(point: TrackPoint, neighbor: TrackPoint, next_neighbor: TrackPoint) -> bool:
    """Return whether the speed at `neighbor` cannot explain the step to the first or last `point`."""
    derived_speed_mps = get_distance_m(neighbor, next_neighbor) / get_gap_seconds(neighbor, next_neighbor)
    speed_mps = max(neighbor.speed_mps or 0, derived_speed_mps)
    if get_gap_seconds(point, neighbor) > MAX_SAMPLING_GAP_SECONDS:
        speed_mps = MAX_SPEED_MPS
    expected_m = max(MIN_DRIFT_RADIUS_M, speed_mps * get_gap_seconds(point, neighbor))
    return get_distance_m(point, neighbor) > MAX_DETOUR_RATIO * expected_m


def remove_jumps(points: Sequence[TrackPoint]) -> list[TrackPoint]:
    jumps = {
        point
        for previous, point, following in zip(points, points[1:], points[2:], strict=False)
        if is_interior_jump(previous, point, following)
    }
    groups = group_by_position(points)
    for previous_group, group, following_group in zip(groups, groups[1:], groups[2:], strict=False):
        if is_standing_jump(previous_group[-1], group, following_group[0]):
            jumps.update(group)
    track = [point for point in points if point not in jumps]
    if len(track) >= 3 and is_endpoint_jump(track[0], track[1], track[2]):
        del track[0]
    if len(track) >= 3 and is_endpoint_jump(track[-1], track[-2], track[-3]):
        del track[-1]
    return track


def is_moving(track: Sequence[TrackPoint], index: int) -> bool:
    """Return whether the point at `index` has a speed that a neighbor outside its drift radius confirms."""
    point = track[index]
    neighbors = track[max(0, index - NEIGHBOR_COUNT_PER_SIDE) : index + NEIGHBOR_COUNT_PER_SIDE + 1]
    return has_driving_speed(point) and not all(is_same_position(point, neighbor) for neighbor in neighbors)


def measure_driven_distance_m(points: Sequence[TrackPoint]) -> float:
    """Sum the steps between `points`, whose times increase, wherever the vehicle has moved.

    Each step starts at the anchor, the last point that counted. Driving that is too slow to tell
    from drift by its speed therefore still counts, once it leaves the anchor's drift radius.
    """
    track = remove_jumps(points)
    if not track:
        return 0
    total_m = 0.0
    anchor = track[0]
    # The reported accuracy fluctuates faster than the error, so the worst since the anchor applies.
    worst_accuracy_m = 0.0
    for index, point in enumerate(track[1:], start=1):
        worst_accuracy_m = max(worst_accuracy_m, point.accuracy_m)
        drift_radius_m = get_drift_radius_m(anchor.accuracy_m, worst_accuracy_m)
        has_speed = is_moving(track, index - 1) or is_moving(track, index)
        min_step_m = MIN_MOVING_STEP_M if has_speed else drift_radius_m
        step_m = get_distance_m(anchor, point)
        if step_m > min_step_m:
            total_m += step_m
            anchor = point
            worst_accuracy_m = 0
    return total_m
