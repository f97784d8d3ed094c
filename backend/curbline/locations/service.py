from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from curbline.auth.driver_statements import build_driver_statement, execute_driver_statement
from curbline.auth.service import Principal
from curbline.locations.models import LocationFix
from curbline.locations.plausibility import MAX_HEADING_DEG, MAX_SPEED_MPS, normalize_measurement
from curbline.locations.schemas import Fix, RejectedFix
from curbline.shifts.models import Shift

# Checks each fix's shift and trip, inserts the valid fixes, and updates the last position.
STORE_FIXES = build_driver_statement("""
    checked AS (
        SELECT fix.*, CASE
            WHEN shifts.id IS NULL THEN 'unknown-shift'
            WHEN fix.at < shifts.started_at OR fix.at > shifts.ended_at THEN 'outside-shift'
            WHEN fix.trip_id IS NOT NULL AND fix.trip_id NOT IN (
                SELECT trip_id FROM offers
                WHERE trip_id = ANY(:trip_ids) AND driver_id = :driver_id AND accepted_at IS NOT NULL
            ) THEN 'unknown-trip'
        END AS rejection_code
        FROM driver, unnest(
            CAST(:ids AS uuid[]), CAST(:shift_ids AS uuid[]), CAST(:trip_ids AS text[]),
            CAST(:timestamps AS timestamptz[]), CAST(:latitudes AS float8[]), CAST(:longitudes AS float8[]),
            CAST(:accuracies_m AS float8[]), CAST(:speeds_mps AS float8[]), CAST(:headings_deg AS float8[])
        ) AS fix (id, shift_id, trip_id, at, lat, lng, accuracy_m, speed_mps, heading_deg)
        LEFT JOIN shifts ON shifts.id = fix.shift_id AND shifts.driver_id = :driver_id
    ), inserted AS (
        INSERT INTO location_fixes (id, shift_id, trip_id, at, lat, lng, accuracy_m, speed_mps, heading_deg)
        SELECT id, shift_id, trip_id, at, lat, lng, accuracy_m, speed_mps, heading_deg
        FROM checked WHERE rejection_code IS NULL
        ON CONFLICT DO NOTHING
        RETURNING shift_id, trip_id, at, lat, lng
    ), tracked AS (
        UPDATE tracking_states
        SET last_contact_at = :now, (last_fix_at, last_fix_lat, last_fix_lng) = (
            SELECT at, lat, lng FROM inserted WHERE shift_id = tracking_states.shift_id
            UNION ALL SELECT last_fix_at, last_fix_lat, last_fix_lng
            ORDER BY at DESC NULLS LAST LIMIT 1
        )
        FROM driver WHERE driver_id = driver.id
    )
    SELECT
        state_version,
        ARRAY(SELECT (id, rejection_code) FROM checked WHERE rejection_code IS NOT NULL) AS rejections,
        ARRAY(
            SELECT id FROM offers
            WHERE trip_id = ANY(:trip_ids)
                AND driver_id = :driver_id AND accepted_at IS NOT NULL AND ended_at IS NOT NULL
        ) AS ended_offer_ids
    FROM driver
""")


@dataclass(frozen=True)
class BatchResult:
    state_version: int
    rejected_fixes: list[RejectedFix]
    # The driver's offers of the batch's trips that had already ended.
    ended_offer_ids: list[str]


async def store_fixes(
    engine: AsyncEngine, principal: Principal, fixes: Sequence[Fix], now: datetime
) -> BatchResult:
    """Store those of `fixes` that are new, both by id and by shift and time."""
    row = await execute_driver_statement(
        engine,
        principal,
        STORE_FIXES,
        now=now,
        ids=[fix.id for fix in fixes],
        shift_ids=[fix.shift_id for fix in fixes],
        trip_ids=[fix.trip_id for fix in fixes],
        timestamps=[fix.at for fix in fixes],
        latitudes=[fix.lat for fix in fixes],
        longitudes=[fix.lng for fix in fixes],
        accuracies_m=[fix.accuracy_m for fix in fixes],
        speeds_mps=[normalize_measurement(fix.speed_mps, MAX_SPEED_MPS) for fix in fixes],
        headings_deg=[normalize_measurement(fix.heading_deg, MAX_HEADING_DEG) for fix in fixes],
    )
    rejected_fixes = [RejectedFix(id=fix_id, code=code) for fix_id, code in row.rejections]
    return BatchResult(row.state_version, rejected_fixes, row.ended_offer_ids)


async def delete_fixes_after_shift(session: AsyncSession, shift: Shift) -> None:
    """A batch can be stored before an end with an earlier timestamp. A trip's fixes stay as its record."""
    await session.execute(
        delete(LocationFix).where(
            LocationFix.shift_id == shift.id, LocationFix.at > shift.ended_at, LocationFix.trip_id.is_(None)
        )
    )
