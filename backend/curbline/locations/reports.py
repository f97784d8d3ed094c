"""Stores the fixes, heartbeats and presence of many drivers in one statement."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from curbline.auth.service import Principal
from curbline.locations.models import AppState, HeartbeatStatus
from curbline.locations.plausibility import MAX_HEADING_DEG, MAX_SPEED_MPS, normalize_measurement
from curbline.locations.schemas import Fix, RejectedFix

STORE_REPORTS = text("""
    WITH reports AS (
        SELECT * FROM unnest(
            CAST(:report_indexes AS int[]), CAST(:driver_ids AS text[]), CAST(:auth_session_ids AS uuid[]),
            CAST(:contact_times AS timestamptz[]), CAST(:statuses AS text[]), CAST(:app_states AS text[])
        ) AS report (report_index, driver_id, auth_session_id, contact_at, status, app_state), LATERAL (
            SELECT state_version FROM drivers
            WHERE id = report.driver_id AND drivers.status = 'active'
                AND auth_session_id = (SELECT id FROM auth_sessions WHERE driver_id = report.driver_id)
                -- The lock reads the newest row, and all else reads the statement's snapshot. The two
                -- versions differ if a shift or a trip changed in between.
                AND state_version = (SELECT state_version FROM drivers WHERE id = report.driver_id)
            FOR NO KEY UPDATE SKIP LOCKED
        ) AS driver
    ), fixes AS (
        SELECT fix.*, driver_id FROM unnest(
            CAST(:fix_report_indexes AS int[]),
            CAST(:ids AS uuid[]), CAST(:shift_ids AS uuid[]), CAST(:trip_ids AS text[]),
            CAST(:timestamps AS timestamptz[]), CAST(:latitudes AS float8[]), CAST(:longitudes AS float8[]),
            CAST(:accuracies_m AS float8[]), CAST(:speeds_mps AS float8[]), CAST(:headings_deg AS float8[])
        ) AS fix (report_index, id, shift_id, trip_id, at, lat, lng, accuracy_m, speed_mps, heading_deg)
        JOIN reports USING (report_index)
    ), accepted_offers AS (
        SELECT report_index, trip_id, offers.id, offers.ended_at
        FROM (SELECT DISTINCT report_index, driver_id, trip_id FROM fixes) AS reported_trips
        JOIN offers USING (driver_id, trip_id) WHERE accepted_at IS NOT NULL
    ), checked_fixes AS (
        SELECT fixes.*, CASE
            WHEN shifts.id IS NULL THEN 'unknown-shift'
            WHEN at < shifts.started_at OR at > shifts.ended_at THEN 'outside-shift'
            WHEN trip_id IS NOT NULL
                AND (report_index, trip_id) NOT IN (SELECT report_index, trip_id FROM accepted_offers)
            THEN 'unknown-trip'
        END AS rejection_code
        FROM fixes LEFT JOIN shifts ON shifts.id = fixes.shift_id AND shifts.driver_id = fixes.driver_id
    ), rejected_fixes AS MATERIALIZED (
        SELECT report_index, id, rejection_code FROM checked_fixes WHERE rejection_code IS NOT NULL
    ), inserted_fixes AS (
        INSERT INTO location_fixes (id, shift_id, trip_id, at, lat, lng, accuracy_m, speed_mps, heading_deg)
        SELECT id, shift_id, trip_id, at, lat, lng, accuracy_m, speed_mps, heading_deg
        FROM checked_fixes WHERE rejection_code IS NULL
        ON CONFLICT DO NOTHING
        RETURNING shift_id, at, lat, lng
    ), latest_fixes AS MATERIALIZED (
        SELECT DISTINCT ON (shift_id) * FROM inserted_fixes ORDER BY shift_id, at DESC
    ), updated_states AS (
        UPDATE tracking_states SET
            (last_contact_at, reported_status, app_state) = (
                SELECT
                    coalesce(max(contact_at), last_contact_at),
                    coalesce(max(status), reported_status),
                    coalesce(max(reports.app_state), tracking_states.app_state)
                FROM reports WHERE driver_id = tracking_states.driver_id
            ),
            (last_fix_at, last_fix_lat, last_fix_lng) = (
                SELECT at, lat, lng FROM latest_fixes WHERE shift_id = tracking_states.shift_id
                UNION ALL SELECT last_fix_at, last_fix_lat, last_fix_lng
                ORDER BY at DESC NULLS LAST LIMIT 1
            )
        WHERE driver_id = ANY(ARRAY(SELECT driver_id FROM reports))
    )
    SELECT
        report_index,
        state_version,
        ARRAY(SELECT (id, rejection_code) FROM rejected_fixes WHERE report_index = reports.report_index),
        ARRAY(SELECT id FROM accepted_offers WHERE report_index = reports.report_index AND ended_at NOTNULL)
    FROM reports
""")


@dataclass(frozen=True)
class Report:
    """One request or socket event from a phone. With only a `principal`, it just authenticates."""

    principal: Principal
    fixes: Sequence[Fix] = ()
    # These change the tracking state, which exists only during a shift. None keeps the stored value.
    contact_at: datetime | None = None
    status: HeartbeatStatus | None = None
    app_state: AppState | None = None


@dataclass(frozen=True)
class ReportResult:
    state_version: int
    rejected_fixes: list[RejectedFix]
    # The driver's offers of the fixes' trips that had already ended.
    ended_offer_ids: list[str]


def build_parameters(reports: Sequence[Report]) -> dict[str, object]:
    fixes = [fix for report in reports for fix in report.fixes]
    return {
        "report_indexes": list(range(len(reports))),
        "driver_ids": [report.principal.driver_id for report in reports],
        "auth_session_ids": [report.principal.auth_session_id for report in reports],
        "contact_times": [report.contact_at for report in reports],
        "statuses": [report.status for report in reports],
        "app_states": [report.app_state for report in reports],
        "fix_report_indexes": [index for index, report in enumerate(reports) for _ in report.fixes],
        "ids": [fix.id for fix in fixes],
        "shift_ids": [fix.shift_id for fix in fixes],
        "trip_ids": [fix.trip_id for fix in fixes],
        "timestamps": [fix.at for fix in fixes],
        "latitudes": [fix.lat for fix in fixes],
        "longitudes": [fix.lng for fix in fixes],
        "accuracies_m": [fix.accuracy_m for fix in fixes],
        "speeds_mps": [normalize_measurement(fix.speed_mps, MAX_SPEED_MPS) for fix in fixes],
        "headings_deg": [normalize_measurement(fix.heading_deg, MAX_HEADING_DEG) for fix in fixes],
    }


async def store_reports(
    database: AsyncSession | AsyncConnection, reports: Sequence[Report]
) -> list[ReportResult | None]:
    """Store the fixes that are new, both by id and by shift and time, and update the tracking states.

    A report is skipped, with the result None, if its auth session is invalid or another transaction is
    changing its driver.
    """
    results: list[ReportResult | None] = [None] * len(reports)
    rows = await database.execute(STORE_REPORTS, build_parameters(reports))
    for report_index, state_version, rejections, ended_offer_ids in rows:
        rejected_fixes = [RejectedFix(id=fix_id, code=code) for fix_id, code in rejections]
        results[report_index] = ReportResult(state_version, rejected_fixes, ended_offer_ids)
    return results
