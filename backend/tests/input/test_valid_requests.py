from tests.input.openapi import DOCUMENTED_ROUTES, validate_response
from tests.support.routes import parametrize_routes


@parametrize_routes(DOCUMENTED_ROUTES)
async def test_example_request_succeeds_with_documented_response(valid_request):
    response = await valid_request.send()

    assert response.is_success, response.text
    validate_response(valid_request, response)


@parametrize_routes(DOCUMENTED_ROUTES)
async def test_response_forbids_caching(valid_request):
    assert (await valid_request.send()).headers["Cache-Control"] == "no-store"
