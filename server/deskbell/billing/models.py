from datetime import datetime, timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from deskbell.businesses.models import Business
from deskbell.core.models import BaseModel

GRACE_PERIOD = timedelta(days=7)


class Subscription(BaseModel):
    """A slot bought in a store. It holds one number, and is free while no number references it.

    Two store accounts can both pay for the same `slot`. Each store subscription gets its own row.
    """

    class State(models.TextChoices):
        PENDING = "pending", "The first payment has not settled"
        ACTIVE = "active", "Renews at the end of the period"
        CANCELLED = "cancelled", "Runs to the end of the period"
        PAST_DUE = "past_due", "The renewal failed, and the grace period is running"
        UNPAID = "unpaid", "The grace period ended without a payment"
        EXPIRED = "expired", "The period ended after a cancellation"
        REFUNDED = "refunded", "The latest payment was refunded"

    USABLE_STATES = (State.ACTIVE, State.CANCELLED, State.PAST_DUE)
    ENDED_STATES = (State.EXPIRED, State.REFUNDED)

    business = models.ForeignKey(Business, models.CASCADE, related_name="subscriptions")
    slot = models.PositiveIntegerField()
    monthly_price = models.PositiveIntegerField()
    currency = models.CharField(max_length=3)
    state = models.CharField(max_length=16, choices=State, default=State.ACTIVE)
    original_transaction_id = models.CharField(max_length=255, blank=True)
    period_ends_at = models.DateTimeField(null=True, help_text="Null until the store reports it.")
    checked_at = models.DateTimeField(null=True)
    next_check_at = models.DateTimeField(default=timezone.now, db_index=True)
    mail_requested_at = models.DateTimeField(
        null=True, db_index=True, help_text="Set until the owner is mailed about `state`."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["original_transaction_id"],
                condition=~Q(original_transaction_id=""),
                name="subscription_original_transaction_key",
            )
        ]

    @property
    def is_usable(self) -> bool:
        """Whether a number in this slot may be active."""
        return self.state in self.USABLE_STATES

    @property
    def grace_ends_at(self) -> datetime | None:
        if self.state != self.State.PAST_DUE or self.period_ends_at is None:
            return None
        return self.period_ends_at + GRACE_PERIOD


class Payment(BaseModel):
    """One store transaction. `amount` is in minor units. A failed one may have no subscription.

    It outlives its business, so that its receipt cannot pay for a slot of another.
    """

    class State(models.TextChoices):
        PENDING = "pending"
        PAID = "paid"
        FAILED = "failed"
        REFUNDED = "refunded"

    business = models.ForeignKey(Business, models.SET_NULL, null=True, related_name="payments")
    subscription = models.ForeignKey(
        Subscription, models.SET_NULL, null=True, related_name="payments"
    )
    amount = models.PositiveIntegerField()
    currency = models.CharField(max_length=3)
    state = models.CharField(max_length=16, choices=State)
    failure_reason = models.TextField(blank=True)
    provider_ref = models.CharField(max_length=255)
    e164 = models.CharField(
        max_length=16, blank=True, help_text="The number paid for. Empty while the slot was free."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider_ref"], name="payment_provider_ref_key")
        ]
