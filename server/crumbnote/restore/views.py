from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crumbnote.accounts.serializers import SessionSerializer, build_session
from crumbnote.core.errors import ErrorCode
from crumbnote.core.rate_limits import get_client_id
from crumbnote.core.schema import BODY_ERRORS, describe_errors
from crumbnote.core.serializers import parse_body
from crumbnote.core.views import PublicView
from crumbnote.restore.serializers import RestoreCodeSerializer, RestoreConfirmSerializer
from crumbnote.restore.services import confirm_code, request_code


class RestoreRequestView(PublicView):
    @extend_schema(
        operation_id="requestRestoreCode",
        request=RestoreCodeSerializer,
        responses={204: None, **describe_errors(*BODY_ERRORS, ErrorCode.RATE_LIMITED)},
    )
    def post(self, request: Request) -> Response:
        """Mail a 6-digit code, valid for 10 minutes, that replaces any earlier one.

        The response is the same for known and unknown addresses. An address gets 5 requests an
        hour and 10 a day.
        """
        body = parse_body(RestoreCodeSerializer, request)
        request_code(email=body["email"], client_id=get_client_id(request))
        return Response(status=204)


class RestoreConfirmView(PublicView):
    @extend_schema(
        operation_id="confirmRestoreCode",
        request=RestoreConfirmSerializer,
        responses={
            200: SessionSerializer,
            **describe_errors(
                *BODY_ERRORS,
                ErrorCode.WRONG_CODE,
                ErrorCode.CODE_EXPIRED,
                ErrorCode.TOO_MANY_ATTEMPTS,
                ErrorCode.RATE_LIMITED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for the entitlement and tokens.

        A code works once and allows 5 attempts. The errors are the same for known and unknown
        addresses. An account whose Pro was revoked is restored with `isPro: false`.
        """
        body = parse_body(RestoreConfirmSerializer, request)
        account = confirm_code(
            email=body["email"], code=body["code"], client_id=get_client_id(request)
        )
        return Response(build_session(account))
