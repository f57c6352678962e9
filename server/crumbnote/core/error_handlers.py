"""Conversion of Django and DRF exceptions to the API's error shape."""

import logging
from typing import Any

from django.db import OperationalError as DatabaseUnavailableError
from django.http import HttpRequest, JsonResponse
from kombu.exceptions import OperationalError as BrokerUnavailableError
from redis import RedisError
from rest_framework import exceptions

from crumbnote.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODES_BY_DRF_STATUS = {
    400: ErrorCode.INVALID_REQUEST,
    401: ErrorCode.NOT_AUTHENTICATED,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    406: ErrorCode.INVALID_REQUEST,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def build_error_response(error: ApiError) -> JsonResponse:
    response = JsonResponse(error.build_body(), status=error.status)
    if error.status == 401:
        response["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    return response


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Key DRF's nested messages by dotted path, such as `bake.recipe.ingredients.0.name`."""
    if isinstance(detail, list) and all(isinstance(item, str) for item in detail):
        return {".".join(path) or "body": detail}
    field_errors: dict[str, list[str]] = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        child_path = path if key == "non_field_errors" else (*path, str(key))
        field_errors |= flatten_field_errors(child, child_path)
    return field_errors


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Return None for an unexpected exception, so that Django logs it and calls handler500."""
    match exception:
        case ApiError():
            error = exception
        case exceptions.ValidationError():
            field_errors = flatten_field_errors(exception.detail)
            error = ApiError(ErrorCode.INVALID_REQUEST, field_errors=field_errors)
        case exceptions.APIException() if exception.status_code in CODES_BY_DRF_STATUS:
            message = exception.detail if isinstance(exception.detail, str) else None
            error = ApiError(CODES_BY_DRF_STATUS[exception.status_code], message)
        case DatabaseUnavailableError() | BrokerUnavailableError() | RedisError():
            logger.error("A backing service is unavailable: %s", exception)
            error = ApiError(ErrorCode.SERVICE_UNAVAILABLE)
        case _:
            return None
    return build_error_response(error)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.INVALID_REQUEST))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.NOT_FOUND))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.SERVER_ERROR))
