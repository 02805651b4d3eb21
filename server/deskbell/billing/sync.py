"""Copies a subscription's state from the store, and applies it to its number."""

from datetime import datetime

from django.core.exceptions import ObjectDoesNotExist
from django.db import transaction
from django.utils import timezone

from deskbell.billing.lifecycle import derive_state, get_next_check_time
from deskbell.billing.mail import request_mail
from deskbell.billing.models import Subscription
from deskbell.billing.payments import label_payments, record_charge
from deskbell.billing.selectors import find_number
from deskbell.billing.store import StoreSubscription, get_billing_service
from deskbell.businesses.locks import lock_business
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.suspension import update_number_states
from deskbell.realtime.publishing import Resource, publish_resource_change


def sync_subscription(subscription: Subscription) -> None:
    """Update `subscription` in place. Raises StoreUnavailableError, and then changes nothing."""
    requested_at = timezone.now()
    store_subscription = get_billing_service().get_subscription(
        original_transaction_id=subscription.original_transaction_id
    )
    with transaction.atomic():
        try:
            lock_business(subscription.business_id)
            subscription.refresh_from_db()
        except ObjectDoesNotExist:
            # The owner deleted the account during the store request.
            return
        # A slow response must not overwrite the response to a later request.
        if subscription.checked_at is None or subscription.checked_at <= requested_at:
            _apply_store_data(subscription, store_subscription, requested_at)


def _apply_store_data(
    subscription: Subscription, store_subscription: StoreSubscription, now: datetime
) -> None:
    was_usable = subscription.is_usable
    state = derive_state(store_subscription, was_usable=was_usable, now=now)
    is_state_changed = state != subscription.state
    is_period_changed = store_subscription.period_ends_at != subscription.period_ends_at
    payment_changes = [record_charge(subscription, charge) for charge in store_subscription.charges]
    number = find_number(subscription)
    if number:
        label_payments(subscription, number.e164)

    subscription.state = state
    subscription.period_ends_at = store_subscription.period_ends_at
    subscription.checked_at = now
    subscription.next_check_at = get_next_check_time(subscription, has_number=bool(number), now=now)
    # The mail task clears `mail_requested_at` without the business's lock.
    subscription.save(update_fields=["state", "period_ends_at", "checked_at", "next_check_at"])

    if is_state_changed:
        update_number_states(subscription.business_id)
        if number and number.state == PhoneNumber.State.PORTING:
            publish_resource_change(subscription.business_id, Resource.PORTS)
        if state == Subscription.State.PAST_DUE or (was_usable and not subscription.is_usable):
            request_mail(subscription)
    if is_state_changed or is_period_changed or any(payment_changes):
        publish_resource_change(subscription.business_id, Resource.BILLING)
