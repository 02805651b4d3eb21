"""The rules that derive a subscription's state from the store's data. They write nothing."""

from datetime import datetime, timedelta
from itertools import takewhile

from deskbell.billing.models import GRACE_PERIOD, Payment, Subscription
from deskbell.billing.store import StoreSubscription

State = Subscription.State

# While a payment is expected, or the store has not answered.
SHORT_CHECK_INTERVAL = timedelta(minutes=10)
# Bounds the delay of a refund or cancellation that the store sends no notification for.
REGULAR_CHECK_INTERVAL = timedelta(hours=1)
# A subscription without a number can still be restarted in the store.
ENDED_CHECK_INTERVAL = timedelta(days=1)

COLLECTED_STATES = (Payment.State.PAID, Payment.State.REFUNDED)


def derive_state(
    store_subscription: StoreSubscription, *, was_usable: bool, now: datetime
) -> State:
    charge_states = [charge.state for charge in reversed(store_subscription.charges)]
    last_collected = next((state for state in charge_states if state in COLLECTED_STATES), None)
    later_states = set(takewhile(lambda state: state not in COLLECTED_STATES, charge_states))
    will_renew = store_subscription.will_renew

    if last_collected is None:
        return State.PENDING if Payment.State.PENDING in later_states else State.EXPIRED
    if last_collected == Payment.State.REFUNDED:
        return State.REFUNDED
    if now < store_subscription.period_ends_at:
        return State.ACTIVE if will_renew else State.CANCELLED
    if was_usable and now < store_subscription.period_ends_at + GRACE_PERIOD:
        if Payment.State.FAILED in later_states:
            return State.PAST_DUE
        if will_renew:
            # The store is still processing the renewal.
            return State.ACTIVE
    return State.UNPAID if will_renew else State.EXPIRED


def get_next_check_time(subscription: Subscription, *, has_number: bool, now: datetime) -> datetime:
    if subscription.state in (State.PENDING, State.PAST_DUE, State.UNPAID):
        return now + SHORT_CHECK_INTERVAL
    if subscription.state in Subscription.ENDED_STATES:
        return now + (REGULAR_CHECK_INTERVAL if has_number else ENDED_CHECK_INTERVAL)
    if subscription.period_ends_at is None or subscription.period_ends_at <= now:
        return now + SHORT_CHECK_INTERVAL
    return min(now + REGULAR_CHECK_INTERVAL, subscription.period_ends_at)
