"""The state of the stand-ins. It is in PostgreSQL so that the server and the workers share it."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from deskbell.core.models import BaseModel


class SentPush(BaseModel):
    push_token = models.CharField(max_length=255)
    title = models.TextField()
    body = models.TextField()
    data = models.JSONField()
    ttl_seconds = models.PositiveIntegerField(null=True)

    class Meta:
        ordering = ["created_at"]


class CarrierLeg(BaseModel):
    class Kind(models.TextChoices):
        INBOUND = "inbound"
        OUTBOUND = "outbound"
        APP = "app"

    class State(models.TextChoices):
        RINGING = "ringing"
        ANSWERED = "answered"
        ENDED = "ended"

    kind = models.CharField(max_length=16, choices=Kind)
    state = models.CharField(max_length=16, choices=State, default=State.RINGING)
    from_number = models.TextField()
    to_number = models.TextField(null=True)  # noqa: DJ001
    ended_at = models.DateTimeField(null=True)
    peer_id = models.UUIDField(null=True)
    pressed_digits = models.TextField(blank=True, help_text="The keys that the party pressed.")
    received_digits = models.TextField(blank=True, help_text="The tones played to the party.")
    playback_id = models.UUIDField(null=True)
    playback_source = models.TextField(blank=True, help_text="A Prompt, a URL, or empty.")
    started_playback_ids = ArrayField(models.UUIDField(), default=list)
    spoken_audio = models.FileField(upload_to="carrier", blank=True)

    class Meta:
        ordering = ["created_at"]

    @property
    def is_recording(self) -> bool:
        return self.recordings.filter(stopped_at=None).exists()


class CarrierRecording(BaseModel):
    leg = models.ForeignKey(CarrierLeg, models.CASCADE, related_name="recordings")
    stopped_at = models.DateTimeField(null=True)


class CarrierNumber(models.Model):
    """A number that Deskbell holds."""

    e164 = models.CharField(max_length=16, primary_key=True)


class CarrierPort(BaseModel):
    e164 = models.CharField(max_length=16)
    carrier = models.TextField()
    holder_name = models.TextField()
    state = models.CharField(max_length=16, default="submitted")


class CarrierRecipient(models.Model):
    """What happens to texts to `phone_number`. Without a row, they are delivered."""

    class Outcome(models.TextChoices):
        DELIVERED = "delivered"
        NO_RECEIPT = "no_receipt"
        LANDLINE = "landline"
        CARRIER_BLOCKED = "carrier_blocked"
        UNREACHABLE = "unreachable"

    phone_number = models.TextField(primary_key=True)
    outcome = models.CharField(max_length=16, choices=Outcome)


class CarrierText(BaseModel):
    """A text that a business sent."""

    from_number = models.TextField()
    to_number = models.TextField()
    body = models.TextField()
    media_urls = ArrayField(models.TextField(), default=list)
    outcome = models.CharField(
        max_length=16, choices=CarrierRecipient.Outcome, default=CarrierRecipient.Outcome.DELIVERED
    )


class CarrierMedia(BaseModel):
    content = models.BinaryField()


class CustomerText(BaseModel):
    """The simulator's copy of a text that it sent to a business."""

    from_number = models.TextField()
    to_number = models.TextField()
    body = models.TextField()


class CustomerFile(BaseModel):
    text = models.ForeignKey(CustomerText, models.CASCADE, related_name="files")
    file_name = models.TextField()
    content_type = models.TextField()
    content = models.BinaryField()

    class Meta:
        ordering = ["created_at"]


class CarrierFault(models.Model):
    method = models.CharField(max_length=32, help_text="A provider method or an event type.")
    fault = models.CharField(max_length=32)
    phone_number = models.TextField(blank=True, help_text="Empty applies to every number.")
    hit_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["method", "phone_number"], name="carrierfault_key")
        ]


class DeferredEvent(models.Model):
    """An event that the `reorder` fault withholds until the next of its leg or conversation."""

    stream_id = models.UUIDField()
    payload = models.JSONField()


class CarrierSpamReport(models.Model):
    caller_id = models.TextField(primary_key=True)
    report_count = models.PositiveIntegerField()


class FakeStoreSubscription(models.Model):
    original_transaction_id = models.TextField(primary_key=True)
    period_ends_at = models.DateTimeField()
    will_renew = models.BooleanField(default=True)


class FakeStoreCharge(models.Model):
    subscription = models.ForeignKey(FakeStoreSubscription, models.CASCADE, related_name="charges")
    transaction_id = models.TextField()
    state = models.CharField(max_length=16)
    charged_at = models.DateTimeField()

    class Meta:
        ordering = ["id"]
