from datetime import timedelta

from django.utils import timezone

from deskbell.billing.models import Subscription
from deskbell.billing.sync import sync_subscription
from deskbell.businesses.models import Business
from dev.models import FakeStoreSubscription
from dev.store.charges import add_months

AGE_MONTHS_BY_SLOT = {1: 5, 2: 2}


def create_billing_history(business: Business) -> None:
    """Backdate each purchase, so that the fake store reports the renewals since then."""
    for subscription in Subscription.objects.filter(business=business):
        age_months = AGE_MONTHS_BY_SLOT[subscription.slot]
        started_at = add_months(timezone.now(), -age_months) - timedelta(days=subscription.slot * 6)
        store_subscription = FakeStoreSubscription.objects.get(
            pk=subscription.original_transaction_id
        )
        store_subscription.period_ends_at = add_months(started_at, 1)
        store_subscription.save()
        store_subscription.charges.update(charged_at=started_at)
        subscription.payments.update(created_at=started_at)
        sync_subscription(subscription)
