from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from crumbnote.core.errors import ApiError, ErrorCode

ERROR_CODES = [code.value for code in ErrorCode]

PlainSerializer = serializers.Serializer[Any]


def parse_body(serializer_class: type[PlainSerializer], request: Request) -> dict[str, Any]:
    try:
        serializer = serializer_class(data=request.data)
    except RecursionError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The JSON is nested too deeply.") from error
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class ApiErrorSerializer(PlainSerializer):
    code = serializers.ChoiceField(ERROR_CODES)
    message = serializers.CharField(help_text="For logs and developers; the wording may change.")
    fieldErrors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="With `invalid_request`: messages by dotted field path.",
    )
    retryAfterSeconds = serializers.IntegerField(
        required=False, help_text="With status 429: the time until the limit resets."
    )


class HealthSerializer(PlainSerializer):
    isHealthy = serializers.BooleanField()
