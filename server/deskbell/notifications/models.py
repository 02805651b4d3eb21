from django.db import models
from django.utils import timezone


class PushTicket(models.Model):
    """A push that the service accepted, kept until its receipt has been checked."""

    id = models.CharField(max_length=255, primary_key=True)
    push_token = models.CharField(max_length=255)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
