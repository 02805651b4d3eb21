from django.db import models
from django.db.models import Q

from deskbell.businesses.models import NAME_MAX_LENGTH, Business
from deskbell.core.models import BaseModel


class PortRequest(BaseModel):
    """`submitted_at` is null until the provider responds, and until then the row is not listed."""

    class State(models.TextChoices):
        SUBMITTED = "submitted"
        IN_REVIEW = "in_review"
        APPROVED = "approved"
        COMPLETED = "completed"
        REJECTED = "rejected"

    OPEN_STATES = (State.SUBMITTED, State.IN_REVIEW, State.APPROVED)

    business = models.ForeignKey(Business, models.CASCADE, related_name="port_requests")
    e164 = models.CharField(max_length=16)
    carrier = models.CharField(max_length=NAME_MAX_LENGTH)
    account_number = models.CharField(max_length=NAME_MAX_LENGTH)
    pin_encrypted = models.TextField()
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
