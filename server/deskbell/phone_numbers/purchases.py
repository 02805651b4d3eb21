from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from deskbell.billing.errors import PaymentRequiredError
from deskbell.billing.models import Subscription
from deskbell.billing.payments import label_payments
from deskbell.billing.slots import find_free_subscription
from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Member
from deskbell.core.errors import ConflictError
from deskbell.phone_numbers.creation import create_number
from deskbell.phone_numbers.models import NumberOrder, PhoneNumber
from deskbell.phone_numbers.selectors import (
    list_business_numbers,
    list_held_numbers,
    list_open_ports,
)
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.telephony.api_errors import GatewayTimeoutError, use_provider_in_request

# Far longer than a provider call, so that no order expires while its request is running.
ORDER_LIFETIME = timedelta(minutes=2)


def buy_number(*, owner: Member, e164: str) -> PhoneNumber:
    """Put `e164` into a free paid slot, or return it if the business already holds it.

    The slot is taken only in the last transaction, so any failure before it leaves the slot free.
    """
    with transaction.atomic():
        lock_business(owner.business_id)
        if number := _find_own_number(owner.business_id, e164):
            return number
        _reserve_number(owner.business_id, e164)
        # Checked second, so that nobody is asked to pay for a number that is already taken.
        _get_free_subscription(owner.business_id)

    with use_provider_in_request() as provider:
        provider.buy_number(e164=e164)

    with transaction.atomic():
        lock_business(owner.business_id)
        return _find_own_number(owner.business_id, e164) or _complete_order(owner, e164)


def _find_own_number(business_id: UUID, e164: str) -> PhoneNumber | None:
    return list_business_numbers(business_id).filter(e164=e164).first()


def _get_free_subscription(business_id: UUID) -> Subscription:
    subscription = find_free_subscription(business_id)
    if subscription is None:
        raise PaymentRequiredError
    return subscription


def _reserve_number(business_id: UUID, e164: str) -> None:
    expiry = {"expires_at": timezone.now() + ORDER_LIFETIME}
    order, _ = NumberOrder.objects.update_or_create(
        e164=e164, defaults=expiry, create_defaults={"business_id": business_id, **expiry}
    )
    # Checked with the order locked, so a competing purchase is visible as an order or a number.
    if (
        order.business_id != business_id
        or list_held_numbers().filter(e164=e164).exists()
        or list_open_ports().filter(e164=e164).exists()
    ):
        raise ConflictError("Someone else just took this number.", code="number_taken")


def _complete_order(owner: Member, e164: str) -> PhoneNumber:
    deleted_count, _ = NumberOrder.objects.filter(business_id=owner.business_id, e164=e164).delete()
    if not deleted_count:
        # The order expired, and the sweep is releasing the number.
        raise GatewayTimeoutError
    subscription = _get_free_subscription(owner.business_id)
    label_payments(subscription, e164)
    publish_resource_change(owner.business_id, Resource.BILLING)
    return create_number(
        owner=owner, e164=e164, state=PhoneNumber.State.ACTIVE, subscription=subscription
    )
