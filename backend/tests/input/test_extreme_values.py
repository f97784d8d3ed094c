"""Puts each extreme value into each field of a request that is otherwise valid."""

from base64 import urlsafe_b64encode
from urllib.parse import unquote_to_bytes

import pytest

from tests.input.extreme_values import EXTREME_JSON_VALUES, EXTREME_URL_VALUES, build_extreme_bodies
from tests.input.openapi import (
    DOCUMENTED_ROUTES,
    find_json_body_schema,
    list_body_field_names,
    list_parameter_names,
    validate_response,
)
from tests.support.actions import parse_error
from tests.support.route_examples import ROUTE_EXAMPLES
from tests.support.routes import build_bearer_header, parametrize_routes


async def find_server_errors(valid_request, overrides_by_description):
    """Return the descriptions of the requests that get a 5xx. Raise for any other undocumented response."""
    descriptions = []
    for description, overrides in overrides_by_description.items():
        response = await valid_request.send(**overrides)
        if response.is_server_error:
            descriptions.append(description)
        else:
            validate_response(valid_request, response)
    return descriptions


def build_body_variants(request):
    headers = request.credential | {"Content-Type": "application/json"}
    bodies = build_extreme_bodies(request.json, list_body_field_names(request.route))
    return {description: {"content": body, "headers": headers} for description, body in bodies.items()}


def build_form_variants(request):
    return {
        f"{value_name} in {name}": {"files": request.form | {name: (None, unquote_to_bytes(value))}}
        for name in request.form
        for value_name, value in EXTREME_URL_VALUES.items()
    }


def build_path_variants(request):
    return {
        f"{value_name} in {name}": {
            "url": request.route.path.format_map(request.scenario.ids | {name: value})
        }
        for name in list_parameter_names(request.route, "path")
        for value_name, value in EXTREME_URL_VALUES.items()
    }


def build_query_overrides(request, encoded_parameters):
    query_text = "&".join(f"{name}={value}" for name, value in (request.query | encoded_parameters).items())
    return {"url": f"{request.route.path.format_map(request.scenario.ids)}?{query_text}", "params": None}


def build_query_variants(request):
    return {
        f"{value_name} in {name}": build_query_overrides(request, {name: value})
        for name in list_parameter_names(request.route, "query")
        for value_name, value in EXTREME_URL_VALUES.items()
    }


def encode_base64(text):
    return urlsafe_b64encode(text.encode()).decode()


def build_cursor_variants():
    templates = ["[{}]", '[{}, "1"]', '["2027-01-04T15:00:00Z", {}]']
    return {
        template.format(value_name): {"params": {"cursor": encode_base64(template.format(value))}}
        for template in templates
        for value_name, value in EXTREME_JSON_VALUES.items()
    }


@parametrize_routes([route for route in DOCUMENTED_ROUTES if find_json_body_schema(route)])
async def test_extreme_body_value_causes_no_server_error(valid_request):
    assert await find_server_errors(valid_request, build_body_variants(valid_request)) == []


@parametrize_routes([route for route in DOCUMENTED_ROUTES if ROUTE_EXAMPLES[route.name].build_form])
async def test_extreme_form_value_causes_no_server_error(valid_request):
    assert await find_server_errors(valid_request, build_form_variants(valid_request)) == []


@parametrize_routes([route for route in DOCUMENTED_ROUTES if list_parameter_names(route, "path")])
async def test_extreme_path_value_causes_no_server_error(valid_request):
    assert await find_server_errors(valid_request, build_path_variants(valid_request)) == []


@parametrize_routes([route for route in DOCUMENTED_ROUTES if list_parameter_names(route, "query")])
async def test_extreme_query_value_causes_no_server_error(valid_request):
    assert await find_server_errors(valid_request, build_query_variants(valid_request)) == []


@parametrize_routes(
    [route for route in DOCUMENTED_ROUTES if "cursor" in list_parameter_names(route, "query")]
)
async def test_extreme_value_inside_cursor_causes_no_server_error(valid_request):
    assert await find_server_errors(valid_request, build_cursor_variants()) == []


@pytest.mark.parametrize("value", EXTREME_JSON_VALUES.values(), ids=EXTREME_JSON_VALUES)
async def test_extreme_value_inside_token_returns_401(anonymous_client, value):
    token_header = encode_base64(f'{{"alg": {value}}}')

    response = await anonymous_client.get("/me", headers=build_bearer_header(f"{token_header}.e30.e30"))

    assert parse_error(response) == (401, "invalid-token")
