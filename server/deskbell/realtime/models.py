from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class PendingPublication(models.Model):
    """A socket event that is not published yet. It is stored with the change that it reports."""

    rooms = ArrayField(models.TextField())
    created_at = models.DateTimeField(default=timezone.now)
