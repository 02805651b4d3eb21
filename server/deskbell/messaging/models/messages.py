from uuid import uuid4

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models import Q
from django.db.models.functions import TruncMonth

from deskbell.businesses.models import Member
from deskbell.core.models import BaseModel
from deskbell.core.search import NonAsciiCharacters
from deskbell.messaging.models.conversations import Conversation
from deskbell.phone_numbers.models import PhoneNumber


class Message(BaseModel):
    """A text. An inbound one's `created_at` is the time that the provider reported."""

    class Direction(models.TextChoices):
        IN = "in"
        OUT = "out"

    class Origin(models.TextChoices):
        CUSTOMER = "customer"
        MEMBER = "member"
        CONSENT_REPLY = "consent_reply"
        AUTO_REPLY = "auto_reply"
        RECEPTIONIST = "receptionist"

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
            GinIndex(
                TruncMonth("created_at"),
                OpClass("search_text", "gin_trgm_ops"),
                NonAsciiCharacters("search_text"),
                fastupdate=False,
                name="message_search_by_month",
            ),
            models.Index(fields=["-created_at", "-id"], name="message_by_time"),
            models.Index(fields=["number", "-created_at", "-id"], name="message_by_number"),
        ]

    @property
    def direction(self) -> Direction:
        return self.Direction.IN if self.origin == self.Origin.CUSTOMER else self.Direction.OUT

    @property
    def attachment_list(self) -> list["Attachment"]:
        return list(self.attachments.all()) if self.attachment_count else []


class RemovedMessage(models.Model):
    """The id of a failed text that was deleted or retried. A late request must not reuse it."""

    id = models.UUIDField(primary_key=True)
    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="removed_messages")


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


class ScheduledText(BaseModel):
    class State(models.TextChoices):
        SCHEDULED = "scheduled"
        NEEDS_REVIEW = "needs_review"

    class ReviewReason(models.TextChoices):
        CUSTOMER_WROTE = "customer_wrote", "the customer wrote first"
        OPTED_OUT = "opted_out", "the customer opted out of texts"
        NUMBER_INACTIVE = "number_inactive", "this number can’t send texts right now"
        NO_ACCESS = "no_access", "its author no longer has this number"
        LATE = "late", "it would have been over an hour late"

    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="scheduled_texts")
    author = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    body = models.TextField()
    send_at = models.DateTimeField()
    sends_regardless = models.BooleanField(help_text="Send even if the customer writes first.")
    state = models.CharField(max_length=16, choices=State, default=State.SCHEDULED)
    review_reason = models.CharField(max_length=16, choices=ReviewReason, null=True)  # noqa: DJ001

    class Meta:
        ordering = ["send_at", "created_at"]
        indexes = [
            models.Index(fields=["send_at"], condition=Q(state="scheduled"), name="scheduled_due")
        ]
