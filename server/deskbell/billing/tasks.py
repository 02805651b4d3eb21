import logging

from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from deskbell.billing.lifecycle import SHORT_CHECK_INTERVAL
from deskbell.billing.mail import enqueue_unsent_mails
from deskbell.billing.models import Subscription
from deskbell.billing.store import StoreUnavailableError
from deskbell.billing.sync import sync_subscription
from deskbell.core.jobs import enqueue_on_commit

logger = logging.getLogger(__name__)


def request_checks(subscriptions: QuerySet[Subscription]) -> None:
    """Check `subscriptions` with the store now. Requests that precede one sweep are merged."""
    subscriptions.update(next_check_at=timezone.now())
    enqueue_on_commit(sweep_subscriptions)


def handle_store_notification(*, original_transaction_id: str) -> None:
    """For a store's adapter to call when the store reports a change to a subscription."""
    request_checks(Subscription.objects.filter(original_transaction_id=original_transaction_id))


@shared_task
def sweep_subscriptions() -> None:
    """Enqueue the store checks that are due, and the mails that were not sent."""
    now = timezone.now()
    with transaction.atomic():
        due = Subscription.objects.filter(next_check_at__lte=now).exclude(
            original_transaction_id=""
        )
        due_ids = list(due.select_for_update(skip_locked=True).values_list("id", flat=True))
        # A successful check replaces this time, so it is the retry of a lost or failed one.
        due.filter(pk__in=due_ids).update(next_check_at=now + SHORT_CHECK_INTERVAL)
        for subscription_id in due_ids:
            enqueue_on_commit(check_subscription, str(subscription_id))
    enqueue_unsent_mails()


@shared_task
def check_subscription(subscription_id: str) -> None:
    subscription = Subscription.objects.filter(pk=subscription_id).first()
    if subscription is None:
        return
    try:
        sync_subscription(subscription)
    except StoreUnavailableError as error:
        logger.warning("Could not check subscription_id=%s: %r", subscription_id, error)
