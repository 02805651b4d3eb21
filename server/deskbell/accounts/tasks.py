from uuid import UUID

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from deskbell.accounts.models import DeviceToken
from deskbell.accounts.sign_in import list_outdated_codes
from deskbell.accounts.tokens import TOKEN_LIFETIME
from deskbell.businesses.models import Business
from deskbell.businesses.purge import purge_business
from deskbell.core.pruning import delete_in_batches


@shared_task
def purge_deleted_business(business_id: UUID) -> None:
    purge_business(business_id)


@shared_task
def sweep_deleted_businesses() -> None:
    """Continue each purge that reached its batch limit, waited for a call or lost its worker."""
    deleted_businesses = Business.objects.filter(deleted_at__isnull=False)
    for business_id in deleted_businesses.values_list("pk", flat=True):
        purge_deleted_business.delay(business_id)


@shared_task
def prune_credentials() -> None:
    """Delete outdated codes and expired tokens. A removed member's token still names the cause."""
    now = timezone.now()
    delete_in_batches(list_outdated_codes())
    delete_in_batches(
        DeviceToken.objects.filter(
            Q(is_member_removed=False) | Q(expires_at__lte=now - TOKEN_LIFETIME),
            expires_at__lte=now,
        )
    )
