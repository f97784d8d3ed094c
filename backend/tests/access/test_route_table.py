from tests.support.route_examples import ROUTE_EXAMPLES, SOCKET_PAYLOAD_BUILDERS
from tests.support.routes import PROTECTED_ROUTES, ROUTES, SOCKET_EVENT_NAMES


def test_every_route_has_one_example():
    assert sorted(route.name for route in ROUTES) == sorted(ROUTE_EXAMPLES)


def test_every_socket_event_has_one_example():
    assert sorted(SOCKET_EVENT_NAMES) == sorted(SOCKET_PAYLOAD_BUILDERS)


def test_openapi_requires_credential_for_exactly_the_protected_routes(app):
    operations = [operation for item in app.openapi()["paths"].values() for operation in item.values()]

    secured_names = {operation["operationId"] for operation in operations if "security" in operation}

    assert secured_names == {route.name for route in PROTECTED_ROUTES}
