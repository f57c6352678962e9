"""The API's error codes and its one error shape."""

from enum import StrEnum, auto
from typing import Any, NamedTuple


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_AUTHENTICATED = auto()
    ACCOUNT_DELETED = auto()
    PRO_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    INVALID_RECEIPT = auto()
    PURCHASES_UNAVAILABLE = auto()
    WRONG_CODE = auto()
    CODE_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()
    DAILY_LIMIT_REACHED = auto()
    ADVISOR_UNAVAILABLE = auto()
    ADVISOR_FAILED = auto()
    ADVISOR_TIMEOUT = auto()
    INVALID_PHOTO = auto()
    PHOTO_QUOTA_EXCEEDED = auto()


class ErrorDefinition(NamedTuple):
    status: int
    message: str


ERROR_DEFINITIONS = {
    ErrorCode.INVALID_REQUEST: ErrorDefinition(400, "The request is invalid."),
    ErrorCode.NOT_AUTHENTICATED: ErrorDefinition(401, "The token is missing, invalid or expired."),
    ErrorCode.ACCOUNT_DELETED: ErrorDefinition(401, "The token's account no longer exists."),
    ErrorCode.PRO_REQUIRED: ErrorDefinition(403, "The account does not have Pro."),
    ErrorCode.NOT_FOUND: ErrorDefinition(404, "The resource does not exist."),
    ErrorCode.METHOD_NOT_ALLOWED: ErrorDefinition(405, "The path does not accept this method."),
    ErrorCode.PAYLOAD_TOO_LARGE: ErrorDefinition(413, "The request body exceeds the size limit."),
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: ErrorDefinition(415, "The Content-Type is not supported."),
    ErrorCode.RATE_LIMITED: ErrorDefinition(429, "The address or client sent too many requests."),
    ErrorCode.SERVER_ERROR: ErrorDefinition(500, "An unexpected error occurred."),
    ErrorCode.SERVICE_UNAVAILABLE: ErrorDefinition(503, "PostgreSQL or Redis is unavailable."),
    ErrorCode.INVALID_RECEIPT: ErrorDefinition(400, "The store did not confirm the receipt."),
    ErrorCode.PURCHASES_UNAVAILABLE: ErrorDefinition(503, "Receipts cannot be verified."),
    ErrorCode.WRONG_CODE: ErrorDefinition(400, "The code does not match."),
    ErrorCode.CODE_EXPIRED: ErrorDefinition(400, "The code is expired, used or never requested."),
    ErrorCode.TOO_MANY_ATTEMPTS: ErrorDefinition(400, "The code has no attempts left."),
    ErrorCode.DAILY_LIMIT_REACHED: ErrorDefinition(429, "The UTC day's questions are used up."),
    ErrorCode.ADVISOR_UNAVAILABLE: ErrorDefinition(503, "No advisor model is configured."),
    ErrorCode.ADVISOR_FAILED: ErrorDefinition(502, "The model server returned no answer."),
    ErrorCode.ADVISOR_TIMEOUT: ErrorDefinition(504, "The model server did not answer in time."),
    ErrorCode.INVALID_PHOTO: ErrorDefinition(400, "The body is not a complete JPEG image."),
    ErrorCode.PHOTO_QUOTA_EXCEEDED: ErrorDefinition(409, "The account's photo quota is full."),
}


class ApiError(Exception):
    """An error that reaches the client with the HTTP status defined for its code."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        field_errors: dict[str, list[str]] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        self.code = code
        self.status, default_message = ERROR_DEFINITIONS[code]
        self.message = message or default_message
        self.field_errors = field_errors
        self.retry_after_seconds = retry_after_seconds
        super().__init__(self.message)

    def build_body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code.value, "message": self.message}
        if self.field_errors:
            body["fieldErrors"] = self.field_errors
        if self.retry_after_seconds is not None:
            body["retryAfterSeconds"] = self.retry_after_seconds
        return body
