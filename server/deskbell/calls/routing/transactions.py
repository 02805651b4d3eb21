"""Runs a change to a call under its row lock, then sends the commands that the change queued."""

import logging
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from celery import signature
from django.conf import settings
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from deskbell.calls.events import publish_call_change
from deskbell.calls.models import Call, QueuedCommand, RoutingState
from deskbell.calls.pushes import send_call_pushes
from deskbell.calls.routing.commands import COMMAND_ADAPTER, StartCallRecording
from deskbell.calls.routing.failures import handle_command_failure
from deskbell.calls.routing.locked_call import COMMAND_RETRY_DELAY, LockedCall
from deskbell.core.database import release_connection
from deskbell.core.jobs import enqueue_on_commit
from deskbell.messaging.call_entries import record_call
from deskbell.telephony.provider import (
    LegEndedError,
    ProviderError,
    ProviderTimeoutError,
    get_telephony_provider,
)

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
LEASE_POLL_SECONDS = 0.05
LEASE_POLL_COUNT = 40


@contextmanager
def change_call(
    call_id: UUID, *, send_commands: Callable[[UUID], object] | None = None
) -> Iterator[LockedCall]:
    """`send_commands` runs after the commit, in place of `send_queued_commands`."""
    with transaction.atomic():
        calls = Call.objects.select_for_update(of=["self"], no_key=True)
        calls.values("id").get(pk=call_id)
        # A second query, since one that waited for the lock rereads only the locked table.
        call = Call.objects.select_related("number", "member", "routing", "voicemail").get(
            pk=call_id
        )
        had_voicemail = hasattr(call, "voicemail")
        locked = LockedCall(call)
        yield locked

        locked.save_changes()
        publish_call_change(locked)
        if locked.has_new_deadline and locked.routing.deadline_at:
            # By name, since the task's module imports this one.
            task = signature("deskbell.calls.tasks.expire_deadline")
            countdown = (locked.routing.deadline_at - timezone.now()).total_seconds()
            enqueue_on_commit(task, call_id, countdown=countdown)
        send_call_pushes(locked)
        if locked.routing.phase == RoutingState.Phase.FINISHED:
            record_call(call, has_new_voicemail=hasattr(call, "voicemail") and not had_voicemail)
        if locked.new_commands:
            send = send_commands or send_queued_commands
            transaction.on_commit(lambda: send(call_id), robust=True)


def enqueue_command_sender(call_id: UUID) -> None:
    """Have a worker send the commands, for a response that does not depend on them."""
    enqueue_on_commit(signature("deskbell.calls.tasks.send_commands"), call_id)


def flush_queued_commands(call_id: UUID) -> None:
    """Send the commands or wait briefly for their sender, for a response that depends on them."""
    for _ in range(LEASE_POLL_COUNT):
        if send_queued_commands(call_id):
            return
        release_connection()
        time.sleep(LEASE_POLL_SECONDS)


def send_queued_commands(call_id: UUID) -> bool:
    """Send the call's commands in order. After a timeout, the sweep resumes at that command.

    Returns False if another process holds the lease. It then sends the new commands too.
    """
    while queued_command := QueuedCommand.objects.filter(call_id=call_id).first():
        if not _lease_command(queued_command):
            return False
        if not _send_command(queued_command):
            break
    return True


def _lease_command(queued_command: QueuedCommand) -> bool:
    """Unlike a lock, a lease needs no database connection while the provider stalls."""
    now = timezone.now()
    provider_timeout = timedelta(seconds=settings.TELEPHONY_TIMEOUT_SECONDS)
    lease_end = now + provider_timeout + COMMAND_RETRY_DELAY
    unleased_rows = QueuedCommand.objects.filter(
        Q(leased_until=None) | Q(leased_until__lte=now),
        pk=queued_command.pk,
        attempt_count=queued_command.attempt_count,
    )
    return unleased_rows.update(leased_until=lease_end, retry_at=lease_end) > 0


def _send_command(queued_command: QueuedCommand) -> bool:
    """Send one leased command, and return whether the next may follow at once."""
    command = COMMAND_ADAPTER.validate_python(queued_command.payload)
    call_id = queued_command.call_id
    rows = QueuedCommand.objects.filter(pk=queued_command.pk)
    release_connection()
    try:
        command.send(get_telephony_provider())
    except LegEndedError:
        pass  # `call.ended` or `reconcile_legs` reports the end.
    except ProviderError as error:
        logger.warning("Command type=%s failed for call_id=%s", command.type, call_id)
        attempt_count = queued_command.attempt_count + 1
        if isinstance(error, ProviderTimeoutError) and attempt_count < MAX_ATTEMPT_COUNT:
            rows.update(attempt_count=attempt_count, leased_until=None)
            return False
        if command.is_essential or isinstance(command, StartCallRecording):
            # The remaining commands go out with those of this change, or with the sweep.
            with change_call(call_id) as locked:
                rows.delete()
                handle_command_failure(locked, command, has_timed_out=attempt_count > 1)
            return False
    rows.delete()
    return True
