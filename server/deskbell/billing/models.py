from django.db import models

from deskbell.businesses.models import Business
from deskbell.core.models import BaseModel


class Subscription(BaseModel):
    """A paid slot. It holds one number, and is free while no number references it.

    Two store accounts can both pay for the same `slot`. Each payment then gets its own row.
    """

    business = models.ForeignKey(Business, models.CASCADE, related_name="subscriptions")
    slot = models.PositiveIntegerField()
    monthly_price = models.PositiveIntegerField()
    currency = models.CharField(max_length=3)


class Payment(BaseModel):
    """One store transaction. `amount` is in minor units. A failed one may have no subscription."""

    class State(models.TextChoices):
        PENDING = "pending"
        PAID = "paid"
        FAILED = "failed"
        REFUNDED = "refunded"

    business = models.ForeignKey(Business, models.CASCADE, related_name="payments")
    subscription = models.ForeignKey(
        Subscription, models.CASCADE, null=True, related_name="payments"
    )
    amount = models.PositiveIntegerField()
    currency = models.CharField(max_length=3)
    state = models.CharField(max_length=16, choices=State)
    failure_reason = models.TextField(blank=True)
    provider_ref = models.CharField(max_length=255)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider_ref"], name="payment_provider_ref_key")
        ]
