"""Fixed-window rate limits that stay exact under concurrent requests, unlike DRF's throttles."""

import ipaddress
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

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


def consume_limit(limit: RateLimit, subject: str) -> str:
    """Count one use by `subject` and return the counter's key. Raises ApiError at the limit."""
    now = timezone.now()
    remaining_time = limit.window - (now - EPOCH) % limit.window
    expires_at = now + remaining_time
    # The HMAC keeps e-mail and IP addresses out of the table.
    key = salted_hmac(limit.name, f"{expires_at} {subject}", algorithm="sha256").hexdigest()

    counter = UsageCounter(key=key, expires_at=expires_at)
    UsageCounter.objects.bulk_create([counter], ignore_conflicts=True)
    below_limit = UsageCounter.objects.filter(key=key, count__lt=limit.max_count)
    if not below_limit.update(count=F("count") + 1):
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
