from uuid import UUID

from celery import shared_task
from django.utils import timezone

from deskbell.availability.services import apply_due_boundaries
from deskbell.businesses.models import Member


@shared_task
def evaluate_schedules() -> None:
    """Enqueue one task per business with a due boundary. The next run replaces a lost task."""
    due_members = Member.objects.filter(next_boundary_at__lte=timezone.now())
    for business_id in due_members.values_list("business_id", flat=True).distinct():
        evaluate_business_schedules.delay(business_id)


@shared_task
def evaluate_business_schedules(business_id: UUID) -> None:
    apply_due_boundaries(business_id=business_id)
