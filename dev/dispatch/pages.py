from datetime import UTC, datetime, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from dev.client.api_client import ApiClient, build_path, fetch_time_zones, require_success
from dev.dispatch.context import Context, Dispatch

MAX_PAGE_SIZE = 500
TRIP_PAGE_SIZE = 100
FINISHED_TRIP_COUNT = 6
TRIP_LOG_PERIOD = timedelta(days=14)

ACTIVE_STATUSES = {"offered", "en_route_pickup", "arrived", "on_board"}
FINISHED_STATUSES = {"completed", "cancelled", "no_show"}


def format_time(timestamp: str, time_zone: ZoneInfo | None = None) -> str:
    return datetime.fromisoformat(timestamp).astimezone(time_zone).strftime("%a %H:%M %Z")


templates = Environment(
    loader=FileSystemLoader(Path(__file__).with_name("templates")), autoescape=True, undefined=StrictUndefined
)
templates.filters["format_time"] = format_time

router = APIRouter()


@router.get("/")
async def get_page() -> HTMLResponse:
    return HTMLResponse(templates.get_template("page.html.jinja").render())


@router.get("/overview")
async def get_overview(context: Context, dispatch: Dispatch) -> HTMLResponse:
    """The part of the page that is polled. It has no text field, so a refresh cannot discard typed text."""
    trips = await dispatch.list_items("/trips", limit=TRIP_PAGE_SIZE)
    active_trips = [trip for trip in trips if trip["status"] in ACTIVE_STATUSES]
    for trip in active_trips:
        trip["messages"] = await dispatch.list_items(
            build_path("trips", trip["id"], "messages"), limit=MAX_PAGE_SIZE
        )
    drivers = await dispatch.list_items("/drivers", limit=MAX_PAGE_SIZE)
    html = templates.get_template("overview.html.jinja").render(
        drivers=drivers,
        driver_names={driver["id"]: driver["displayName"] for driver in drivers},
        time_zones=await fetch_time_zones(dispatch),
        active_trips=active_trips,
        unassigned_trips=[trip for trip in reversed(trips) if trip["status"] == "unassigned"],
        finished_trips=[trip for trip in trips if trip["status"] in FINISHED_STATUSES][:FINISHED_TRIP_COUNT],
        webhooks=context.recent_webhooks,
    )
    return HTMLResponse(html)


async def fetch_file(dispatch: ApiClient, path: str, **query: str) -> Response:
    response = require_success(await dispatch.get(path, params=query))
    return Response(response.content, media_type=response.headers["Content-Type"])


@router.get("/trip-log.csv")
async def download_trip_log(dispatch: Dispatch) -> Response:
    today = datetime.now(UTC).date()
    return await fetch_file(
        dispatch,
        "/trip-log.csv",
        startDate=str(today - TRIP_LOG_PERIOD),
        endDate=str(today + TRIP_LOG_PERIOD),
    )


@router.get("/signatures/{trip_id}")
async def get_signature(trip_id: str, dispatch: Dispatch) -> Response:
    return await fetch_file(dispatch, build_path("trips", trip_id, "signature"))
