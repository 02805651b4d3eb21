from hashlib import sha256

from django.db import transaction
from django.utils import timezone

from deskbell.billing.models import Payment
from deskbell.billing.store import (
    BillingService,
    StoreCharge,
    StoreSubscription,
    StoreTransaction,
    StoreUnavailableError,
)
from dev.models import FakeStoreSubscription
from dev.store.charges import add_months, apply_due_renewals

DECLINE_REASON = "You weren’t charged. Check your payment method and try again."


class FakeBillingService(BillingService):
    """Approves every `<sku>:<uuid>:<outcome>` receipt, unless it ends in "decline" or "pending".

    A subscription renews every month until an action in `dev.store.actions` changes that.
    """

    def verify_receipt(self, *, receipt: str) -> StoreTransaction:
        transaction_id = sha256(receipt.encode()).hexdigest()
        if receipt.endswith("decline"):
            state: str = Payment.State.FAILED
        else:
            subscription = _get_or_start_subscription(transaction_id, receipt.endswith("pending"))
            state = subscription.charges.earliest("id").state
        return StoreTransaction(
            transaction_id=transaction_id,
            sku=receipt.partition(":")[0],
            decline_reason=DECLINE_REASON if state == Payment.State.FAILED else None,
            is_pending=state == Payment.State.PENDING,
        )

    @transaction.atomic
    def get_subscription(self, *, original_transaction_id: str) -> StoreSubscription:
        subscriptions = FakeStoreSubscription.objects.select_for_update()
        subscription = subscriptions.filter(pk=original_transaction_id).first()
        if subscription is None:
            raise StoreUnavailableError(f"Unknown {original_transaction_id=}")
        apply_due_renewals(subscription)
        return StoreSubscription(
            period_ends_at=subscription.period_ends_at,
            will_renew=subscription.will_renew,
            charges=[
                StoreCharge(
                    transaction_id=charge.transaction_id,
                    state=Payment.State(charge.state),
                    charged_at=charge.charged_at,
                    failure_reason=DECLINE_REASON if charge.state == Payment.State.FAILED else "",
                )
                for charge in subscription.charges.all()
            ],
        )


@transaction.atomic
def _get_or_start_subscription(transaction_id: str, is_pending: bool) -> FakeStoreSubscription:
    now = timezone.now()
    subscription, is_new = FakeStoreSubscription.objects.get_or_create(
        pk=transaction_id, defaults={"period_ends_at": now if is_pending else add_months(now, 1)}
    )
    if is_new:
        state = Payment.State.PENDING if is_pending else Payment.State.PAID
        subscription.charges.create(transaction_id=transaction_id, state=state, charged_at=now)
    return subscription
