"""Reads and saves what the owner has set up for each number."""

from collections.abc import Mapping
from typing import Any, TypedDict
from uuid import UUID

from django.db.models import QuerySet

from deskbell.messaging.models import AutoReply
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import list_business_numbers
from deskbell.realtime.publishing import Resource, publish_resource_change


class AutoReplyValues(TypedDict):
    is_enabled: bool
    body: str


def list_numbers_with_auto_replies(business_id: UUID) -> QuerySet[PhoneNumber]:
    return list_business_numbers(business_id).prefetch_related("auto_replies")


def build_settings(number: PhoneNumber) -> dict[str, Any]:
    """Return `number` and its reply of each kind. One that was never saved is off and blank."""
    defaults = {kind: AutoReply(kind=kind) for kind in AutoReply.Kind.values}
    saved_replies = {reply.kind: reply for reply in number.auto_replies.all()}
    return {"number": number, **defaults, **saved_replies}


def save_auto_replies(
    *, number: PhoneNumber, values_by_kind: Mapping[str, AutoReplyValues]
) -> None:
    AutoReply.objects.bulk_create(
        [AutoReply(number=number, kind=kind, **values) for kind, values in values_by_kind.items()],
        update_conflicts=True,
        unique_fields=["number", "kind"],
        update_fields=["is_enabled", "body"],
    )
    publish_resource_change(number.business_id, Resource.NUMBERS)
