"""The parties at the far end of the fake carrier's legs, for tests and the simulator."""

from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction

from deskbell.telephony.events import CallAnswered, CallDtmf, CallIncoming
from dev.carrier.events import emit_event
from dev.carrier.legs import end_leg, filter_live_legs
from dev.models import CarrierLeg


def get_leg(leg_id: UUID) -> CarrierLeg:
    return CarrierLeg.objects.get(id=leg_id)


def place_call(*, from_number: str, to_number: str) -> UUID:
    """Call `to_number` with the caller ID `from_number`, and return the id of the caller's leg."""
    leg = CarrierLeg.objects.create(
        kind=CarrierLeg.Kind.INBOUND, from_number=from_number, to_number=to_number
    )
    emit_event(CallIncoming, leg_id=leg.id, from_number=from_number, to_number=to_number)
    return leg.id


@transaction.atomic
def press_key(leg_id: UUID, digit: str) -> None:
    """Press a key. On an ended leg it has no effect."""
    leg = filter_live_legs(id=leg_id).select_for_update().first()
    if leg is None:
        return
    leg.pressed_digits += digit
    leg.save(update_fields=["pressed_digits"])
    emit_event(CallDtmf, leg_id=leg.id, digit=digit, sequence=len(leg.pressed_digits))


def answer_leg(leg_id: UUID) -> None:
    """Pick up a dialed leg, as the outside party or the app. It has no effect unless it rings."""
    legs = filter_live_legs(id=leg_id, state=CarrierLeg.State.RINGING)
    if legs.exclude(kind=CarrierLeg.Kind.INBOUND).update(state=CarrierLeg.State.ANSWERED):
        emit_event(CallAnswered, leg_id=leg_id)


def speak_audio(leg_id: UUID, audio: bytes) -> None:
    """Make `audio` the content of the leg's recording, which is otherwise a chime."""
    leg = get_leg(leg_id)
    leg.spoken_audio.save(str(leg_id), ContentFile(audio), save=False)
    leg.save(update_fields=["spoken_audio"])


def hang_up(leg_id: UUID) -> None:
    end_leg(leg_id)
