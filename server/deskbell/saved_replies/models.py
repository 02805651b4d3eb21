from django.db import models
from django.db.models.functions import Lower

from deskbell.businesses.models import NAME_MAX_LENGTH, Business
from deskbell.core.models import BaseModel


class SavedReply(BaseModel):
    """Shared by the whole business. The app validates and fills the placeholders in `body`."""

    business = models.ForeignKey(
        Business, models.CASCADE, related_name="saved_replies", db_index=False
    )
    title = models.CharField(max_length=NAME_MAX_LENGTH)
    body = models.TextField()

    class Meta:
        ordering = [Lower("title")]
        constraints = [
            models.UniqueConstraint("business", Lower("title"), name="savedreply_unique_title")
        ]
