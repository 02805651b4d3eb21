from uuid import UUID

from celery import shared_task

from deskbell.businesses.models import Business
from deskbell.businesses.purge import purge_business


@shared_task
def purge_deleted_business(business_id: UUID) -> None:
    purge_business(business_id)


@shared_task
def sweep_deleted_businesses() -> None:
    """Continue each purge that reached its batch limit, waited for a call or lost its worker."""
    deleted_businesses = Business.objects.filter(deleted_at__isnull=False)
    for business_id in deleted_businesses.values_list("pk", flat=True):
        purge_deleted_business.delay(business_id)
