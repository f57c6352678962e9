"""OpenAPI descriptions of error responses."""

from collections import defaultdict

from drf_spectacular.utils import OpenApiResponse

from crumbnote.core.errors import ERROR_DEFINITIONS, ErrorCode
from crumbnote.core.serializers import ApiErrorSerializer

AUTHENTICATION_ERRORS = (ErrorCode.NOT_AUTHENTICATED, ErrorCode.ACCOUNT_DELETED)
BODY_ERRORS = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.PAYLOAD_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Group `codes`, and the errors that any endpoint can return, by HTTP status."""
    lines_by_status = defaultdict(list)
    for code in (*codes, ErrorCode.SERVER_ERROR, ErrorCode.SERVICE_UNAVAILABLE):
        status, message = ERROR_DEFINITIONS[code]
        lines_by_status[status].append(f"`{code}`: {message}")
    return {
        status: OpenApiResponse(ApiErrorSerializer, description="\n".join(lines))
        for status, lines in sorted(lines_by_status.items())
    }
