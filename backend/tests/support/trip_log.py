import csv
import io

from tests.support.builders import START_TIME

START_DATE = START_TIME.date().isoformat()


async def get_trip_log(dispatch_client, **query):
    """Return the response whatever its status."""
    return await dispatch_client.get(
        "/dispatch/trip-log.csv", params={"startDate": START_DATE, "endDate": START_DATE} | query
    )


async def list_trip_log_rows(dispatch_client, **query):
    response = await get_trip_log(dispatch_client, **query)
    assert response.is_success, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))
