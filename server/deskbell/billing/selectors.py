from uuid import UUID

from django.db.models import QuerySet

from deskbell.billing.models import Payment, Subscription
from deskbell.phone_numbers.models import PhoneNumber


def list_current_subscriptions(business_id: UUID) -> QuerySet[Subscription]:
    """Return the subscriptions that hold a number or that the store may still charge for."""
    return (
        Subscription.objects.filter(business_id=business_id)
        .exclude(number=None, state__in=Subscription.ENDED_STATES)
        .select_related("number")
        .order_by("slot", "created_at")
    )


def list_payments(business_id: UUID) -> QuerySet[Payment]:
    return Payment.objects.filter(business_id=business_id)


def find_number(subscription: Subscription) -> PhoneNumber | None:
    return PhoneNumber.objects.filter(subscription=subscription).first()
