"""Converts the exceptions of a route or a socket handler to errors that a client can act on."""

from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from curbline.core.errors import ApiError, ConflictError, InternalServerError, ServiceUnavailableError
from curbline.core.logs import logger

UNIQUE_VIOLATION_SQLSTATE = "23505"
UNAVAILABLE_SQLSTATE_CLASSES = (
    "08",  # connection exception
    "28",  # invalid authorization
    "3D",  # unknown database
    "40",  # transaction rollback, such as a deadlock
    "53",  # insufficient resources
    "55",  # object not in prerequisite state, such as a database that allows no connections
    "57",  # operator intervention, such as a shutdown
)


def unwrap_database_error(error: Exception) -> BaseException:
    return error.orig if isinstance(error, DBAPIError) and error.orig else error


def get_sqlstate(error: Exception) -> str:
    return getattr(unwrap_database_error(error), "sqlstate", None) or ""


def is_outage_error(error: Exception) -> bool:
    # asyncpg raises a plain OSError when it cannot connect.
    return (
        isinstance(error, OSError | PoolTimeoutError)
        or (isinstance(error, DBAPIError) and error.connection_invalidated)
        or get_sqlstate(error).startswith(UNAVAILABLE_SQLSTATE_CLASSES)
    )


def report_failure(error: Exception) -> ApiError:
    """Return the client's error for `error`, and log `error` unless it is a deliberate refusal."""
    if isinstance(error, ApiError):
        return error
    if get_sqlstate(error) == UNIQUE_VIOLATION_SQLSTATE:
        logger.warning("unique_violation", exc_info=error)
        return ConflictError("id-conflict", "A concurrent request stored the same unique value")
    if is_outage_error(error):
        logger.warning("service_unavailable", exc_info=error)
        return ServiceUnavailableError()
    logger.error("unhandled_exception", exc_info=error)
    return InternalServerError()
