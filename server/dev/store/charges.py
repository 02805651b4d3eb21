from calendar import monthrange
from datetime import datetime
from uuid import uuid4

from django.utils import timezone

from deskbell.billing.models import Payment
from dev.models import FakeStoreSubscription


def add_months(instant: datetime, month_count: int) -> datetime:
    """Shift `instant` by calendar months. A day that the month lacks becomes its last day."""
    year, month_index = divmod(instant.year * 12 + instant.month - 1 + month_count, 12)
    day = min(instant.day, monthrange(year, month_index + 1)[1])
    return instant.replace(year=year, month=month_index + 1, day=day)


def create_charge(
    subscription: FakeStoreSubscription, state: Payment.State, charged_at: datetime
) -> None:
    subscription.charges.create(transaction_id=uuid4().hex, state=state, charged_at=charged_at)


def get_last_charge_state(subscription: FakeStoreSubscription) -> str:
    return subscription.charges.latest("id").state


def apply_due_renewals(subscription: FakeStoreSubscription) -> None:
    """Charge for each period that has begun, as the store would have. Requires the row's lock."""
    if not subscription.will_renew or get_last_charge_state(subscription) != Payment.State.PAID:
        return
    while subscription.period_ends_at <= timezone.now():
        create_charge(subscription, Payment.State.PAID, subscription.period_ends_at)
        subscription.period_ends_at = add_months(subscription.period_ends_at, 1)
        subscription.save()
