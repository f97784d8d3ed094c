"""Generated drives at one position a second, and the app's sampling of them."""

from datetime import timedelta
from math import exp, sqrt
from random import Random

from curbline.locations.distance import TrackPoint
from curbline.locations.geometry import get_distance_m
from tests.support.builders import START_TIME
from tests.support.locations import build_position

SAMPLING_INTERVAL = timedelta(seconds=15)
SAMPLING_DISTANCE_M = 50
DIRECTION_VECTORS = {"north": (1, 0), "east": (0, 1), "south": (-1, 0), "west": (0, -1)}


def build_point(seconds, north_m=0, east_m=0, accuracy_m=5, speed_mps=None):
    return TrackPoint(
        at=START_TIME + timedelta(seconds=seconds),
        **build_position(north_m, east_m),
        accuracy_m=accuracy_m,
        speed_mps=speed_mps,
    )


def generate_drive(*legs):
    """Each leg is (direction, speed_mps, duration_seconds)."""
    north_m = east_m = 0
    points = [build_point(0, speed_mps=0)]
    for direction, speed_mps, duration_seconds in legs:
        for _ in range(duration_seconds):
            north_m += DIRECTION_VECTORS[direction][0] * speed_mps
            east_m += DIRECTION_VECTORS[direction][1] * speed_mps
            points.append(build_point(len(points), north_m, east_m, speed_mps=speed_mps))
    return points


def generate_parked_hour(seed, error_m, accuracy_m, correlation_seconds, max_speed_mps):
    """The error on each axis is a Gauss-Markov process with the standard deviation `error_m`."""
    random = Random(seed)
    decay = exp(-1 / correlation_seconds)
    north_m = east_m = 0
    points = []
    for seconds in range(3600):
        north_m = decay * north_m + random.gauss(0, error_m * sqrt(1 - decay**2))
        east_m = decay * east_m + random.gauss(0, error_m * sqrt(1 - decay**2))
        speed_mps = max_speed_mps and random.uniform(0, max_speed_mps)
        points.append(build_point(seconds, north_m, east_m, accuracy_m, speed_mps))
    return points


def add_jump(points, index, east_m, duration_seconds=1):
    lng_offset = build_position(east_m=east_m)["lng"] - build_position()["lng"]
    stop_index = index + duration_seconds
    jump = [point._replace(lng=point.lng + lng_offset) for point in points[index:stop_index]]
    return [*points[:index], *jump, *points[stop_index:]]


def remove_speeds(points):
    return [point._replace(speed_mps=None) for point in points]


def sample_points(points):
    sampled_points = points[:1]
    for point in points:
        last_point = sampled_points[-1]
        is_due = point.at - last_point.at >= SAMPLING_INTERVAL
        if is_due or get_distance_m(last_point, point) >= SAMPLING_DISTANCE_M:
            sampled_points.append(point)
    return sampled_points
