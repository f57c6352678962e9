from django.utils import timezone

from crumbnote.celery import app
from crumbnote.core.models import UsageCounter


@app.task
def delete_expired_counters() -> None:
    UsageCounter.objects.filter(expires_at__lte=timezone.now()).delete()
