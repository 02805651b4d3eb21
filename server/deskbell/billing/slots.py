"""A store sells one subscription per SKU, so each number occupies a numbered slot SKU."""

import re
from dataclasses import dataclass
from uuid import UUID

from django.conf import settings

from deskbell.billing.models import Subscription
from deskbell.core.errors import ConflictError

SKU_PREFIX = "number_slot_"


@dataclass(frozen=True)
class Offer:
    """The slot that the next number will occupy."""

    sku: str
    is_paid: bool
    is_pending: bool
    monthly_price: int
    currency: str


def format_sku(slot: int) -> str:
    return f"{SKU_PREFIX}{slot}"


def parse_sku(sku: str) -> int | None:
    """Return the slot of `sku`, or None when `sku` is another product."""
    match = re.fullmatch(rf"{SKU_PREFIX}([1-9][0-9]{{0,5}})", sku)
    return int(match[1]) if match else None


def find_free_subscription(business_id: UUID) -> Subscription | None:
    """Return the lowest slot that is paid for and holds no number."""
    subscriptions = Subscription.objects.filter(
        business_id=business_id, number=None, state__in=Subscription.USABLE_STATES
    )
    return subscriptions.order_by("slot").first()


def get_offer(business_id: UUID) -> Offer:
    """Return a free paid slot, or else one whose payment is pending, or else the lowest unpaid one.

    Raises ConflictError at the limit.
    """
    subscriptions = Subscription.objects.filter(business_id=business_id)
    pending_subscriptions = subscriptions.filter(state=Subscription.State.PENDING)
    if subscription := find_free_subscription(business_id) or pending_subscriptions.first():
        return Offer(
            sku=format_sku(subscription.slot),
            is_paid=subscription.is_usable,
            is_pending=not subscription.is_usable,
            monthly_price=subscription.monthly_price,
            currency=subscription.currency,
        )
    slot_count = settings.NUMBER_SLOT_COUNT
    # Includes the slots of suspended numbers, because paying for one restores its number.
    occupied_slots = subscriptions.exclude(number=None).values_list("slot", flat=True)
    unpaid_slots = set(range(1, slot_count + 1)).difference(occupied_slots)
    if not unpaid_slots:
        raise ConflictError(
            f"You’ve reached the limit of {slot_count} numbers for one business.", code="slot_limit"
        )
    return Offer(
        sku=format_sku(min(unpaid_slots)),
        is_paid=False,
        is_pending=False,
        monthly_price=settings.NUMBER_MONTHLY_PRICE,
        currency=settings.NUMBER_CURRENCY,
    )
