from django.db import models

from deskbell.businesses.models import Member
from deskbell.calls.models.log import Call
from deskbell.core.models import BaseModel


class Voicemail(BaseModel):
    call = models.OneToOneField(Call, models.CASCADE, related_name="voicemail")
    audio = models.FileField(upload_to="voicemails")
    duration_sec = models.PositiveSmallIntegerField()
    heard_at = models.DateTimeField(null=True)

    @property
    def is_heard(self) -> bool:
        return self.heard_at is not None


class Recording(BaseModel):
    """Running until `stopped_at`, and without `audio` until a worker has fetched it."""

    call = models.ForeignKey(Call, models.CASCADE, related_name="recordings")
    created_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    stopped_at = models.DateTimeField(null=True)
    fetch_at = models.DateTimeField(null=True, db_index=True)
    audio = models.FileField(upload_to="recordings", blank=True)
    duration_sec = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["created_at"]
