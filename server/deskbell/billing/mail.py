"""Tells the owner about a failed renewal and about a suspension."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from celery import shared_task
from django.core.mail import send_mail
from django.utils import dateformat, timezone

from deskbell.billing.models import Subscription
from deskbell.billing.selectors import find_number
from deskbell.core.database import hold_advisory_lock
from deskbell.core.jobs import enqueue_on_commit
from deskbell.core.phone_numbers import format_remote_party
from deskbell.phone_numbers.models import PhoneNumber

MAIL_RETRY_PERIOD = timedelta(days=1)

SUSPENSION_REASONS: dict[str, str] = {
    Subscription.State.UNPAID: "its renewal wasn’t paid",
    Subscription.State.EXPIRED: "its subscription was cancelled and has ended",
    Subscription.State.REFUNDED: "its last payment was refunded",
}


def request_mail(subscription: Subscription) -> None:
    subscription.mail_requested_at = timezone.now()
    subscription.save(update_fields=["mail_requested_at"])
    enqueue_on_commit(send_subscription_mail, str(subscription.id))


def enqueue_unsent_mails() -> None:
    cutoff = timezone.now() - MAIL_RETRY_PERIOD
    for subscription in Subscription.objects.filter(mail_requested_at__gt=cutoff):
        enqueue_on_commit(send_subscription_mail, str(subscription.id))


@shared_task
def send_subscription_mail(subscription_id: str) -> None:
    """Send the requested mail once. After an SMTP error, the sweep enqueues it again."""
    with hold_advisory_lock(UUID(subscription_id)):
        requests = Subscription.objects.filter(pk=subscription_id).exclude(mail_requested_at=None)
        subscription = requests.select_related("business").first()
        if subscription is None:
            return
        if mail := _compose_mail(subscription):
            subject, text = mail
            owner = subscription.business.get_owner()
            send_mail(subject, f"Hi {owner.display_name},\n\n{text}\n", None, [owner.email])
        requests.filter(mail_requested_at=subscription.mail_requested_at).update(
            mail_requested_at=None
        )


def _compose_mail(subscription: Subscription) -> tuple[str, str] | None:
    """Return the subject and text for the current state, or None when no action is needed."""
    number = find_number(subscription)
    name = format_remote_party(number.e164) if number else "your Deskbell subscription"
    if subscription.grace_ends_at:
        local_end = subscription.grace_ends_at.astimezone(ZoneInfo(subscription.business.time_zone))
        deadline = dateformat.format(local_end, r"F j \a\t g:i A")
        consequence = "the number will be suspended" if number else "the subscription will stop"
        return (
            f"The renewal of {name} failed",
            f"Your app store couldn’t take the payment for {name}. Everything keeps working "
            f"until {deadline}. After that, {consequence}.\n\n"
            "To update your payment method, open Deskbell and go to Settings, then Billing.",
        )
    if number and number.state == PhoneNumber.State.SUSPENDED:
        return (
            f"{name} is suspended",
            f"{number.label}, {name}, is suspended because "
            f"{SUSPENSION_REASONS[subscription.state]}. It can’t make or take calls, or send "
            "texts. Texts from your customers are still saved.\n\n"
            "The number is still yours, and works again as soon as you pay. Open Deskbell and go "
            "to Settings, then Billing.",
        )
    return None
