import logging
from traceback import walk_tb

import structlog
from structlog.typing import ExcInfo, FilteringBoundLogger

logger: FilteringBoundLogger = structlog.get_logger()


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the exception's message, in which PostgreSQL and Pydantic quote rows and input values."""
    description = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "errno": getattr(error, "errno", None),
        "sqlstate": getattr(error, "sqlstate", None),
        "constraint": getattr(error, "constraint_name", None),
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in walk_tb(error.__traceback__)
        ],
        "cause": error.__cause__ and describe_exception(error.__cause__),
    }
    return {key: value for key, value in description.items() if value}


def format_exception_info(exc_info: ExcInfo) -> dict[str, object]:
    return describe_exception(exc_info[1])


def configure_logging(log_level: str) -> None:
    """Write one JSON object per line to standard output."""
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(format_exception_info),
            structlog.processors.JSONRenderer(),
        ],
    )
    # The request log replaces uvicorn's access log, which prints query strings.
    logging.getLogger("uvicorn.access").disabled = True
