from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from deskbell.realtime.models import PendingPublication
from deskbell.realtime.publishing import publish_event

PUBLICATION_TIMEOUT = timedelta(seconds=5)


@shared_task
def sweep_publications() -> None:
    """Have the rooms refetch whose event was lost with its process or its Redis connection."""
    created_before = timezone.now() - PUBLICATION_TIMEOUT
    with transaction.atomic():
        overdue_rows = PendingPublication.objects.filter(created_at__lte=created_before)
        rows = list(overdue_rows.select_for_update(skip_locked=True))
        publish_event("resync", {}, rooms={room for row in rows for room in row.rooms})
        PendingPublication.objects.filter(pk__in=[row.pk for row in rows]).delete()
