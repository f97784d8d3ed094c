"""Past shifts that cover each outcome of a trip."""

import random
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

from dev.seed.simulated_driver import SimulatedDriver
from dev.seed.trips import TripKind

TripScenario = Callable[[SimulatedDriver], Awaitable[None]]

SHIFT_START_HOUR = 7


async def arrive_at_pickup(driver: SimulatedDriver) -> None:
    await driver.post_trip_write("accept")
    await driver.drive_to_place(driver.trip["pickup"])
    await driver.record_event("arrived")


async def complete_trip(driver: SimulatedDriver) -> None:
    await arrive_at_pickup(driver)
    await driver.exchange_messages("passenger", "Arrived", "Thank you, coming out now.")
    if driver.trip["requiresWait"]:
        await driver.record_event("wait_start")
        driver.clock.advance_time(minutes=random.randint(6, 18))
        await driver.record_event("wait_stop")
    driver.clock.advance_time(minutes=2)
    await driver.record_event("on_board")
    await driver.drive_to_place(driver.trip["dropoff"])
    if driver.trip["requiresSignature"]:
        await driver.upload_signature()
        await driver.record_event("completed", signatureStatus="signed")
    else:
        await driver.record_event("completed")


async def record_no_show(driver: SimulatedDriver) -> None:
    await arrive_at_pickup(driver)
    driver.clock.advance_time(minutes=driver.trip["noShowWaitMinutes"])
    await driver.exchange_messages(
        "dispatch", "Nobody is answering.", "No answer by phone either. You can go."
    )
    await driver.record_event("no_show")


async def cancel_trip(driver: SimulatedDriver) -> None:
    await arrive_at_pickup(driver)
    driver.clock.advance_time(minutes=3)
    await driver.record_event("cancelled", reason="passenger_unwell")


async def cancel_unassigned_trip(driver: SimulatedDriver) -> None:
    await driver.dispatch.post_json(
        f"/trips/{driver.trip['id']}/cancel", {"reason": "Given to another operator"}
    )


async def hand_back_trip(driver: SimulatedDriver) -> None:
    await driver.post_trip_write("accept")
    await driver.exchange_messages(
        "dispatch", "I have a flat tire.", "Hand it back and we will send another van."
    )
    await driver.record_event("unassigned", reason="vehicle_fault")
    await cancel_unassigned_trip(driver)


async def decline_offer(driver: SimulatedDriver) -> None:
    await driver.post_trip_write("decline", reason="shift_ending")
    await cancel_unassigned_trip(driver)


TRIPS_BY_DAYS_AGO: dict[int, list[tuple[TripKind, TripScenario]]] = {
    4: [("wait", complete_trip), ("plain", hand_back_trip)],
    2: [("private_hire", complete_trip), ("plain", cancel_trip), ("plain", complete_trip)],
    1: [
        ("wheelchair", complete_trip),
        ("plain", record_no_show),
        ("wait", complete_trip),
        ("private_hire", decline_offer),
    ],
}


async def seed_history(driver: SimulatedDriver, local_now: datetime) -> None:
    for days_ago, trips in TRIPS_BY_DAYS_AGO.items():
        start_time = local_now.replace(hour=SHIFT_START_HOUR, minute=random.randrange(30))
        driver.clock.now = start_time - timedelta(days=days_ago)
        await driver.start_shift()
        for kind, run_scenario in trips:
            driver.clock.advance_time(minutes=random.randint(40, 100))
            await driver.receive_offer(kind)
            await run_scenario(driver)
        driver.clock.advance_time(minutes=10)
        await driver.end_shift()
