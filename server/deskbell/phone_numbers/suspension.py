"""Derives each number's active or suspended state from its subscription."""

from uuid import UUID

from deskbell.billing.models import Subscription
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import list_business_numbers
from deskbell.realtime.publishing import Resource, publish_resource_change

State = PhoneNumber.State


def update_number_states(business_id: UUID) -> None:
    """Suspend and restore the numbers of `business_id`. The caller holds the business lock."""
    for number in list_business_numbers(business_id).select_related("subscription"):
        if number.subscription is None:
            continue
        subscription = _find_replacement(number.subscription) or number.subscription
        state = number.state
        if state in (State.ACTIVE, State.SUSPENDED):
            state = State.ACTIVE if subscription.is_usable else State.SUSPENDED
        if (subscription, state) != (number.subscription, number.state):
            number.subscription, number.state = subscription, state
            number.save(update_fields=["subscription", "state"])
            publish_resource_change(business_id, Resource.NUMBERS, Resource.BILLING)


def _find_replacement(subscription: Subscription) -> Subscription | None:
    """Return the subscription with which the owner paid for a lapsed slot again."""
    if subscription.is_usable:
        return None
    return Subscription.objects.filter(
        business_id=subscription.business_id,
        slot=subscription.slot,
        state__in=Subscription.USABLE_STATES,
        number=None,
    ).first()
