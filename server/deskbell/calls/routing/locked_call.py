from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID, uuid4

from django.utils import timezone

from deskbell.businesses.models import Member
from deskbell.calls.models import Call, CallStep, Leg, QueuedCommand, RoutingState
from deskbell.calls.routing.commands import AnswerLeg, Command, HangUpLeg, PlayAudio, StopPlayback
from deskbell.telephony.provider import Prompt

# The sweep sends a command that is still queued after this long.
COMMAND_RETRY_DELAY = timedelta(seconds=2)

END_STEP_KINDS = {
    Leg.EndReason.HUNG_UP: CallStep.Kind.HUNG_UP,
    Leg.EndReason.DECLINED: CallStep.Kind.DECLINED,
    Leg.EndReason.NO_ANSWER: CallStep.Kind.NO_ANSWER,
    Leg.EndReason.FAILED: CallStep.Kind.FAILED,
}


class LockedCall:
    """A call under its row lock, with the changes made to it. `save_changes` writes them."""

    def __init__(self, call: Call) -> None:
        self.call = call
        self.routing = call.routing if hasattr(call, "routing") else RoutingState(call=call)
        self.legs = list(call.legs.select_related("member"))
        # When the input being applied took place. A provider event replaces it with its own time.
        self.occurred_at = timezone.now()
        self.new_steps: list[CallStep] = []
        self.new_commands: list[Command] = []
        self.changed_legs: dict[UUID, Leg] = {}
        self.has_new_deadline = False
        self.previous_phase = self.routing.phase

    def get_remote_leg(self) -> Leg:
        return next(leg for leg in self.legs if leg.member is None)

    def get_leg(self, leg_id: UUID) -> Leg:
        return next(leg for leg in self.legs if leg.id == leg_id)

    def list_member_legs(self, *states: Leg.State) -> list[Leg]:
        return [leg for leg in self.legs if leg.member is not None and leg.state in states]

    def find_member_leg(self, member: Member | None, *states: Leg.State) -> Leg | None:
        return next((leg for leg in self.list_member_legs(*states) if leg.member == member), None)

    def add_leg(self, leg: Leg) -> None:
        leg.call = self.call
        leg.position = len(self.legs)
        self.legs.append(leg)
        self.changed_legs[leg.id] = leg

    def set_leg_state(self, leg: Leg, state: Leg.State) -> None:
        leg.state = state
        self.changed_legs[leg.id] = leg

    def end_leg(self, leg: Leg, reason: Leg.EndReason) -> None:
        if leg.state == Leg.State.ENDED:
            return
        if leg.member is None or leg.state in Leg.BUSY_STATES:
            self.queue_command(HangUpLeg(leg_id=leg.id))
        leg.end_reason = reason
        self.set_leg_state(leg, Leg.State.ENDED)

    def add_participants(self, members: Iterable[Member]) -> None:
        member_ids = {member.id for member in members}
        self.call.participant_ids = sorted(member_ids.union(self.call.participant_ids))

    def add_step(self, kind: CallStep.Kind, *names: str, digits: str = "") -> None:
        self.new_steps.append(
            CallStep(
                call=self.call,
                kind=kind,
                names=list(names),
                digits=digits,
                occurred_at=self.occurred_at,
            )
        )

    def add_end_step(self, leg: Leg, reason: Leg.EndReason) -> None:
        self.add_step(END_STEP_KINDS[reason], *leg.list_names())

    def set_phase(self, phase: RoutingState.Phase, *, timeout_seconds: float | None = None) -> None:
        self.routing.phase = phase
        self.has_new_deadline = timeout_seconds is not None
        self.routing.deadline_at = (
            None if timeout_seconds is None else timezone.now() + timedelta(seconds=timeout_seconds)
        )

    def queue_command(self, command: Command) -> None:
        self.new_commands.append(command)

    def answer_caller(self) -> None:
        """Answer the incoming leg, unless it is answered already."""
        leg = self.get_remote_leg()
        if leg.state == Leg.State.RINGING:
            self.queue_command(AnswerLeg(leg_id=leg.id))
            self.set_leg_state(leg, Leg.State.CONNECTED)

    def play_audio(self, source: Prompt | str) -> None:
        """Play `source` to the party who is waiting, in place of what they hear now."""
        self.stop_playback()
        self.routing.playback_id = uuid4()
        self.queue_command(
            PlayAudio(
                leg_id=self._get_waiting_leg().id,
                playback_id=self.routing.playback_id,
                source=source,
            )
        )

    def stop_playback(self) -> None:
        if self.routing.playback_id is not None:
            self.queue_command(
                StopPlayback(
                    leg_id=self._get_waiting_leg().id, playback_id=self.routing.playback_id
                )
            )
            self.routing.playback_id = None

    def _get_waiting_leg(self) -> Leg:
        """Return the leg that started the call until it is answered, and then the remote one."""
        return self.legs[0] if self.call.answered_at is None else self.get_remote_leg()

    def save_changes(self) -> None:
        self.call.version += 1
        self.call.save()
        if self.routing.phase == RoutingState.Phase.FINISHED:
            RoutingState.objects.filter(call=self.call).delete()
        else:
            self.routing.save(force_insert=self.previous_phase == RoutingState.Phase.FINISHED)
        Leg.objects.bulk_create(
            self.changed_legs.values(),
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=["state", "end_reason", "device_id"],
        )
        CallStep.objects.bulk_create(self.new_steps)
        retry_at = timezone.now() + COMMAND_RETRY_DELAY
        QueuedCommand.objects.bulk_create(
            QueuedCommand(
                call=self.call, payload=command.model_dump(mode="json"), retry_at=retry_at
            )
            for command in self.new_commands
        )
