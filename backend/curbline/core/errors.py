from collections.abc import Mapping


class ApiError(Exception):
    """A refusal that reaches the client as `{code, message}`."""

    status_code = 400
    headers: Mapping[str, str] | None = None

    def __init__(self, code: str, message: str, *, commits_transaction: bool = False) -> None:
        """Set `commits_transaction` when the refusal has an effect, such as a counted attempt."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.commits_transaction = commits_transaction


class UnauthorizedError(ApiError):
    status_code = 401


class AccountInactiveError(ApiError):
    status_code = 403

    def __init__(self) -> None:
        super().__init__("account-inactive", "The driver account is deactivated")


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not-found", f"{resource_name} '{resource_id}' does not exist")


class ConflictError(ApiError):
    status_code = 409


class IdConflictError(ConflictError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("id-conflict", f"{resource_name} '{resource_id}' exists with different content")


class InvalidFieldError(ApiError):
    status_code = 422

    def __init__(self, field: str, reason: str) -> None:
        super().__init__("validation-failed", f"{field}: {reason}")
        self.field = field
        self.reason = reason


class TooManyAttemptsError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("too-many-attempts", f"Too many attempts; retry in {retry_after_seconds} s")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalServerError(ApiError):
    status_code = 500

    def __init__(self) -> None:
        super().__init__("internal-error", "The server failed to handle the request")


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("service-unavailable", "The service is temporarily unavailable; retry the request")
