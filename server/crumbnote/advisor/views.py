from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crumbnote.accounts.authentication import get_pro_account
from crumbnote.advisor.serializers import AdvisorReplySerializer, AdvisorSerializer
from crumbnote.advisor.services import answer_question
from crumbnote.core.errors import ErrorCode
from crumbnote.core.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from crumbnote.core.serializers import parse_body


class AdvisorView(APIView):
    @extend_schema(
        operation_id="askAdvisor",
        request=AdvisorSerializer,
        responses={
            200: AdvisorReplySerializer,
            **describe_errors(
                *BODY_ERRORS,
                *AUTHENTICATION_ERRORS,
                ErrorCode.PRO_REQUIRED,
                ErrorCode.DAILY_LIMIT_REACHED,
                ErrorCode.ADVISOR_FAILED,
                ErrorCode.ADVISOR_UNAVAILABLE,
                ErrorCode.ADVISOR_TIMEOUT,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Answer a baking question within 18 seconds.

        An account gets 30 answers per UTC day; a failed call does not count. Questions are neither
        stored nor logged.
        """
        account = get_pro_account(request)
        body = parse_body(AdvisorSerializer, request)
        text = answer_question(account=account, question=body["question"], bake=body.get("bake"))
        return Response({"text": text})
