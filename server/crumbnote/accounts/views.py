from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import RefreshToken

from crumbnote.accounts.authentication import authenticate_token, get_account, issue_tokens
from crumbnote.accounts.receipts import get_verified_payment_id
from crumbnote.accounts.serializers import (
    EntitlementSerializer,
    PurchaseSerializer,
    SessionSerializer,
    TokenRefreshSerializer,
    TokensSerializer,
    build_session,
)
from crumbnote.accounts.services import delete_account, register_purchase
from crumbnote.core.database import release_connection
from crumbnote.core.errors import ErrorCode
from crumbnote.core.rate_limits import RateLimit, consume_limit, get_client_id
from crumbnote.core.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from crumbnote.core.serializers import parse_body
from crumbnote.core.views import PublicView

PURCHASES_PER_CLIENT = RateLimit("purchases-per-client", 60, timedelta(hours=1))


class PurchaseView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="registerPurchase",
        request=PurchaseSerializer,
        responses={
            200: SessionSerializer,
            **describe_errors(
                *BODY_ERRORS,
                *AUTHENTICATION_ERRORS,
                ErrorCode.INVALID_RECEIPT,
                ErrorCode.RATE_LIMITED,
                ErrorCode.PURCHASES_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Verify a store receipt and open the account that holds its payment.

        Idempotent by payment; repeating a revoked payment returns `isPro: false`. The access token
        is optional: with one, a new payment goes to that account instead of a new account.
        """
        body = parse_body(PurchaseSerializer, request)
        consume_limit(PURCHASES_PER_CLIENT, get_client_id(request))
        release_connection()
        account = register_purchase(
            payment_id=get_verified_payment_id(body["receipt"]),
            email=body.get("email", ""),
            current_account=get_account(request) if request.auth else None,
        )
        return Response(build_session(account))


class TokenRefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        request=TokenRefreshSerializer,
        responses={200: TokensSerializer, **describe_errors(*BODY_ERRORS, *AUTHENTICATION_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        """Issue a new token pair.

        The old refresh token stays valid until it expires, so a lost response can be retried.
        """
        body = parse_body(TokenRefreshSerializer, request)
        return Response(issue_tokens(authenticate_token(RefreshToken, body["refreshToken"])))


class EntitlementView(APIView):
    @extend_schema(
        operation_id="getEntitlement",
        responses={200: EntitlementSerializer, **describe_errors(*AUTHENTICATION_ERRORS)},
    )
    def get(self, request: Request) -> Response:
        """Return the account's current entitlement."""
        return Response(EntitlementSerializer(get_account(request)).data)


class AccountView(APIView):
    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None, **describe_errors(*AUTHENTICATION_ERRORS)},
    )
    def delete(self, request: Request) -> Response:
        """Delete the account with its address and photos.

        Its store receipt can open a new, empty account afterwards.
        """
        delete_account(get_account(request))
        return Response(status=204)
