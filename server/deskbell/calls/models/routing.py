from django.db import models
from django.db.models import Q

from deskbell.businesses.models import Member
from deskbell.calls.models.log import Call
from deskbell.core.models import BaseModel
from deskbell.receptionist.models import Menu, RingGroup


class RoutingState(models.Model):
    """Where an unfinished call stands. The row is deleted when its phase becomes FINISHED."""

    class Phase(models.TextChoices):
        MENU = "menu"
        RINGING = "ringing"
        CONNECTING = "connecting"
        DIALING = "dialing"
        CONNECTED = "connected"
        CONSULTING = "consulting"
        VOICEMAIL_GREETING = "voicemail_greeting"
        VOICEMAIL_PROMPT = "voicemail_prompt"
        VOICEMAIL_RECORDING = "voicemail_recording"
        VOICEMAIL_SAVING = "voicemail_saving"
        TEXT_SENT_PROMPT = "text_sent_prompt"
        FINISHED = "finished"

    call = models.OneToOneField(Call, models.CASCADE, primary_key=True, related_name="routing")
    phase = models.CharField(max_length=32, choices=Phase, default=Phase.FINISHED)
    deadline_at = models.DateTimeField(null=True, db_index=True)
    hop_count = models.PositiveSmallIntegerField(default=0)
    menu = models.ForeignKey(Menu, models.SET_NULL, null=True, related_name="+")
    group = models.ForeignKey(RingGroup, models.SET_NULL, null=True, related_name="+")
    digits = models.CharField(max_length=4, blank=True)
    has_replayed_greeting = models.BooleanField(default=False)
    dtmf_sequence = models.PositiveIntegerField(default=0)
    playback_id = models.UUIDField(null=True)
    # The playback of the recording announcement, until the remote party has heard it.
    announcement_id = models.UUIDField(null=True)


class Leg(BaseModel):
    """One party's part in a call: a member's, or the remote party's when `member` is null.

    A member's leg rings through the socket and push, and reaches the provider only once the
    member has claimed the call.
    """

    class State(models.TextChoices):
        RINGING = "ringing"
        CONNECTING = "connecting"
        CONNECTED = "connected"
        ENDED = "ended"

    class EndReason(models.TextChoices):
        HUNG_UP = "hung_up"
        CALL_ENDED = "call_ended"
        DECLINED = "declined"
        ANSWERED_ELSEWHERE = "answered_elsewhere"
        TRANSFERRED = "transferred"
        NO_ANSWER = "no_answer"
        FAILED = "failed"

    BUSY_STATES = (State.CONNECTING, State.CONNECTED)

    call = models.ForeignKey(Call, models.CASCADE, related_name="legs")
    member = models.ForeignKey(Member, models.CASCADE, null=True, related_name="legs")
    # Counts a call's legs from 0, which is the leg of the party who started the call.
    position = models.PositiveSmallIntegerField(default=0)
    state = models.CharField(max_length=16, choices=State)
    end_reason = models.CharField(max_length=32, choices=EndReason, null=True)  # noqa: DJ001
    device_id = models.UUIDField(null=True, help_text="The device that took or placed the call.")

    class Meta:
        ordering = ["position"]
        indexes = [models.Index(fields=["member"], condition=~Q(state="ended"), name="leg_live")]
        constraints = [
            models.UniqueConstraint(
                fields=["member"],
                condition=Q(state__in=["connecting", "connected"]),
                name="leg_one_call_per_member",
            )
        ]

    def list_names(self) -> list[str]:
        """Return the `names` of a step about this leg."""
        return [self.member.display_name] if self.member else []


class QueuedCommand(models.Model):
    """A provider command, stored with the change that caused it and deleted once it is sent."""

    call = models.ForeignKey(Call, models.CASCADE, related_name="queued_commands")
    payload = models.JSONField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    retry_at = models.DateTimeField()
    # Until then, one process is sending this command, and no other sends any of its call.
    leased_until = models.DateTimeField(null=True)

    class Meta:
        ordering = ["id"]
