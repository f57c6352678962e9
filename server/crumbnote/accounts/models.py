import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone


class Account(AbstractBaseUser):
    """A customer. A store receipt or a restore code opens it; it has no password."""

    password = None  # type: ignore[assignment]
    last_login = None

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Not unique: a purchase may name any address. See find_address_owner.
    email = models.EmailField(blank=True, db_index=True)
    email_set_at = models.DateTimeField(default=timezone.now)
    is_pro = models.BooleanField(default=False)
    payment_id = models.TextField(blank=True, help_text="The account's most recent payment.")
    activated_at = models.DateTimeField(default=timezone.now)

    USERNAME_FIELD = "id"

    def __str__(self) -> str:
        return str(self.id)


class Purchase(models.Model):
    """A verified payment. It outlives its account, so that deletion cannot undo a revocation."""

    payment_id = models.TextField(primary_key=True)
    account = models.ForeignKey(
        Account, null=True, on_delete=models.SET_NULL, related_name="purchases"
    )
    is_revoked = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.payment_id
