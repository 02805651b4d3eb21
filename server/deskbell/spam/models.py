from django.db import models
from django.db.models import Q

from deskbell.businesses.models import Business, Member
from deskbell.contacts.models import RemotePartyMixin
from deskbell.core.models import BaseModel

MIN_REPORT_COUNT = 3


class BlockReason(models.TextChoices):
    MARKED = "marked"
    REPORTED = "reported"


class SpamReport(models.Model):
    """One number on the provider's list, which applies to every business."""

    remote = models.TextField(primary_key=True)
    report_count = models.PositiveIntegerField()


class SpamRule(BaseModel, RemotePartyMixin):
    """One business's entry for a remote party."""

    class Kind(models.TextChoices):
        MARKED = "marked"
        # Lists a reported number that reached this business. Its SpamReport is what blocks it.
        REPORTED = "reported"
        ALLOWED = "allowed"

    business = models.ForeignKey(Business, models.CASCADE, related_name="+", db_index=False)
    remote = models.TextField(help_text="E.164, or a short code or sender name as it was given.")
    kind = models.CharField(max_length=16, choices=Kind)
    member = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["business", "remote"], name="spamrule_key")]
        indexes = [
            models.Index(
                fields=["business", "-created_at", "-id"],
                condition=~Q(kind="allowed"),
                name="spamrule_blocked",
            )
        ]
