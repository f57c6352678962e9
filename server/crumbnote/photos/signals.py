from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from crumbnote.accounts.models import Account
from crumbnote.photos.tasks import queue_purge


@receiver(post_delete, sender=Account)
def purge_account_photos(**kwargs: Any) -> None:
    queue_purge()
