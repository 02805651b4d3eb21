from datetime import datetime
from uuid import uuid4

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from deskbell.businesses.models import Business, Member
from deskbell.calls.models import Call
from deskbell.contacts.models import RemotePartyMixin
from deskbell.core.models import BaseModel
from deskbell.phone_numbers.models import PhoneNumber

# The remote party is a short code or a sender name.
IS_NOT_E164 = ~Q(remote__startswith="+")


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
    # `summaries.refresh_summary` derives the fields below from the timeline.
    last_activity_at = models.DateTimeField(
        null=True, help_text="Null until a text or an unanswered call puts it in the inbox."
    )
    preview = models.JSONField(null=True)
    is_opted_out = models.BooleanField(default=False)

    # One member's UnreadState, which a selector annotates.
    read_count: int | None = None
    first_unread_at: datetime | None = None

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["number", "remote"], name="conversation_key"),
        ]
        indexes = [
            models.Index(fields=["business", "remote"], name="conversation_by_remote"),
            models.Index(fields=["business", "-last_activity_at", "-id"], name="inbox"),
            models.Index(fields=["number", "-last_activity_at", "-id"], name="inbox_by_number"),
            models.Index(fields=["business"], condition=IS_NOT_E164, name="conversation_not_e164"),
            GinIndex(
                fields=["remote"],
                opclasses=["gin_trgm_ops"],
                fastupdate=False,
                name="conversation_search",
            ),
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


class Message(BaseModel):
    """A text. An inbound one's `created_at` is the time that the provider reported."""

    class Direction(models.TextChoices):
        IN = "in"
        OUT = "out"

    class Origin(models.TextChoices):
        CUSTOMER = "customer"
        MEMBER = "member"
        CONSENT_REPLY = "consent_reply"

    class State(models.TextChoices):
        QUEUED = "queued"
        SENT = "sent"
        DELIVERED = "delivered"
        FAILED = "failed"
        RECEIVED = "received"

    class FailureReason(models.TextChoices):
        LANDLINE = "landline"
        CARRIER_BLOCKED = "carrier_blocked"
        UNREACHABLE = "unreachable"
        OPTED_OUT = "opted_out"
        NUMBER_INACTIVE = "number_inactive"
        REFUSED = "refused"
        UNCONFIRMED = "unconfirmed"

    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="messages")
    number = models.ForeignKey(PhoneNumber, models.RESTRICT, related_name="+", db_index=False)
    origin = models.CharField(max_length=16, choices=Origin)
    body = models.TextField(blank=True)
    search_text = models.TextField(blank=True)
    attachment_count = models.PositiveSmallIntegerField(default=0)
    is_possible_opt_out = models.BooleanField(
        default=False, help_text="The customer seems to ask not to be texted."
    )
    state = models.CharField(max_length=16, choices=State)
    failure_reason = models.CharField(max_length=16, choices=FailureReason, null=True)  # noqa: DJ001
    # The provider's idempotency key. The retry of an unconfirmed text inherits it.
    send_key = models.UUIDField(default=uuid4, unique=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["number", "created_at"], condition=Q(state="queued"), name="message_queue"
            ),
            models.Index(
                fields=["conversation", "created_at"],
                condition=Q(state="queued"),
                name="message_conversation_queue",
            ),
            # A search reads the trigram index for a rare word. For a common one, it reads the
            # newest texts until its page is full.
            GinIndex(
                fields=["search_text"],
                opclasses=["gin_trgm_ops"],
                fastupdate=False,
                name="message_search",
            ),
            models.Index(fields=["-created_at", "-id"], name="message_by_time"),
            models.Index(fields=["number", "-created_at", "-id"], name="message_by_number"),
        ]

    @property
    def direction(self) -> Direction:
        return self.Direction.IN if self.origin == self.Origin.CUSTOMER else self.Direction.OUT

    def list_attachments(self) -> list["Attachment"]:
        return list(self.attachments.all()) if self.attachment_count else []


class Attachment(BaseModel):
    """A photo, or any file from a customer. An upload has no `message` until it is sent."""

    class State(models.TextChoices):
        PENDING = "pending"
        PHOTO = "photo"
        FILE = "file"
        UNAVAILABLE = "unavailable"

    message = models.ForeignKey(Message, models.CASCADE, null=True, related_name="attachments")
    uploader = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    position = models.PositiveSmallIntegerField(default=0)
    state = models.CharField(max_length=16, choices=State)
    file_name = models.TextField()
    file = models.FileField(upload_to="attachments", blank=True)
    thumbnail = models.FileField(upload_to="thumbnails", blank=True)
    size_bytes = models.PositiveIntegerField(default=0)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    provider_media_id = models.TextField(blank=True)
    next_attempt_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        ordering = ["position"]


class SendWindow(models.Model):
    """The rate limit of one number. Its row lock serializes claims on the number's queue."""

    number = models.OneToOneField(PhoneNumber, models.CASCADE, primary_key=True, related_name="+")
    opens_at = models.DateTimeField()


class ConsentRecord(BaseModel):
    """An opt-out or opt-in. A customer's latest record applies to the whole business."""

    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="consent_records")
    is_opted_out = models.BooleanField()
    # Null when the customer texted a keyword.
    member = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")


class TimelineEntry(models.Model):
    """One line of a conversation. It has the id of the row that it shows."""

    class Kind(models.TextChoices):
        MESSAGE = "message"
        CALL = "call"
        OPTED_OUT = "opted_out"
        OPTED_IN = "opted_in"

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

    class Meta:
        indexes = [models.Index(fields=["conversation", "-occurred_at", "-id"], name="timeline")]
