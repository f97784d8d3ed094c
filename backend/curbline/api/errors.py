from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from curbline.core.errors import ApiError, InvalidFieldError
from curbline.core.schemas import ErrorResponse, FieldError, ValidationErrorResponse

MAX_REPORTED_FIELD_COUNT = 20


def describe_errors(codes_by_status: Mapping[int, str]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` for the error codes of each HTTP status."""
    return {
        status_code: {
            "description": codes,
            "model": ValidationErrorResponse if status_code == 422 else ErrorResponse,
        }
        for status_code, codes in codes_by_status.items()
    }


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def build_field_error(details: ErrorDetails) -> FieldError:
    location = details["loc"]
    if details["type"] == "json_invalid":
        return FieldError(field="body", message=f"Invalid JSON at character {location[1]}")
    # FastAPI passes on the raw bytes of a body that is not declared as JSON.
    if location == ("body",) and isinstance(details["input"], bytes):
        return FieldError(field="body", message="Expected the header Content-Type: application/json")
    return FieldError(field=".".join(map(str, location[1:] or location)), message=details["msg"])


def build_validation_response(fields: list[FieldError]) -> JSONResponse:
    message = "; ".join(f"{item.field}: {item.message}" for item in fields)
    return JSONResponse(
        ValidationErrorResponse(code="validation-failed", message=message, fields=fields).model_dump(), 422
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(InvalidFieldError)
    async def handle_invalid_field(_request: Request, error: InvalidFieldError) -> JSONResponse:
        return build_validation_response([FieldError(field=error.field, message=error.reason)])

    # FastAPI's own handler echoes the input, and fails on input that JSON cannot encode, such as NaN.
    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_validation_response(
            [build_field_error(details) for details in error.errors()[:MAX_REPORTED_FIELD_COUNT]]
        )

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        status_name = HTTPStatus(error.status_code).phrase.lower().replace(" ", "-")
        code = "request-too-large" if error.status_code == 413 else status_name
        return build_error_response(error.status_code, code, error.detail, error.headers)
