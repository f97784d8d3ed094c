"""The committed OpenAPI file, from which the app's types are generated."""

from pathlib import Path

import schemathesis
from schemathesis import checks

from tests.support.routes import ROUTES

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
DOCUMENTED_ROUTES = [route for route in ROUTES if route.name != "openapi"]
RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]


def get_operation(route):
    return SCHEMA[route.path][route.method]


def get_definition(route):
    return SCHEMA.raw_schema["paths"][route.path][route.method.lower()]


def list_parameter_names(route, location):
    parameters = get_definition(route).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


def find_json_body_schema(route):
    content = get_definition(route).get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def list_body_field_names(route):
    schema_name = find_json_body_schema(route)["$ref"].rpartition("/")[2]
    return list(SCHEMA.raw_schema["components"]["schemas"][schema_name]["properties"])


def validate_response(request, response):
    """Raise for a 5xx, and for a status, content type or body that the OpenAPI file does not describe."""
    # Schemathesis reads the request's body, which httpx streams for a form.
    response.request.read()
    case = get_operation(request.route).Case(path_parameters=request.scenario.ids)
    case.validate_response(response, checks=RESPONSE_CHECKS)
