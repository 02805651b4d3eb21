"""What can happen to a subscription in the store. Skipping time moves only that one's dates."""

from enum import StrEnum

from django.db import transaction
from django.utils import timezone

from deskbell.billing.models import GRACE_PERIOD, Payment
from deskbell.core.errors import ConflictError
from dev.models import FakeStoreSubscription
from dev.store.charges import add_months, apply_due_renewals, create_charge, get_last_charge_state


class StoreAction(StrEnum):
    RENEW = "renew"
    FAIL_RENEWAL = "fail_renewal"
    SKIP_GRACE_PERIOD = "skip_grace_period"
    PAY = "pay"
    CANCEL = "cancel"
    UNDO_CANCELLATION = "undo_cancellation"
    SKIP_PERIOD = "skip_period"
    REFUND = "refund"
    APPROVE_PAYMENT = "approve_payment"
    DECLINE_PAYMENT = "decline_payment"


def list_actions(subscription: FakeStoreSubscription) -> list[StoreAction]:
    last_state = get_last_charge_state(subscription)
    now = timezone.now()
    if last_state == Payment.State.PENDING:
        return [StoreAction.APPROVE_PAYMENT, StoreAction.DECLINE_PAYMENT]
    if not subscription.will_renew:
        if now < subscription.period_ends_at:
            return [StoreAction.UNDO_CANCELLATION, StoreAction.SKIP_PERIOD, StoreAction.REFUND]
        return [StoreAction.PAY]
    if last_state == Payment.State.PAID:
        return [StoreAction.RENEW, StoreAction.FAIL_RENEWAL, StoreAction.CANCEL, StoreAction.REFUND]
    if now < subscription.period_ends_at + GRACE_PERIOD:
        return [StoreAction.PAY, StoreAction.SKIP_GRACE_PERIOD, StoreAction.CANCEL]
    return [StoreAction.PAY, StoreAction.CANCEL]


@transaction.atomic
def apply_action(original_transaction_id: str, action: StoreAction) -> None:
    """Change the store's data only. Deskbell learns of the change at its next check."""
    subscription = FakeStoreSubscription.objects.select_for_update().get(pk=original_transaction_id)
    apply_due_renewals(subscription)
    if action not in list_actions(subscription):
        raise ConflictError("This subscription has changed. Try again.", code="action_unavailable")
    now = timezone.now()
    match action:
        case StoreAction.RENEW | StoreAction.PAY:
            create_charge(subscription, Payment.State.PAID, now)
            subscription.period_ends_at = add_months(max(now, subscription.period_ends_at), 1)
            subscription.will_renew = True
        case StoreAction.FAIL_RENEWAL:
            create_charge(subscription, Payment.State.FAILED, now)
            subscription.period_ends_at = now
        case StoreAction.SKIP_GRACE_PERIOD:
            subscription.period_ends_at = now - GRACE_PERIOD
        case StoreAction.CANCEL | StoreAction.UNDO_CANCELLATION:
            subscription.will_renew = action == StoreAction.UNDO_CANCELLATION
        case StoreAction.SKIP_PERIOD:
            subscription.period_ends_at = now
        case StoreAction.APPROVE_PAYMENT:
            _set_last_charge_state(subscription, Payment.State.PAID)
            subscription.period_ends_at = add_months(now, 1)
        case StoreAction.REFUND | StoreAction.DECLINE_PAYMENT:
            state = Payment.State.REFUNDED if action == StoreAction.REFUND else Payment.State.FAILED
            _set_last_charge_state(subscription, state)
            subscription.period_ends_at, subscription.will_renew = now, False
    subscription.save()


def _set_last_charge_state(subscription: FakeStoreSubscription, state: Payment.State) -> None:
    charge = subscription.charges.latest("id")
    charge.state = state
    charge.save()
