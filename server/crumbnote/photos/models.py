import uuid

from django.db import models

from crumbnote.accounts.models import Account


class Photo(models.Model):
    """One file in photo storage.

    A row without an account is detached: an upload in progress, or a replaced or deleted photo.
    The row is created before its file and deleted after it, so a crash leaves no untracked file.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(
        Account, null=True, on_delete=models.SET_NULL, related_name="photos", db_index=False
    )
    client_id = models.UUIDField(help_text="The app's photo ID, unique within one account.")
    byte_count = models.PositiveIntegerField()
    upload_deadline = models.DateTimeField(
        null=True, help_text="Protects a detached row from the purge while its file is written."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "client_id"], name="unique_account_photo")
        ]

    def __str__(self) -> str:
        return self.storage_name

    @property
    def storage_name(self) -> str:
        return f"photos/{self.id.hex[:2]}/{self.id}.jpg"
