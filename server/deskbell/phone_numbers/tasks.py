import logging

from celery import shared_task
from django.utils import timezone

from deskbell.phone_numbers.models import NumberOrder
from deskbell.phone_numbers.purchases import ORDER_LIFETIME
from deskbell.telephony.provider import (
    ProviderError,
    get_telephony_provider,
)

logger = logging.getLogger(__name__)


@shared_task
def release_expired_orders() -> None:
    """Give back the numbers that a timeout or a crash may have left at the provider."""
    expired_orders = NumberOrder.objects.filter(expires_at__lte=timezone.now())
    for order in expired_orders:
        # The update excludes a concurrent purchase or sweep, and schedules the next attempt.
        if not expired_orders.filter(pk=order.pk).update(
            business=None, expires_at=timezone.now() + ORDER_LIFETIME
        ):
            continue
        try:
            get_telephony_provider().release_number(e164=order.e164)
        except ProviderError as error:
            logger.warning("Could not release order_id=%s: %r", order.id, error)
        else:
            order.delete()
