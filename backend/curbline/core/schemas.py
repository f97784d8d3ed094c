import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    GetPydanticSchema,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core.core_schema import custom_error_schema

ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
UNSIGNED_OFFSET_PATTERN = re.compile(r"(?P<time>:[\d.]+) (?P<offset>\d\d:\d\d)$")


def normalize_timestamp(value: object) -> object:
    """Require ISO 8601, because Pydantic reads a value such as 20300115 as Unix time."""
    if isinstance(value, datetime):
        return value
    if not isinstance(value, str) or not ISO_DATE_PATTERN.match(value.strip()):
        raise ValueError("Expected ISO 8601 with an offset, such as 2030-01-15T09:30:00-06:00")
    return value.strip()


def restore_offset_sign(query_value: str) -> str:
    """An unescaped "+" in a query string is decoded as a space."""
    return UNSIGNED_OFFSET_PATTERN.sub(r"\g<time>+\g<offset>", query_value.strip())


def refuse_boolean(value: object) -> object:
    """Pydantic would read false as 0 and true as 1."""
    if isinstance(value, bool):
        raise ValueError("Expected a number, received a boolean")
    return value


def replace_error_message(message: str) -> GetPydanticSchema:
    """Return an annotation for a type with a pattern, whose default error only quotes the pattern."""
    return GetPydanticSchema(
        lambda source_type, handler: custom_error_schema(
            handler(source_type), "invalid_format", custom_error_message=message
        )
    )


NotBoolean = BeforeValidator(refuse_boolean)
# For Literal types, to which StringConstraints does not apply.
ToLowerCase = BeforeValidator(lambda value: value.strip().lower() if isinstance(value, str) else value)
ToUpperCase = BeforeValidator(lambda value: value.strip().upper() if isinstance(value, str) else value)

# PostgreSQL cannot store NUL in a text column.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Label = Annotated[Text, StringConstraints(min_length=1, max_length=100)]
Description = Annotated[Text, StringConstraints(min_length=1, max_length=500)]

# An identifier is one URL path segment: no slash, no control character, and not only dots.
Identifier = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=64, pattern=r"^\.*[^./\x00-\x1f][^/\x00-\x1f]*$"),
    replace_error_message("Expected a string of 1 to 64 characters that is one URL path segment"),
]

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    BeforeValidator(normalize_timestamp),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
QueryTimestamp = Annotated[Timestamp, BeforeValidator(restore_offset_sign)]
Latitude = Annotated[float, Field(ge=-90, le=90), NotBoolean]
Longitude = Annotated[float, Field(ge=-180, le=180), NotBoolean]


class ApiModel(BaseModel):
    """Has snake_case attributes and camelCase JSON. Unknown fields are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


class StrictModel(ApiModel):
    """Refuses unknown fields, so that a misspelled optional field or filter is not silently dropped."""

    model_config = ConfigDict(extra="forbid")


class ErrorResponse(ApiModel):
    code: str
    message: str


class FieldError(ApiModel):
    field: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    fields: list[FieldError]
