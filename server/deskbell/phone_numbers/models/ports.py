import uuid

from django.db import models
from django.db.models import Q

from deskbell.businesses.models import NAME_MAX_LENGTH, Business
from deskbell.core.models import BaseModel
from deskbell.phone_numbers.models.numbers import PhoneNumber


class PortRequest(BaseModel):
    """`submitted_at` is null until the provider responds, and until then the row is not listed.

    A listed port has a `number`. That of a rejected port is released, and keeps its settings.
    """

    class State(models.TextChoices):
        SUBMITTED = "submitted"
        IN_REVIEW = "in_review"
        APPROVED = "approved"
        COMPLETED = "completed"
        REJECTED = "rejected"

    OPEN_STATES = (State.SUBMITTED, State.IN_REVIEW, State.APPROVED)

    business = models.ForeignKey(Business, models.CASCADE, related_name="port_requests")
    number = models.OneToOneField(PhoneNumber, models.SET_NULL, null=True, related_name="port")
    submission_id = models.UUIDField(
        default=uuid.uuid4,
        db_index=True,
        help_text="The provider's `port_id`. Each resubmission gets a new one.",
    )
    is_confirmed = models.BooleanField(
        default=False, help_text="Whether the provider has responded to `submission_id`."
    )
    e164 = models.CharField(max_length=16)
    carrier = models.CharField(max_length=NAME_MAX_LENGTH)
    account_number = models.CharField(max_length=NAME_MAX_LENGTH)
    pin_encrypted = models.TextField(help_text="Erased when the port completes.")
    holder_name = models.CharField(max_length=NAME_MAX_LENGTH)
    state = models.CharField(max_length=16, choices=State, default=State.SUBMITTED)
    reject_reason = models.TextField(blank=True)
    submitted_at = models.DateTimeField(null=True, db_index=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["e164"],
                condition=Q(state__in=["submitted", "in_review", "approved"]),
                name="portrequest_one_open",
            )
        ]

    @property
    def needs_payment(self) -> bool:
        number = self.number
        if number is None or number.state != PhoneNumber.State.PORTING:
            return False
        return number.subscription is None or not number.subscription.is_usable


class PortTimelineEntry(BaseModel):
    """When the port's current submission reached `state`."""

    port = models.ForeignKey(PortRequest, models.CASCADE, related_name="timeline", db_index=False)
    state = models.CharField(max_length=16, choices=PortRequest.State)
    occurred_at = models.DateTimeField()

    class Meta:
        ordering = ["occurred_at", "created_at"]
        constraints = [
            models.UniqueConstraint(fields=["port", "state"], name="porttimelineentry_key")
        ]
