from typing import Any
from urllib.parse import quote
from zoneinfo import ZoneInfo

from httpx import AsyncBaseTransport, AsyncClient, Response
from pydantic_core import to_jsonable_python

JsonObject = dict[str, Any]


class ApiResponseError(Exception):
    def __init__(self, response: Response) -> None:
        request = response.request
        super().__init__(
            f"{request.method} {request.url.path} returned {response.status_code}: {response.text}"
        )
        self.response = response


def require_success(response: Response) -> Response:
    if not response.is_success:
        raise ApiResponseError(response)
    return response


def build_path(*segments: str) -> str:
    return "".join(f"/{quote(segment, safe='')}" for segment in segments)


class ApiClient(AsyncClient):
    """Adds JSON calls that encode datetimes and UUIDs, and raise ApiResponseError on an error status."""

    async def request_json(self, method: str, path: str, **options: Any) -> JsonObject:
        response = require_success(await self.request(method, path, **to_jsonable_python(options)))
        body: JsonObject = response.json() if response.content else {}
        return body

    async def get_json(self, path: str, **query: object) -> JsonObject:
        return await self.request_json("GET", path, params=query)

    async def post_json(self, path: str, body: JsonObject | None = None) -> JsonObject:
        return await self.request_json("POST", path, json=body)

    async def patch_json(self, path: str, body: JsonObject) -> JsonObject:
        return await self.request_json("PATCH", path, json=body)

    async def list_items(self, path: str, **query: object) -> list[JsonObject]:
        """Return the first page."""
        return list((await self.get_json(path, **query))["items"])


def create_dispatch_client(
    api_url: str, api_key: str, transport: AsyncBaseTransport | None = None
) -> ApiClient:
    return ApiClient(
        base_url=f"{api_url}/dispatch", headers={"X-API-Key": api_key}, transport=transport, trust_env=False
    )


async def fetch_time_zones(dispatch: ApiClient) -> dict[str, ZoneInfo]:
    """Return each region's time zone by region code."""
    return {region["code"]: ZoneInfo(region["timeZone"]) for region in await dispatch.list_items("/regions")}
