from collections.abc import Sequence
from uuid import UUID

from django.db.models import F, Q, TextField, Value
from django.db.models.functions import Concat

from deskbell.telephony.provider import (
    AvailableNumber,
    PortSubmission,
    Prompt,
    ProviderRefusedError,
    ReportedNumber,
    TelephonyProvider,
)
from dev.carrier.audio import create_tone_wav
from dev.carrier.faults import inject_fault
from dev.carrier.inventory import is_in_inventory, search_inventory
from dev.carrier.legs import (
    connect_legs,
    end_leg,
    filter_live_legs,
    require_live_leg,
    stop_recordings,
)
from dev.carrier.playback import clear_playback, start_playback
from dev.carrier.ports import list_open_ports
from dev.carrier.spam import list_reported_numbers
from dev.carrier.texts import deliver_text
from dev.models import (
    CarrierLeg,
    CarrierMedia,
    CarrierNumber,
    CarrierPort,
    CarrierRecording,
    CarrierText,
)


class FakeTelephonyProvider(TelephonyProvider):
    """A carrier in PostgreSQL. `dev.carrier.outside` plays the parties at the far end."""

    def search_numbers(self, *, query: str, limit: int) -> list[AvailableNumber]:
        with inject_fault("search_numbers", phone_numbers=[query]):
            held_numbers = set(CarrierNumber.objects.values_list("e164", flat=True))
            numbers = search_inventory(query)
            return [number for number in numbers if number.e164 not in held_numbers][:limit]

    def buy_number(self, *, e164: str) -> None:
        with inject_fault("buy_number", phone_numbers=[e164]):
            if not is_in_inventory(e164):
                raise ProviderRefusedError("This number is not for sale.")
            CarrierNumber.objects.bulk_create([CarrierNumber(e164=e164)], ignore_conflicts=True)

    def release_number(self, *, e164: str) -> None:
        with inject_fault("release_number", phone_numbers=[e164]):
            CarrierNumber.objects.filter(e164=e164).delete()
            list_open_ports().filter(e164=e164).delete()

    def submit_port(self, *, submission: PortSubmission) -> None:
        with inject_fault("submit_port", phone_numbers=[submission.e164]):
            port = CarrierPort(
                id=submission.port_id,
                e164=submission.e164,
                carrier=submission.carrier,
                holder_name=submission.holder_name,
            )
            CarrierPort.objects.bulk_create([port], ignore_conflicts=True)

    def list_spam_reports(self) -> list[ReportedNumber]:
        with inject_fault("list_spam_reports"):
            return list_reported_numbers()

    def send_sms(
        self,
        *,
        message_id: UUID,
        from_number: str,
        to_number: str,
        body: str,
        media_urls: Sequence[str] = (),
    ) -> None:
        with inject_fault("send_sms", phone_numbers=[from_number, to_number]):
            deliver_text(
                CarrierText(
                    id=message_id,
                    from_number=from_number,
                    to_number=to_number,
                    body=body,
                    media_urls=list(media_urls),
                )
            )

    def fetch_media(self, *, media_id: str) -> bytes:
        with inject_fault("fetch_media"):
            media = CarrierMedia.objects.filter(id=media_id).first()
            if media is None:
                raise ProviderRefusedError("This attachment has expired.")
            return bytes(media.content)

    def answer_leg(self, *, leg_id: UUID) -> None:
        with inject_fault("answer_leg", leg_id=leg_id):
            legs = filter_live_legs(id=leg_id, kind=CarrierLeg.Kind.INBOUND)
            if not legs.update(state=CarrierLeg.State.ANSWERED):
                require_live_leg(leg_id)

    def dial_leg(self, *, leg_id: UUID, from_number: str, to_number: str | None) -> None:
        with inject_fault("dial_leg", phone_numbers=[from_number, to_number]):
            kind = CarrierLeg.Kind.APP if to_number is None else CarrierLeg.Kind.OUTBOUND
            leg = CarrierLeg(id=leg_id, kind=kind, from_number=from_number, to_number=to_number)
            CarrierLeg.objects.bulk_create([leg], ignore_conflicts=True)

    def hang_up_leg(self, *, leg_id: UUID) -> None:
        with inject_fault("hang_up_leg", leg_id=leg_id):
            end_leg(leg_id)

    def bridge_legs(self, *, leg_id: UUID, peer_leg_id: UUID) -> None:
        with inject_fault("bridge_legs", leg_id=leg_id):
            connect_legs(leg_id, peer_leg_id)

    def unbridge_leg(self, *, leg_id: UUID) -> None:
        with inject_fault("unbridge_leg", leg_id=leg_id):
            require_live_leg(leg_id)
            filter_live_legs().filter(Q(id=leg_id) | Q(peer_id=leg_id)).update(peer_id=None)

    def transfer_call(self, *, leg_id: UUID, to_leg_id: UUID) -> None:
        with inject_fault("transfer_call", leg_id=leg_id):
            connect_legs(leg_id, to_leg_id)

    def send_dtmf(self, *, leg_id: UUID, digit: str) -> None:
        with inject_fault("send_dtmf", leg_id=leg_id):
            digits = Concat(F("received_digits"), Value(digit), output_field=TextField())
            if not filter_live_legs(id=leg_id).update(received_digits=digits):
                require_live_leg(leg_id)

    def list_active_legs(self) -> set[UUID]:
        with inject_fault("list_active_legs"):
            return set(filter_live_legs().values_list("id", flat=True))

    def play_audio(self, *, leg_id: UUID, playback_id: UUID, source: Prompt | str) -> None:
        with inject_fault("play_audio", leg_id=leg_id):
            start_playback(leg_id=leg_id, playback_id=playback_id, source=source)

    def stop_playback(self, *, leg_id: UUID, playback_id: UUID) -> None:
        with inject_fault("stop_playback", leg_id=leg_id):
            clear_playback(leg_id=leg_id, playback_id=playback_id)

    def start_recording(self, *, leg_id: UUID, recording_id: UUID) -> None:
        with inject_fault("start_recording", leg_id=leg_id):
            require_live_leg(leg_id)
            CarrierRecording.objects.get_or_create(id=recording_id, leg_id=leg_id)

    def stop_recording(self, *, leg_id: UUID, recording_id: UUID) -> None:
        with inject_fault("stop_recording", leg_id=leg_id):
            stop_recordings(id=recording_id)

    def fetch_recording(self, *, recording_id: UUID) -> bytes:
        recording = CarrierRecording.objects.filter(id=recording_id).first()
        if recording is None or recording.stopped_at is None:
            raise ProviderRefusedError("This recording is not available.")
        leg = recording.leg
        with inject_fault("fetch_recording", phone_numbers=[leg.from_number, leg.to_number]):
            if leg.spoken_audio:
                with leg.spoken_audio.open("rb") as file:
                    return bytes(file.read())
            return create_tone_wav((recording.stopped_at - recording.created_at).total_seconds())
