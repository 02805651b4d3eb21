import logging
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from deskbell.calls.models import RoutingState
from deskbell.messaging.cancellation import cancel_pending_texts
from deskbell.phone_numbers.models import NumberOrder, PhoneNumber
from deskbell.phone_numbers.purchases import ORDER_LIFETIME
from deskbell.phone_numbers.selectors import list_held_numbers
from deskbell.telephony.provider import ProviderError, get_telephony_provider

logger = logging.getLogger(__name__)


@shared_task
def release_expired_orders() -> None:
    """Give back the numbers that a release, a timeout or a crash left at the provider."""
    for order_id in _list_expired_orders().values_list("pk", flat=True):
        release_expired_order(order_id)


@shared_task
def release_expired_order(order_id: UUID) -> None:
    expired_order = _list_expired_orders().filter(pk=order_id)
    order = expired_order.first()
    # The update excludes a concurrent purchase or sweep, and schedules the next attempt.
    if order is None or not expired_order.update(
        business=None, expires_at=timezone.now() + ORDER_LIFETIME
    ):
        return

    released_numbers = PhoneNumber.objects.filter(e164=order.e164, state=PhoneNumber.State.RELEASED)
    for number in released_numbers:
        cancel_pending_texts(number)
    # Calls in progress finish first, since a provider may drop the legs of a released number.
    if RoutingState.objects.filter(call__number__in=released_numbers).exists():
        return
    try:
        if not list_held_numbers().filter(e164=order.e164).exists():
            get_telephony_provider().release_number(e164=order.e164)
    except ProviderError as error:
        logger.warning("Could not release order_id=%s: %r", order.id, error)
    else:
        order.delete()


def _list_expired_orders() -> QuerySet[NumberOrder]:
    return NumberOrder.objects.filter(expires_at__lte=timezone.now())
