from django.contrib.postgres.fields import ArrayField
from django.db import models

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from deskbell.core.models import BaseModel
from deskbell.messaging.models.conversations import Conversation
from deskbell.messaging.models.messages import Message


class TeamNote(BaseModel):
    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="notes")
    body = models.TextField()
    mentioned_ids = ArrayField(models.UUIDField(), default=list)


class TimelineEntry(models.Model):
    """One line of a conversation. It has the id of the row that it shows."""

    class Kind(models.TextChoices):
        MESSAGE = "message"
        CALL = "call"
        OPTED_OUT = "opted_out"
        OPTED_IN = "opted_in"
        NOTE = "note"
        ASSIGNED = "assigned"
        UNASSIGNED = "unassigned"
        MARKED_DONE = "marked_done"
        REOPENED = "reopened"

    id = models.UUIDField(primary_key=True)
    conversation = models.ForeignKey(
        Conversation, models.CASCADE, related_name="entries", db_index=False
    )
    kind = models.CharField(max_length=16, choices=Kind)
    occurred_at = models.DateTimeField()
    version = models.PositiveIntegerField(
        default=0, help_text="The conversation's version when this entry last changed."
    )
    actor = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    message = models.OneToOneField(Message, models.CASCADE, null=True, related_name="entry")
    call = models.OneToOneField(Call, models.CASCADE, null=True, related_name="+")
    note = models.OneToOneField(TeamNote, models.CASCADE, null=True, related_name="+")
    assignee = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["conversation", "-occurred_at", "-id"], name="timeline")]
