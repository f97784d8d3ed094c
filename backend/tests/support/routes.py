"""The app's route table, for tests that cover every route."""

from dataclasses import dataclass

import pytest
from fastapi.routing import iter_route_contexts
from starlette.routing import WebSocketRoute

from curbline.core.settings import ApiSettings
from curbline.main import create_app
from tests.support.actions import PUBLIC_URL, create_client
from tests.support.route_examples import PUBLIC_EXAMPLES, ROUTE_EXAMPLES
from tests.support.scenarios import Scenario, create_scenario


@dataclass(frozen=True)
class Route:
    name: str
    method: str
    path: str


def create_unstarted_app():
    """For test collection, which precedes the fixtures. The app opens no connection."""
    settings = ApiSettings(
        database_url="postgresql://localhost/unused",
        jwt_secret="0" * 32,
        public_url=PUBLIC_URL,
        upload_directory="unused",
    )
    return create_app(settings)


def list_routes(app):
    return [
        Route(route.name, method, route.path)
        for route in iter_route_contexts(app.routes)
        for method in sorted(route.methods or ())
    ]


def list_socket_event_names(app):
    [socket_route] = [route for route in app.routes if isinstance(route, WebSocketRoute)]
    handlers = socket_route.app.engineio_server.handlers["/"]
    return sorted(handlers.keys() - {"connect", "disconnect", "*"})


ROUTES = list_routes(create_unstarted_app())
SOCKET_EVENT_NAMES = list_socket_event_names(create_unstarted_app())
PROTECTED_ROUTES = [route for route in ROUTES if route.name not in PUBLIC_EXAMPLES]
DISPATCH_ROUTES = [route for route in PROTECTED_ROUTES if route.path.startswith("/dispatch/")]
DRIVER_ROUTES = [route for route in PROTECTED_ROUTES if route not in DISPATCH_ROUTES]


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.name)


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


@dataclass(frozen=True)
class RouteRequest:
    route: Route
    scenario: Scenario
    credential: dict[str, str]
    query: dict
    json: dict | None
    form: dict | None

    async def send(self, **overrides):
        """`overrides` replaces arguments of httpx's `request`. `headers` replaces the credential."""
        arguments = {
            "url": self.route.path.format_map(self.scenario.ids),
            "headers": self.credential,
            "params": self.query or None,
            "json": self.json,
            "files": self.form,
        }
        return await create_client(self.scenario.app).request(self.route.method, **arguments | overrides)


def build_credential(route, scenario):
    if route in DISPATCH_ROUTES:
        return {"X-API-Key": scenario.dispatch_client.headers["X-API-Key"]}
    return build_bearer_header(scenario.driver.access_token) if route in DRIVER_ROUTES else {}


async def prepare_valid_request(app, dispatch_client, route):
    """Create the records that `route` needs, for a new driver, and return the unsent request."""
    example = ROUTE_EXAMPLES[route.name]
    scenario = await create_scenario(app, dispatch_client)
    if example.set_up:
        await example.set_up(scenario)
    return RouteRequest(
        route,
        scenario,
        credential=build_credential(route, scenario),
        query=example.query or {},
        json=example.build_json and example.build_json(scenario),
        form=example.build_form and example.build_form(scenario),
    )


@pytest.fixture
async def valid_request(app, dispatch_client, route):
    """For a test that `parametrize_routes` marks."""
    return await prepare_valid_request(app, dispatch_client, route)
