from django.db import models
from django.db.models import Q

from deskbell.businesses.models import NAME_MAX_LENGTH, Business, Member
from deskbell.receptionist.models import TargetModel


class PhoneNumber(TargetModel):
    """A business number. `target` is its route."""

    class State(models.TextChoices):
        PENDING = "pending"
        ACTIVE = "active"
        PORTING = "porting"
        RELEASED = "released"
        SUSPENDED = "suspended"

    business = models.ForeignKey(Business, models.CASCADE, related_name="phone_numbers")
    e164 = models.CharField(max_length=16)
    label = models.CharField(max_length=NAME_MAX_LENGTH)
    state = models.CharField(max_length=16, choices=State)
    assigned_members = models.ManyToManyField(Member, related_name="assigned_numbers")

    class Meta(TargetModel.Meta):
        constraints = [
            *TargetModel.Meta.constraints,
            models.UniqueConstraint(
                fields=["e164"], condition=~Q(state="released"), name="phonenumber_one_holder"
            ),
        ]
