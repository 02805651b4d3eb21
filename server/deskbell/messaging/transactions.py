"""Runs a change to a conversation under a lock, then tells the members who may see it."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import cached_property
from uuid import UUID, uuid5

from django.db import transaction

from deskbell.core.database import lock_until_commit
from deskbell.core.phone_numbers import (
    InvalidPhoneNumberError,
    is_allowed_destination,
    normalize_phone_number,
)
from deskbell.messaging.consent import is_opted_out
from deskbell.messaging.events import build_entry_events, build_inbox_events, build_schedule_event
from deskbell.messaging.models import Conversation, TimelineEntry
from deskbell.messaging.summaries import refresh_schedule_summary, refresh_summary
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import list_member_ids_with_access
from deskbell.realtime.publishing import SocketEvent, publish_events
from deskbell.spam.blocking import enforce_block


class LockedConversation:
    """A conversation under its lock, with the timeline entries that have changed."""

    def __init__(self, conversation: Conversation) -> None:
        self.conversation = conversation
        self.changed_entries: dict[UUID, TimelineEntry] = {}
        self.removed_entry_ids: list[UUID] = []
        self.has_schedule_change = False

    @cached_property
    def member_ids(self) -> set[UUID]:
        return list_member_ids_with_access(self.conversation.number)

    def refresh_spam_state(self) -> None:
        block = enforce_block(self.conversation.business_id, self.conversation.remote)
        self.conversation.is_spam = block is not None

    def save_entry(self, entry: TimelineEntry) -> None:
        entry.conversation = self.conversation
        entry.version = self.conversation.version
        entry.save(force_insert=entry._state.adding)
        self.changed_entries[entry.id] = entry

    def remove_entry(self, entry: TimelineEntry) -> None:
        self.removed_entry_ids.append(entry.id)
        (entry.message or entry.note or entry).delete()


@contextmanager
def change_conversation(number: PhoneNumber, remote: str) -> Iterator[LockedConversation]:
    """Lock the conversation of `number` and `remote`, creating it if there is none.

    The lock covers `remote` on all of the business's numbers, since consent spans them. Take it
    after a call's lock, never before. Changes of one conversation must not nest.
    """
    with transaction.atomic():
        lock_until_commit(uuid5(number.business_id, remote))
        conversation = Conversation.objects.filter(number=number, remote=remote).first()
        conversation = conversation or _create_conversation(number, remote)
        conversation.number = number
        conversation.version += 1
        locked = LockedConversation(conversation)
        yield locked

        if locked.has_schedule_change:
            refresh_schedule_summary(conversation)
        if locked.changed_entries or locked.removed_entry_ids or locked.has_schedule_change:
            refresh_summary(conversation)
        conversation.save()
        publish_events(_build_events(locked))


def _build_events(locked: LockedConversation) -> Iterator[SocketEvent]:
    yield from build_entry_events(
        locked.conversation,
        changed_entries=locked.changed_entries.values(),
        removed_ids=locked.removed_entry_ids,
        member_ids=locked.member_ids,
    )
    # After the entries, so that a client has a sent text before it drops the scheduled one.
    if locked.has_schedule_change:
        yield build_schedule_event(locked.conversation, member_ids=locked.member_ids)
    yield from build_inbox_events(locked.conversation, member_ids=locked.member_ids)


def _create_conversation(number: PhoneNumber, remote: str) -> Conversation:
    conversation = Conversation(
        business_id=number.business_id, number=number, remote=remote, can_reply=False
    )
    with suppress(InvalidPhoneNumberError):
        conversation.can_reply = is_allowed_destination(normalize_phone_number(remote))
    conversation.is_opted_out = is_opted_out(conversation)
    conversation.is_spam = enforce_block(number.business_id, remote) is not None
    conversation.save(force_insert=True)
    return conversation
