from deskbell.billing.models import Payment, Subscription
from deskbell.billing.store import StoreCharge


def record_charge(subscription: Subscription, charge: StoreCharge) -> bool:
    """Create or update the payment of `charge`, and return whether anything changed."""
    outcome = {"state": charge.state, "failure_reason": charge.failure_reason}
    payment, is_new = Payment.objects.get_or_create(
        provider_ref=charge.transaction_id,
        defaults={
            "business_id": subscription.business_id,
            "subscription": subscription,
            "amount": subscription.monthly_price,
            "currency": subscription.currency,
            "created_at": charge.charged_at,
            **outcome,
        },
    )
    if is_new or payment.state == charge.state:
        return is_new
    subscription.payments.filter(pk=payment.pk).update(**outcome)
    return True


def label_payments(subscription: Subscription, e164: str) -> None:
    """Store `e164` on the payments that name no number, so that it outlives a release."""
    subscription.payments.filter(e164="").update(e164=e164)
