from django.db import models
from django.utils.crypto import salted_hmac

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


class RestoreCode(models.Model):
    """The latest restore request for an address.

    Unknown addresses get a row too, so that every response is the same for them. Their
    `code_hash` stays empty and matches no code.
    """

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Restore code {self.pk}"

    def hash_code(self, code: str) -> str:
        # Keyed with SECRET_KEY: an unkeyed hash of six digits is reversed by enumeration.
        return salted_hmac("restore-code", f"{self.email} {code}", algorithm="sha256").hexdigest()
