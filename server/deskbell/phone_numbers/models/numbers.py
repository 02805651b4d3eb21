from django.db import models
from django.db.models import Q

from deskbell.billing.models import Subscription
from deskbell.businesses.models import NAME_MAX_LENGTH, Business, Member
from deskbell.core.models import BaseModel
from deskbell.receptionist.models import TargetModel


class PhoneNumber(TargetModel):
    """One business's holding of `e164`, from `created_at` to `released_at`. `target` is its route.

    A released row stays for its calls and texts, and `assigned_members` keep access to them.
    """

    class State(models.TextChoices):
        PENDING = "pending"
        ACTIVE = "active"
        PORTING = "porting"
        RELEASED = "released"
        SUSPENDED = "suspended"

    business = models.ForeignKey(Business, models.CASCADE, related_name="phone_numbers")
    e164 = models.CharField(max_length=16, db_index=True)
    label = models.CharField(max_length=NAME_MAX_LENGTH)
    state = models.CharField(max_length=16, choices=State)
    assigned_members = models.ManyToManyField(Member, related_name="assigned_numbers")
    subscription = models.OneToOneField(
        Subscription, models.RESTRICT, null=True, related_name="number"
    )
    released_at = models.DateTimeField(null=True)

    class Meta(TargetModel.Meta):
        constraints = [
            *TargetModel.Meta.constraints,
            models.UniqueConstraint(
                fields=["e164"], condition=~Q(state="released"), name="phonenumber_one_holder"
            ),
        ]


class NumberOrder(BaseModel):
    """Reserves `e164` for one business while the provider may hold it and no PhoneNumber exists.

    A completed purchase deletes its order. After `expires_at`, the sweep clears `business` and
    releases the number at the provider. A release creates an order that has already expired, so
    that nobody can buy `e164` until the provider has confirmed it.
    """

    business = models.ForeignKey(Business, models.SET_NULL, null=True, related_name="+")
    e164 = models.CharField(max_length=16)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["e164"], name="numberorder_e164_key")]
