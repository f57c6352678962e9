"""Fixed-window rate limits that stay exact under concurrent requests, unlike DRF's throttles."""

import ipaddress
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from django.db import IntegrityError
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request

from crumbnote.core.errors import ApiError, ErrorCode
from crumbnote.core.models import UsageCounter

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` uses per `window`. Windows start at the epoch, so a day is a UTC day."""

    name: str
    max_count: int
    window: timedelta
    error_code: ErrorCode = ErrorCode.RATE_LIMITED


def increment_counter(key: str, max_count: int) -> bool:
    """Return False if the counter is missing or has reached `max_count`."""
    return (
        UsageCounter.objects.filter(key=key, count__lt=max_count).update(count=F("count") + 1) > 0
    )


def create_counter(key: str, expires_at: datetime) -> bool:
    """Return False if the counter already exists."""
    try:
        UsageCounter.objects.create(key=key, count=1, expires_at=expires_at)
    except IntegrityError:
        return False
    return True


def consume_limit(limit: RateLimit, subject: str) -> str:
    """Count one use by `subject` and return the counter's key. Raises ApiError at the limit.

    Must not be called inside a transaction, whose rollback would undo the count.
    """
    now = timezone.now()
    remaining_time = limit.window - (now - EPOCH) % limit.window
    expires_at = now + remaining_time
    # The HMAC keeps e-mail and IP addresses out of the table.
    key = salted_hmac(limit.name, f"{expires_at} {subject}", algorithm="sha256").hexdigest()

    # The second increment covers a counter that a concurrent request created after the first.
    if not (
        increment_counter(key, limit.max_count)
        or create_counter(key, expires_at)
        or increment_counter(key, limit.max_count)
    ):
        retry_after_seconds = math.ceil(remaining_time.total_seconds())
        raise ApiError(limit.error_code, retry_after_seconds=retry_after_seconds)
    return key


def refund_limit(counter_key: str) -> None:
    """Undo one `consume_limit` call, in the window that it was counted in."""
    UsageCounter.objects.filter(key=counter_key).update(count=F("count") - 1)


def get_client_id(request: Request) -> str:
    """Return the client's IPv4 address, or its /64 network, which one IPv6 subscriber controls."""
    remote_address: str = request.META.get("REMOTE_ADDR", "")
    try:
        address = ipaddress.IPv6Address(remote_address)
    except ipaddress.AddressValueError:
        return remote_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))
