"""The interface to an app store's receipt verification."""

from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from crumbnote.core.errors import ApiError, ErrorCode


class InvalidReceiptError(Exception):
    """The receipt is forged, refunded or for another product."""


class StoreUnavailableError(Exception):
    """The store gave no verdict; the same receipt may succeed later."""


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> str:
        """Return the payment ID, which must be the same for every receipt of one payment.

        Raises InvalidReceiptError or StoreUnavailableError.
        """


def get_verified_payment_id(receipt: str) -> str:
    if not settings.RECEIPT_VERIFIER:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE, "RECEIPT_VERIFIER is not configured.")
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)()
    try:
        return verifier.verify_receipt(receipt)
    except InvalidReceiptError as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT) from error
    except StoreUnavailableError as error:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE, "The store is unavailable.") from error
