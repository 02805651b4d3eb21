from django.db import transaction
from django.db.models import Value
from django.db.models.functions import Lower
from rest_framework.exceptions import ValidationError

from deskbell.businesses.locks import check_rows_exist, lock_business
from deskbell.core.errors import ConflictError
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.saved_replies.models import SavedReply

MAX_REPLY_COUNT = 100


@transaction.atomic
def save_reply(*, reply: SavedReply, title: str, body: str) -> None:
    """Insert or update `reply`."""
    business = lock_business(reply.business_id)
    check_rows_exist(reply)
    other_replies = business.saved_replies.exclude(pk=reply.pk)
    if other_replies.count() >= MAX_REPLY_COUNT:
        raise ConflictError(
            f"You can have up to {MAX_REPLY_COUNT} saved replies. Delete one to add another.",
            code="limit_reached",
        )
    if other_replies.alias(key=Lower("title")).filter(key=Lower(Value(title))).exists():
        raise ValidationError({"title": "Another saved reply has this title"}, code="unique")

    reply.title = title
    reply.body = body
    reply.save()
    publish_resource_change(business.id, Resource.SAVED_REPLIES)


@transaction.atomic
def delete_reply(*, reply: SavedReply) -> None:
    lock_business(reply.business_id)
    reply.delete()
    publish_resource_change(reply.business_id, Resource.SAVED_REPLIES)
