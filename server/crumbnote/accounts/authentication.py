from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from crumbnote.accounts.models import Account
from crumbnote.core.errors import ApiError, ErrorCode


def issue_tokens(account: Account) -> dict[str, str]:
    refresh_token = RefreshToken.for_user(account)
    return {"accessToken": str(refresh_token.access_token), "refreshToken": str(refresh_token)}


def load_token_account(token: Token) -> Account:
    try:
        return Account.objects.get(id=token["user_id"])
    except Account.DoesNotExist as error:
        raise ApiError(ErrorCode.ACCOUNT_DELETED) from error


def authenticate_token(token_class: type[Token], encoded_token: str) -> Account:
    try:
        # simplejwt annotates the encoded string as a Token.
        token = token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED) from error
    return load_token_account(token)


class AccountAuthentication(JWTAuthentication):
    """Bearer authentication that tells a deleted account from an expired token."""

    def get_user(self, validated_token: Token) -> Account:  # type: ignore[override]
        return load_token_account(validated_token)


class AccountAuthenticationScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "crumbnote.accounts.authentication.AccountAuthentication"
    name = "accessToken"


def get_account(request: Request) -> Account:
    """Return the account of a request that passed the IsAuthenticated permission."""
    return cast(Account, request.user)


def get_pro_account(request: Request) -> Account:
    account = get_account(request)
    if not account.is_pro:
        raise ApiError(ErrorCode.PRO_REQUIRED)
    return account
