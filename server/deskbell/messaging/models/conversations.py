from datetime import datetime

from django.db import models
from django.db.models import Q

from deskbell.businesses.models import Business, Member
from deskbell.contacts.models import RemotePartyMixin
from deskbell.core.models import BaseModel
from deskbell.core.search import build_substring_index
from deskbell.phone_numbers.models import PhoneNumber

# The remote party is a short code or a sender name.
IS_NOT_E164 = ~Q(remote__startswith="+")
IS_OPEN = Q(is_done=False, is_spam=False)
NEEDS_REPLY = IS_OPEN & Q(waiting_since__isnull=False)


class Conversation(BaseModel, RemotePartyMixin):
    """One business number and one remote party. Change it through `change_conversation`."""

    business = models.ForeignKey(Business, models.CASCADE, related_name="+", db_index=False)
    number = models.ForeignKey(PhoneNumber, models.RESTRICT, related_name="+", db_index=False)
    remote = models.TextField(help_text="E.164, or a short code or sender name as it was given.")
    can_reply = models.BooleanField(help_text="False for a remote party that cannot be texted.")
    version = models.PositiveIntegerField(
        default=0, help_text="Rises with each change. Clients ignore a lower one."
    )
    inbound_count = models.PositiveIntegerField(
        default=0, help_text="Texts and voicemails received so far."
    )
    activity_count = models.PositiveIntegerField(
        default=0, help_text="Texts, missed calls and voicemails received so far."
    )
    is_opted_out = models.BooleanField(default=False)
    is_done = models.BooleanField(default=False)
    is_spam = models.BooleanField(default=False, help_text="The business blocks the remote party.")
    assignee = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    # Kept here, since a failed auto-reply can be deleted from the timeline.
    auto_replied_at = models.DateTimeField(null=True)
    # `summaries` derives the fields below.
    last_activity_at = models.DateTimeField(
        null=True, help_text="Null until a text or an unanswered call puts it in the inbox."
    )
    preview = models.JSONField(null=True)
    waiting_since = models.DateTimeField(
        null=True, help_text="When the customer began to wait for a human text or answered call."
    )
    next_scheduled_at = models.DateTimeField(null=True)
    has_text_to_review = models.BooleanField(default=False)

    # One member's UnreadState, which a selector annotates.
    read_count: int | None
    first_unread_at: datetime | None

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["number", "remote"], name="conversation_key"),
        ]
        indexes = [
            models.Index(fields=["business", "remote"], name="conversation_by_remote"),
            models.Index(fields=["business", "-last_activity_at", "-id"], name="inbox"),
            models.Index(fields=["number", "-last_activity_at", "-id"], name="inbox_by_number"),
            models.Index(
                fields=["business", "-last_activity_at", "-id"],
                condition=IS_OPEN,
                name="inbox_open",
            ),
            models.Index(
                fields=["assignee", "-last_activity_at", "-id"],
                condition=IS_OPEN,
                name="inbox_mine",
            ),
            models.Index(
                fields=["business", "waiting_since", "id"],
                condition=NEEDS_REPLY,
                name="inbox_needs_reply",
            ),
            models.Index(
                fields=["business", "-last_activity_at", "-id"],
                condition=Q(is_spam=True),
                name="inbox_spam",
            ),
            models.Index(fields=["business"], condition=IS_NOT_E164, name="conversation_not_e164"),
            build_substring_index("remote", name="conversation_search"),
        ]

    @property
    def unread_count(self) -> int:
        return 0 if self.read_count is None else self.inbound_count - self.read_count


class UnreadState(models.Model):
    """Exists while the conversation is unread for `member`."""

    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="unread_states")
    member = models.ForeignKey(Member, models.CASCADE, related_name="+", db_index=False)
    # The conversation's `inbound_count` up to which the member has read.
    read_count = models.IntegerField()
    first_unread_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["member", "conversation"], name="unreadstate_key")
        ]


class ConsentRecord(BaseModel):
    """An opt-out or opt-in. A customer's latest record applies to the whole business."""

    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="consent_records")
    is_opted_out = models.BooleanField()
    # Null when the customer texted a keyword.
    member = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
