from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from crumbnote.accounts.models import Account
from crumbnote.accounts.services import find_address_owner
from crumbnote.core.errors import ApiError, ErrorCode
from crumbnote.core.rate_limits import RateLimit, consume_limit
from crumbnote.restore.models import CODE_LIFETIME_MINUTES, MAX_ATTEMPT_COUNT, RestoreCode
from crumbnote.restore.tasks import send_restore_code

REQUESTS_PER_CLIENT = RateLimit("restore-requests-per-client", 20, timedelta(hours=1))
REQUESTS_PER_ADDRESS_HOURLY = RateLimit("restore-requests-hourly", 5, timedelta(hours=1))
REQUESTS_PER_ADDRESS_DAILY = RateLimit("restore-requests-daily", 10, timedelta(days=1))
CONFIRMATIONS_PER_CLIENT = RateLimit("restore-confirmations-per-client", 100, timedelta(hours=1))


def request_code(*, email: str, client_id: str) -> None:
    """Replace the address's code. Only the worker checks whether the address is known."""
    consume_limit(REQUESTS_PER_CLIENT, client_id)
    consume_limit(REQUESTS_PER_ADDRESS_HOURLY, email)
    consume_limit(REQUESTS_PER_ADDRESS_DAILY, email)
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    [restore_code] = RestoreCode.objects.bulk_create(
        [RestoreCode(email=email, expires_at=expires_at)],
        update_conflicts=True,
        unique_fields=["email"],
        update_fields=["code_hash", "attempt_count", "expires_at"],
    )
    send_restore_code.delay(restore_code.pk)


def confirm_code(*, email: str, code: str, client_id: str) -> Account:
    """Consume the address's code and return the account that it opens."""
    consume_limit(CONFIRMATIONS_PER_CLIENT, client_id)
    with transaction.atomic():
        unexpired_codes = RestoreCode.objects.filter(expires_at__gt=timezone.now())
        restore_code = unexpired_codes.select_for_update().filter(email=email).first()
        if restore_code is None:
            raise ApiError(ErrorCode.CODE_EXPIRED)
        if restore_code.attempt_count >= MAX_ATTEMPT_COUNT:
            raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS)

        is_match = constant_time_compare(restore_code.hash_code(code), restore_code.code_hash)
        if is_match and (account := find_address_owner(email)):
            restore_code.delete()
            return account
        restore_code.attempt_count += 1
        restore_code.save(update_fields=["attempt_count"])
    # Raised outside the transaction, which would otherwise roll back the attempt.
    raise ApiError(ErrorCode.WRONG_CODE)
