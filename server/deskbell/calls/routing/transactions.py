"""Runs a change to a call under its row lock, then sends the commands that the change queued."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from celery import signature
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from deskbell.calls.events import publish_call_change
from deskbell.calls.models import Call, QueuedCommand, RoutingState
from deskbell.calls.pushes import send_call_pushes
from deskbell.calls.routing.commands import COMMAND_ADAPTER, StartCallRecording
from deskbell.calls.routing.failures import handle_command_failure
from deskbell.calls.routing.locked_call import COMMAND_RETRY_DELAY, LockedCall
from deskbell.core.database import hold_advisory_lock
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


@contextmanager
def change_call(call_id: UUID) -> Iterator[LockedCall]:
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
            transaction.on_commit(lambda: send_queued_commands(call_id), robust=True)


def send_queued_commands(call_id: UUID) -> None:
    """Send the call's commands in order. After a timeout, the sweep resumes at that command."""
    queued_commands = QueuedCommand.objects.filter(call_id=call_id)
    with hold_advisory_lock(call_id):
        pending_commands = list(queued_commands)
        provider_timeout = timedelta(seconds=settings.TELEPHONY_TIMEOUT_SECONDS)
        queued_commands.update(retry_at=timezone.now() + provider_timeout + COMMAND_RETRY_DELAY)
        for queued_command in pending_commands:
            command = COMMAND_ADAPTER.validate_python(queued_command.payload)
            try:
                command.send(get_telephony_provider())
            except LegEndedError:
                pass  # `call.ended` or `reconcile_legs` reports the end.
            except ProviderError as error:
                logger.warning("Command type=%s failed for call_id=%s", command.type, call_id)
                queued_command.attempt_count += 1
                if (
                    isinstance(error, ProviderTimeoutError)
                    and queued_command.attempt_count < MAX_ATTEMPT_COUNT
                ):
                    queued_command.save(update_fields=["attempt_count"])
                    break
                if command.is_essential or isinstance(command, StartCallRecording):
                    has_timed_out = queued_command.attempt_count > 1
                    # The remaining commands go out with those of this change, or with the sweep.
                    with change_call(call_id) as locked:
                        queued_command.delete()
                        handle_command_failure(locked, command, has_timed_out=has_timed_out)
                    break
            queued_command.delete()
