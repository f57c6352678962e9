from django.db import models


class UsageCounter(models.Model):
    """How often one subject used one rate limit in one time window."""

    key = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
