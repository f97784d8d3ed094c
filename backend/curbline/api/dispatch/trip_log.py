from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from curbline.api.dependencies import Context
from curbline.core.errors import InvalidFieldError
from curbline.trips.dispatch_schemas import TripLogQuery
from curbline.trips.log.export import stream_trip_log

router = APIRouter()


@router.get(
    "/trip-log.csv",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_trip_log(query: Annotated[TripLogQuery, Query()], context: Context) -> StreamingResponse:
    """One row per finished trip, by the date of its scheduled pickup in its region. Both dates are included.

    `outcome` is the trip's status. `driverOutcome` is the end that the driver recorded, which differs
    when dispatch cancelled a trip that the driver completed out of coverage.
    """
    if query.end_date < query.start_date:
        raise InvalidFieldError("endDate", f"{query.end_date} is before startDate {query.start_date}")
    file_name = f"trip-log-{query.start_date}-to-{query.end_date}.csv"
    return StreamingResponse(
        stream_trip_log(context.session_factory, query),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
