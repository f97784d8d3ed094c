import json
from pathlib import Path

from dev.client.api_client import ApiClient, JsonObject

FLEET: JsonObject = json.loads(Path(__file__).with_name("fleet.json").read_bytes())


async def seed_fleet(dispatch: ApiClient) -> None:
    for region_code, phone in FLEET["dispatchPhones"].items():
        await dispatch.patch_json(f"/regions/{region_code}", {"dispatchPhone": phone})
    for vehicle in FLEET["vehicles"]:
        await dispatch.post_json("/vehicles", vehicle)
    for driver in FLEET["drivers"]:
        await dispatch.post_json("/drivers", driver | {"password": FLEET["password"]})
