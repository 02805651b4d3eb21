from django.db import models
from django.db.models import Q
from django.utils import timezone

from deskbell.telephony.events import EVENT_ADAPTER, Event


class ProviderEvent(models.Model):
    """A received event. It is pending until `applied_at` is set, together with its effects."""

    event_id = models.CharField(max_length=255, primary_key=True)
    leg_id = models.UUIDField(null=True)
    payload = models.JSONField()
    received_at = models.DateTimeField(default=timezone.now)
    applied_at = models.DateTimeField(null=True)
    failure_count = models.PositiveIntegerField(db_default=0)
    retry_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["leg_id"], condition=Q(applied_at=None), name="providerevent_pending"
            ),
            models.Index(
                fields=["applied_at"],
                condition=Q(applied_at__isnull=False),
                name="providerevent_applied",
            ),
        ]

    def parse_event(self) -> Event:
        return EVENT_ADAPTER.validate_python(self.payload)
