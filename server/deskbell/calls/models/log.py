from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from deskbell.businesses.models import NAME_MAX_LENGTH, Business, Member
from deskbell.contacts.models import RemotePartyMixin
from deskbell.core.models import BaseModel
from deskbell.core.search import build_substring_index
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.spam.models import BlockReason


class Call(BaseModel, RemotePartyMixin):
    """One row of the call log. Its row lock guards its routing state, legs and steps."""

    class Direction(models.TextChoices):
        IN = "in"
        OUT = "out"

    class State(models.TextChoices):
        RINGING = "ringing"
        ACTIVE = "active"
        ENDED = "ended"
        MISSED = "missed"
        VOICEMAIL = "voicemail"
        # The caller chose a menu key that sends them a text.
        TEXTED = "texted"
        BLOCKED = "blocked"

    class TransferState(models.TextChoices):
        RINGING = "ringing"
        CONSULTING = "consulting"
        RETURNING = "returning"

    UNANSWERED_STATES = (State.MISSED, State.VOICEMAIL)

    business = models.ForeignKey(Business, models.CASCADE, related_name="calls", db_index=False)
    number = models.ForeignKey(PhoneNumber, models.RESTRICT, related_name="calls", db_index=False)
    direction = models.CharField(max_length=3, choices=Direction)
    remote = models.TextField(
        blank=True,
        help_text="E.164, another caller ID as the carrier gave it, or empty when it is withheld.",
    )
    state = models.CharField(max_length=16, choices=State, default=State.RINGING)
    member = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="calls")
    # The members that the call was routed to or who took part. They see it on any number.
    participant_ids = ArrayField(models.UUIDField(), default=list)
    pressed_digits = models.CharField(
        max_length=4, blank=True, help_text="The last menu key or extension that was accepted."
    )
    route_name = models.CharField(
        max_length=NAME_MAX_LENGTH,
        blank=True,
        help_text="The name of what `pressedDigits` chose, or else of the first group or member.",
    )
    transferred_from = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    # The `state`, `target_id` and `target_name` of a transfer in progress.
    transfer = models.JSONField(null=True)
    recording_started_at = models.DateTimeField(null=True, help_text="Null unless recording now.")
    recording_count = models.PositiveSmallIntegerField(default=0)
    voicemail_recording_id = models.UUIDField(null=True)
    block_reason = models.CharField(max_length=16, choices=BlockReason, null=True)  # noqa: DJ001
    report_count = models.PositiveIntegerField(
        default=0, help_text="The spam reports that the number of a blocked call had at the time."
    )
    answered_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    version = models.PositiveIntegerField(
        default=0, help_text="Rises with each change. Clients ignore a lower one."
    )

    class Meta:
        indexes = [
            models.Index(fields=["business", "-created_at", "-id"], name="call_log"),
            models.Index(fields=["number", "-created_at", "-id"], name="call_log_by_number"),
            models.Index(fields=["business", "state", "-created_at"], name="call_log_by_state"),
            models.Index(fields=["business", "remote", "-created_at"], name="call_by_remote"),
            models.Index(
                fields=["business", "ended_at"],
                condition=Q(state__in=["missed", "voicemail"]),
                name="call_unanswered",
            ),
            models.Index(
                fields=["business", "-created_at", "-id"],
                condition=Q(recording_count__gt=0),
                name="call_recorded",
            ),
            GinIndex(fields=["participant_ids"], name="call_participants"),
            build_substring_index("remote", name="call_search"),
        ]

    @property
    def duration_sec(self) -> int:
        if self.answered_at is None or self.ended_at is None:
            return 0
        return max(0, round((self.ended_at - self.answered_at).total_seconds()))


class CallStep(models.Model):
    """One line of how a call went. `names` keeps the names as they were at the time."""

    class Kind(models.TextChoices):
        CALLED = "called"
        BLOCKED = "blocked"
        HEARD_MENU = "heard_menu"
        PRESSED_KEY = "pressed_key"
        DIALED_EXTENSION = "dialed_extension"
        UNKNOWN_ENTRY = "unknown_entry"
        NO_ENTRY = "no_entry"
        UNAVAILABLE = "unavailable"
        RANG = "rang"
        DECLINED = "declined"
        NO_ANSWER = "no_answer"
        PLACED = "placed"
        ANSWERED = "answered"
        FAILED = "failed"
        STARTED_TRANSFER = "started_transfer"
        CANCELLED_TRANSFER = "cancelled_transfer"
        TRANSFERRED = "transferred"
        RETURNED = "returned"
        SENT_TO_VOICEMAIL = "sent_to_voicemail"
        LEFT_VOICEMAIL = "left_voicemail"
        SENT_TEXT = "sent_text"
        CANNOT_TEXT = "cannot_text"
        HUNG_UP = "hung_up"

    call = models.ForeignKey(Call, models.CASCADE, related_name="steps")
    kind = models.CharField(max_length=32, choices=Kind)
    names = ArrayField(
        models.TextField(),
        default=list,
        help_text="The number label, menu, group or members concerned. Empty for the remote party.",
    )
    digits = models.CharField(max_length=4, blank=True)
    occurred_at = models.DateTimeField()

    class Meta:
        ordering = ["id"]
