import pytest

from curbline.locations.distance import measure_driven_distance_m
from tests.locations.tracks import (
    add_jump,
    build_point,
    generate_drive,
    generate_parked_hour,
    remove_speeds,
    sample_points,
)

CITY_BLOCKS = [("north", 5, 60), ("north", 0, 40), ("east", 3, 100), ("east", 0, 20)] * 5
CITY_BLOCKS_DISTANCE_M = 3000


def measure_sampled_distance_m(points):
    return measure_driven_distance_m(sample_points(points))


@pytest.mark.parametrize("points", [[], [build_point(0)]])
def test_fewer_than_two_points_have_no_distance(points):
    assert measure_driven_distance_m(points) == 0


@pytest.mark.parametrize("speed_mps", [0.5, 1, 3, 12, 30])
def test_steady_driving_counts_at_any_speed(speed_mps):
    points = generate_drive(("north", speed_mps, round(6000 / speed_mps)))

    assert measure_sampled_distance_m(points) == pytest.approx(6000, rel=0.01)


def test_city_driving_with_stops_and_turns_counts():
    points = generate_drive(*CITY_BLOCKS)

    assert measure_sampled_distance_m(points) == pytest.approx(CITY_BLOCKS_DISTANCE_M, rel=0.03)


def test_city_driving_at_poor_accuracy_counts():
    points = [point._replace(accuracy_m=30) for point in generate_drive(*CITY_BLOCKS)]

    assert measure_sampled_distance_m(points) == pytest.approx(CITY_BLOCKS_DISTANCE_M, rel=0.03)


def test_city_driving_without_speeds_counts():
    points = remove_speeds(generate_drive(*CITY_BLOCKS))

    assert measure_sampled_distance_m(points) == pytest.approx(CITY_BLOCKS_DISTANCE_M, rel=0.05)


def test_u_turn_counts_both_directions():
    points = generate_drive(("north", 11, 50), ("south", 11, 50))

    assert measure_sampled_distance_m(points) == pytest.approx(1100, abs=1)


def test_outage_counts_as_straight_line():
    points = generate_drive(("north", 20, 300))

    assert measure_sampled_distance_m(points[:90] + points[210:]) == pytest.approx(6000, abs=1)


def test_single_fix_between_two_outages_counts():
    points = [build_point(0), build_point(600, north_m=5000), build_point(1200)]

    assert measure_driven_distance_m(points) == pytest.approx(10_000, abs=1)


@pytest.mark.parametrize("seed", [1, 2, 3])
@pytest.mark.parametrize("max_speed_mps", [None, 1.5, 5])
@pytest.mark.parametrize("correlation_seconds", [0.1, 60])
@pytest.mark.parametrize(("error_m", "accuracy_m"), [(4, 5), (10, 10), (20, 30), (60, 90)])
def test_hour_of_parked_drift_adds_under_100_m(seed, error_m, accuracy_m, correlation_seconds, max_speed_mps):
    points = generate_parked_hour(seed, error_m, accuracy_m, correlation_seconds, max_speed_mps)

    assert measure_sampled_distance_m(points) < 100


def test_drift_with_one_optimistic_accuracy_adds_nothing():
    points = [build_point(0), build_point(15, north_m=40, accuracy_m=60), build_point(30, north_m=80)]

    assert measure_driven_distance_m(points) == 0


def test_false_speed_inside_drift_radius_adds_nothing():
    points = [build_point(0, speed_mps=0), build_point(15, north_m=45, speed_mps=4)]

    assert measure_driven_distance_m(points) == 0


@pytest.mark.parametrize("jump_m", [100, 400, 50_000])
@pytest.mark.parametrize("jump_index", [0, 1, 150, 299, 300])
def test_jump_while_parked_adds_nothing(jump_index, jump_m):
    points = add_jump(generate_drive(("north", 0, 300)), jump_index, jump_m)

    assert measure_sampled_distance_m(points) == 0


@pytest.mark.parametrize("jump_m", [100, 400, 50_000])
@pytest.mark.parametrize("convert_points", [list, remove_speeds])
def test_jump_while_driving_adds_nothing(convert_points, jump_m):
    points = convert_points(add_jump(generate_drive(("north", 20, 300)), 149, jump_m))

    assert measure_sampled_distance_m(points) == pytest.approx(6000, abs=1)


@pytest.mark.parametrize("jump_m", [100, 400, 50_000])
@pytest.mark.parametrize("duration_seconds", [20, 120])
def test_jump_of_several_fixes_while_parked_adds_nothing(duration_seconds, jump_m):
    points = add_jump(generate_drive(("north", 0, 300)), 100, jump_m, duration_seconds)

    assert measure_sampled_distance_m(points) == 0


def test_round_trip_between_two_stops_counts():
    stop = ("north", 0, 60)
    points = generate_drive(stop, ("north", 11, 50), stop, ("south", 11, 50), stop)

    assert measure_sampled_distance_m(points) == pytest.approx(1100, abs=1)
