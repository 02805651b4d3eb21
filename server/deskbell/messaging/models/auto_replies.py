from django.db import models
from django.db.models import Q

from deskbell.core.models import BaseModel
from deskbell.phone_numbers.models import PhoneNumber


class AutoReply(BaseModel):
    """A number's text for one occasion. A number without the row has that reply turned off."""

    class Kind(models.TextChoices):
        MISSED_CALL = "missed_call"
        AWAY = "away"

    number = models.ForeignKey(
        PhoneNumber, models.CASCADE, related_name="auto_replies", db_index=False
    )
    kind = models.CharField(max_length=16, choices=Kind)
    is_enabled = models.BooleanField(default=False)
    body = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["number", "kind"], name="autoreply_key"),
            models.CheckConstraint(
                condition=Q(is_enabled=False) | ~Q(body=""), name="autoreply_has_body"
            ),
        ]
