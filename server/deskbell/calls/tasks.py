from uuid import UUID

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from deskbell.calls.models import Call, Leg, QueuedCommand, Recording, RoutingState
from deskbell.calls.recordings import store_recording
from deskbell.calls.routing.deadlines import handle_deadline
from deskbell.calls.routing.legs import handle_leg_end
from deskbell.calls.routing.provider_events import apply_pending_events, hang_up_orphaned_leg
from deskbell.calls.routing.transactions import change_call, send_queued_commands
from deskbell.calls.voicemails import store_voicemail
from deskbell.core.jobs import enqueue_on_commit
from deskbell.telephony.provider import get_telephony_provider


@shared_task
def apply_leg_events(leg_id: UUID) -> None:
    apply_pending_events(leg_id)


@shared_task
def expire_deadline(call_id: UUID) -> None:
    """Act on the stored deadline if it has passed, so an outdated or repeated task is harmless."""
    expired_state = RoutingState.objects.filter(call_id=call_id, deadline_at__lte=timezone.now())
    if not expired_state.exists():
        return
    with change_call(call_id) as locked:
        if locked.routing.deadline_at and locked.routing.deadline_at <= timezone.now():
            if locked.routing.phase == RoutingState.Phase.VOICEMAIL_SAVING:
                enqueue_on_commit(save_voicemail, call_id)
            handle_deadline(locked)


@shared_task
def save_voicemail(call_id: UUID) -> None:
    store_voicemail(call_id)


@shared_task
def save_recording(recording_id: UUID) -> None:
    store_recording(recording_id)


@shared_task
def send_commands(call_id: UUID) -> None:
    send_queued_commands(call_id)


@shared_task
def sweep_calls() -> None:
    """Pick up what a dead process, a lost event or a provider timeout left behind."""
    now = timezone.now()
    for call_id in RoutingState.objects.filter(deadline_at__lte=now).values_list("pk", flat=True):
        expire_deadline.delay(call_id)
    for recording_id in Recording.objects.filter(fetch_at__lte=now).values_list("pk", flat=True):
        save_recording.delay(recording_id)
    overdue_commands = QueuedCommand.objects.filter(retry_at__lte=now)
    for call_id in set(overdue_commands.values_list("call_id", flat=True)):
        send_commands.delay(call_id)


@shared_task
def reconcile_legs() -> None:
    """Repair the effects of a lost `call.ended` event or a failed hang-up."""
    # Read before asking the provider, so that each of these legs existed there by then.
    established_legs = list(
        Leg.objects.exclude(state=Leg.State.ENDED).filter(
            Q(state=Leg.State.CONNECTED) | Q(member=None, call__direction=Call.Direction.IN)
        )
    )
    active_leg_ids = get_telephony_provider().list_active_legs()
    for leg in established_legs:
        if leg.id not in active_leg_ids:
            with change_call(leg.call_id) as locked:
                handle_leg_end(locked, locked.get_leg(leg.id), Leg.EndReason.HUNG_UP)
    for leg in Leg.objects.filter(pk__in=active_leg_ids, state=Leg.State.ENDED):
        hang_up_orphaned_leg(leg.id)


@shared_task
def end_removed_member_legs() -> None:
    """Runs after a removal, and as a sweep for a leg that began to ring during one."""
    legs = Leg.objects.exclude(state=Leg.State.ENDED).filter(member__removed_at__isnull=False)
    for leg_id, call_id in legs.values_list("id", "call_id"):
        with change_call(call_id) as locked:
            leg = locked.get_leg(leg_id)
            # A call with no participant sends its missed-call push to everyone on the number.
            call = locked.call
            call.participant_ids = [
                member_id for member_id in call.participant_ids if member_id != leg.member_id
            ]
            is_ringing = leg.state == Leg.State.RINGING
            reason = Leg.EndReason.NO_ANSWER if is_ringing else Leg.EndReason.HUNG_UP
            handle_leg_end(locked, leg, reason)
