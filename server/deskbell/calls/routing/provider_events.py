"""Applies the stored provider events of one leg to its call."""

import logging
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from celery import signature
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from deskbell.calls.models import Call, CallStep, Leg, RoutingState
from deskbell.calls.routing.ending import end_call
from deskbell.calls.routing.legs import handle_leg_answer, handle_leg_end
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.calls.routing.menus import handle_digit, handle_greeting_end
from deskbell.calls.routing.recording import mark_recording_stopped
from deskbell.calls.routing.spam import reject_blocked_call
from deskbell.calls.routing.targets import play_beep, record_voicemail, route_to_target
from deskbell.calls.routing.transactions import change_call
from deskbell.calls.routing.transfers import handle_announcement_end
from deskbell.core.jobs import enqueue_on_commit
from deskbell.core.phone_numbers import normalize_remote_party
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import find_number_held_at
from deskbell.spam.blocking import enforce_block
from deskbell.telephony import events
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.provider import ProviderError, get_telephony_provider
from deskbell.telephony.retries import back_off_on_failure, list_due_events

logger = logging.getLogger(__name__)

# How long an event waits for an earlier one, before that one counts as lost.
MISSING_DIGIT_TIMEOUT = timedelta(seconds=1)
MISSING_CALL_TIMEOUT = timedelta(minutes=1)

Phase = RoutingState.Phase


def apply_pending_events(leg_id: UUID) -> None:
    """Apply the events together, or after a failure one by one, so that none blocks the rest."""
    pending_rows = list_due_events().filter(leg_id=leg_id)
    try:
        _apply_rows(leg_id, pending_rows)
    except Exception as error:
        logger.warning("Applying the events of leg_id=%s together failed: %r", leg_id, error)
        for row in sorted(pending_rows, key=lambda row: _get_sort_key(row.parse_event())):
            with back_off_on_failure(row.event_id):
                _apply_rows(leg_id, pending_rows.filter(pk=row.pk))


@transaction.atomic
def _apply_rows(leg_id: UUID, pending_rows: QuerySet[ProviderEvent]) -> None:
    rows = {row.event_id: row for row in pending_rows.select_for_update().order_by("pk")}
    if not rows:
        return
    leg_events = sorted((row.parse_event() for row in rows.values()), key=_get_sort_key)
    now = timezone.now()

    call_id = Leg.objects.filter(pk=leg_id).values_list("call_id", flat=True).first()
    if call_id is None:
        if not isinstance(leg_events[0], events.CallIncoming):
            pending_rows.filter(received_at__lt=now - MISSING_CALL_TIMEOUT).update(applied_at=now)
            return
        call_id = _create_call(leg_events[0])
    if call_id is None:
        transaction.on_commit(lambda: hang_up_orphaned_leg(leg_id))
        pending_rows.update(applied_at=now)
        return

    with change_call(call_id) as locked:
        for event in leg_events:
            has_timed_out = rows[event.event_id].received_at < now - MISSING_DIGIT_TIMEOUT
            if _is_after_missing_digit(locked, event) and not has_timed_out:
                del rows[event.event_id]
            else:
                locked.occurred_at = max(event.occurred_at, locked.call.created_at)
                _apply_event(locked, event)
    ProviderEvent.objects.filter(pk__in=rows).update(applied_at=now)


def hang_up_orphaned_leg(leg_id: UUID) -> None:
    """End a provider leg that belongs to no live call."""
    with suppress(ProviderError):
        get_telephony_provider().hang_up_leg(leg_id=leg_id)


def _get_sort_key(event: events.Event) -> tuple[bool, datetime, bool, int]:
    return (
        not isinstance(event, events.CallIncoming),
        event.occurred_at,
        isinstance(event, events.CallEnded),
        event.sequence if isinstance(event, events.CallDtmf) else 0,
    )


def _create_call(event: events.CallIncoming) -> UUID | None:
    number = find_number_held_at(normalize_remote_party(event.to_number), event.occurred_at)
    if number is None or number.state != PhoneNumber.State.ACTIVE:
        logger.warning("Rejected leg_id=%s: to_number is not an active number", event.leg_id)
        return None
    call = Call.objects.create(
        business_id=number.business_id,
        number=number,
        direction=Call.Direction.IN,
        remote=normalize_remote_party(event.from_number),
        created_at=event.occurred_at,
    )
    return call.id


def _is_after_missing_digit(locked: LockedCall, event: events.Event) -> bool:
    return isinstance(event, events.CallDtmf) and event.sequence > locked.routing.dtmf_sequence + 1


def _apply_event(locked: LockedCall, event: events.Event) -> None:
    routing = locked.routing
    match event:
        case events.CallIncoming() if not locked.legs:
            locked.add_leg(Leg(id=event.leg_id, member=None, state=Leg.State.RINGING))
            locked.add_step(CallStep.Kind.CALLED, locked.call.number.label)
            if block := enforce_block(locked.call.business_id, locked.call.remote):
                reject_blocked_call(locked, block)
            else:
                route_to_target(locked, locked.call.number.target)
        case events.CallAnswered():
            handle_leg_answer(locked, locked.get_leg(event.leg_id))
        case events.CallEnded():
            handle_leg_end(locked, locked.get_leg(event.leg_id), Leg.EndReason.HUNG_UP)
        case events.CallDtmf() if event.sequence > routing.dtmf_sequence:
            routing.dtmf_sequence = event.sequence
            if routing.phase == Phase.MENU:
                handle_digit(locked, event.digit)
        case events.PlaybackEnded() if event.playback_id == routing.announcement_id:
            handle_announcement_end(locked)
        case events.PlaybackEnded() if event.playback_id == routing.playback_id:
            routing.playback_id = None
            if routing.phase == Phase.MENU:
                handle_greeting_end(locked)
            elif routing.phase == Phase.VOICEMAIL_GREETING:
                play_beep(locked)
            elif routing.phase == Phase.VOICEMAIL_PROMPT:
                record_voicemail(locked)
            elif routing.phase == Phase.TEXT_SENT_PROMPT:
                end_call(locked)
        case events.RecordingReady() if event.recording_id == locked.call.voicemail_recording_id:
            handle_leg_end(locked, locked.get_remote_leg(), Leg.EndReason.HUNG_UP)
            if locked.call.state != Call.State.VOICEMAIL:
                locked.set_phase(Phase.VOICEMAIL_SAVING, timeout_seconds=0)
        case events.RecordingReady():
            mark_recording_stopped(locked, event.recording_id)
            recordings = locked.call.recordings.filter(pk=event.recording_id, audio="")
            if recordings.update(fetch_at=timezone.now()):
                # By name, since the task's module imports this one.
                task = signature("deskbell.calls.tasks.save_recording")
                enqueue_on_commit(task, event.recording_id)
