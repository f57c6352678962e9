from typing import Any

from rest_framework import serializers

from crumbnote.accounts.authentication import issue_tokens
from crumbnote.accounts.models import Account
from crumbnote.accounts.services import get_restore_address, normalize_email
from crumbnote.core.serializers import PlainSerializer


class NormalizedEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class PurchaseSerializer(PlainSerializer):
    receipt = serializers.CharField(max_length=200_000)
    email = NormalizedEmailField(
        required=False,
        allow_blank=True,
        help_text="The address for restoring. Ignored when the account already has one.",
    )


class TokenRefreshSerializer(PlainSerializer):
    refreshToken = serializers.CharField(max_length=2000)


class EntitlementSerializer(PlainSerializer):
    isPro = serializers.BooleanField(source="is_pro")
    email = serializers.SerializerMethodField(
        help_text="Empty when no purchase named an address, or when it restores another account."
    )
    customerId = serializers.UUIDField(source="id")
    paymentId = serializers.CharField(
        source="payment_id", help_text="Empty when an operator granted Pro without a payment."
    )
    activatedAt = serializers.DateTimeField(source="activated_at")

    def get_email(self, account: Account) -> str:
        return get_restore_address(account)


class TokensSerializer(PlainSerializer):
    accessToken = serializers.CharField(help_text="Valid for 15 minutes.")
    refreshToken = serializers.CharField(help_text="Valid for 365 days.")


class SessionSerializer(PlainSerializer):
    entitlement = EntitlementSerializer()
    tokens = TokensSerializer()


def build_session(account: Account) -> dict[str, Any]:
    return SessionSerializer({"entitlement": account, "tokens": issue_tokens(account)}).data
