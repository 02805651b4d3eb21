from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class PendingPublication(models.Model):
    """The rooms of socket events that are not published yet, stored with the reported change."""

    rooms = ArrayField(models.TextField())
    created_at = models.DateTimeField(default=timezone.now)
