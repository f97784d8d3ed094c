from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL in a text column.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Label = Annotated[Text, StringConstraints(min_length=1, max_length=100)]
Description = Annotated[Text, StringConstraints(min_length=1, max_length=500)]

# An identifier is one URL path segment: no slash, no control character, and not only dots.
Identifier = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=64, pattern=r"^\.*[^./\x00-\x1f][^/\x00-\x1f]*$"),
]

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ApiModel(BaseModel):
    """Has snake_case attributes and camelCase JSON. Unknown fields are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


class DispatchRequest(ApiModel):
    """Refuses unknown fields, so that a misspelled optional field is not silently dropped."""

    model_config = ConfigDict(extra="forbid")


class ErrorResponse(ApiModel):
    code: str
    message: str


class FieldError(ApiModel):
    field: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    fields: list[FieldError]
