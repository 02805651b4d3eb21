"""Removes the rows and files of a deleted business, in batches that are safe to interrupt."""

from collections.abc import Iterator
from itertools import islice
from typing import Any
from uuid import UUID, uuid5

from django.db.models import DateTimeField, Exists, Model, OuterRef, QuerySet
from django.db.models.fields.json import KT
from django.db.models.functions import Cast

from deskbell.businesses.models import Business
from deskbell.calls.models import Call, QueuedCommand, Recording, RoutingState, Voicemail
from deskbell.calls.routing.ending import end_call
from deskbell.calls.routing.transactions import change_call
from deskbell.contacts.models import Contact
from deskbell.core.database import hold_advisory_lock
from deskbell.core.files import list_file_fields
from deskbell.memos.models import Memo
from deskbell.messaging.models import Attachment, Conversation, Message, TimelineEntry
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import MAX_CLOCK_SKEW
from deskbell.receptionist.models import Greeting
from deskbell.telephony.models import ProviderEvent

BATCH_SIZE = 1000
# Bounds how long one run occupies a worker. The sweep starts the next run.
BATCHES_PER_RUN = 50

# The rows with files that a model's deletion cascades to, and their lookup to that model.
FILE_RELATIONS: dict[type[Model], list[tuple[type[Model], str]]] = {
    Attachment: [(Attachment, "pk")],
    Message: [(Attachment, "message")],
    Call: [(Voicemail, "call"), (Recording, "call")],
    Business: [(Greeting, "business")],
}


def purge_business(business_id: UUID) -> None:
    """End the calls of the deleted `business_id`, then delete up to BATCHES_PER_RUN batches."""
    with hold_advisory_lock(uuid5(business_id, "purge")):
        if not Business.objects.filter(pk=business_id, deleted_at__isnull=False).exists():
            return
        live_calls = RoutingState.objects.filter(call__business=business_id)
        for call_id in live_calls.values_list("call_id", flat=True):
            with change_call(call_id) as locked:
                end_call(locked)
        # Deleting a call would drop its unsent hang-ups, or race with the saving of its voicemail.
        if live_calls.exists() or QueuedCommand.objects.filter(call__business=business_id).exists():
            return
        for model, row_ids in islice(_iterate_batches(business_id), BATCHES_PER_RUN):
            _delete_batch(model, row_ids)


def _iterate_batches(business_id: UUID) -> Iterator[tuple[type[Model], list[Any]]]:
    """Yield the large tables first, so that the last batch, the business, has little to cascade."""
    numbers = PhoneNumber.objects.filter(business=business_id)
    number_ids = list(numbers.values_list("pk", flat=True))
    querysets: list[QuerySet[Any]] = [
        Message.objects.filter(number__in=number_ids),
        Attachment.objects.filter(uploader__business=business_id),
        TimelineEntry.objects.filter(conversation__business=business_id),
        Conversation.objects.filter(business=business_id),
        Memo.objects.filter(business=business_id),
        Call.objects.filter(business=business_id),
        Contact.objects.filter(business=business_id),
        _list_inbound_events(numbers),
        Business.objects.filter(pk=business_id),
    ]
    for queryset in querysets:
        while row_ids := list(queryset.order_by().values_list("pk", flat=True)[:BATCH_SIZE]):
            yield queryset.model, row_ids


def _list_inbound_events(numbers: QuerySet[PhoneNumber]) -> QuerySet[ProviderEvent]:
    """Return the stored events that hold the callers and texts that reached `numbers`."""
    holders = numbers.filter(
        e164=OuterRef("to_number"),
        created_at__lte=OuterRef("occurred_at") + MAX_CLOCK_SKEW,
        released_at__gt=OuterRef("occurred_at"),
    )
    return ProviderEvent.objects.alias(
        to_number=KT("payload__to_number"),
        occurred_at=Cast(KT("payload__occurred_at"), DateTimeField()),
    ).filter(Exists(holders))


def _delete_batch(model: type[Model], row_ids: list[Any]) -> None:
    """Delete the files before their rows, so that a crash cannot leave a file without a row."""
    for file_model, lookup in FILE_RELATIONS.get(model, []):
        for row in file_model._default_manager.filter(**{f"{lookup}__in": row_ids}):
            for field in list_file_fields(file_model):
                getattr(row, field.name).delete(save=False)
    model._default_manager.filter(pk__in=row_ids).delete()
