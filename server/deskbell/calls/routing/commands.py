"""Provider commands in a form that can be stored until they are sent."""

from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from deskbell.telephony.provider import Prompt, TelephonyProvider


class LegCommand(BaseModel, frozen=True):
    # Whether the leg is useless when the provider does not carry the command out.
    is_essential: ClassVar[bool] = True

    leg_id: UUID


class AnswerLeg(LegCommand, frozen=True):
    type: Literal["answer_leg"] = "answer_leg"

    def send(self, provider: TelephonyProvider) -> None:
        provider.answer_leg(leg_id=self.leg_id)


class DialLeg(LegCommand, frozen=True):
    type: Literal["dial_leg"] = "dial_leg"
    from_number: str
    to_number: str | None

    def send(self, provider: TelephonyProvider) -> None:
        provider.dial_leg(
            leg_id=self.leg_id, from_number=self.from_number, to_number=self.to_number
        )


class HangUpLeg(LegCommand, frozen=True):
    is_essential = False

    type: Literal["hang_up_leg"] = "hang_up_leg"

    def send(self, provider: TelephonyProvider) -> None:
        provider.hang_up_leg(leg_id=self.leg_id)


class BridgeLegs(LegCommand, frozen=True):
    type: Literal["bridge_legs"] = "bridge_legs"
    peer_leg_id: UUID

    def send(self, provider: TelephonyProvider) -> None:
        provider.bridge_legs(leg_id=self.leg_id, peer_leg_id=self.peer_leg_id)


class PlayAudio(LegCommand, frozen=True):
    is_essential = False

    type: Literal["play_audio"] = "play_audio"
    playback_id: UUID
    source: Prompt | str = Field(union_mode="left_to_right")

    def send(self, provider: TelephonyProvider) -> None:
        provider.play_audio(leg_id=self.leg_id, playback_id=self.playback_id, source=self.source)


class StopPlayback(LegCommand, frozen=True):
    is_essential = False

    type: Literal["stop_playback"] = "stop_playback"
    playback_id: UUID

    def send(self, provider: TelephonyProvider) -> None:
        provider.stop_playback(leg_id=self.leg_id, playback_id=self.playback_id)


class StartRecording(LegCommand, frozen=True):
    type: Literal["start_recording"] = "start_recording"
    recording_id: UUID

    def send(self, provider: TelephonyProvider) -> None:
        provider.start_recording(leg_id=self.leg_id, recording_id=self.recording_id)


class StartCallRecording(StartRecording, frozen=True):
    """Unlike a voicemail, a conversation goes on without its recording."""

    is_essential = False

    type: Literal["start_call_recording"] = "start_call_recording"  # type: ignore[assignment]


class StopRecording(LegCommand, frozen=True):
    """Essential, because a caller must not stay recorded after the indicator has gone out."""

    type: Literal["stop_recording"] = "stop_recording"
    recording_id: UUID

    def send(self, provider: TelephonyProvider) -> None:
        provider.stop_recording(leg_id=self.leg_id, recording_id=self.recording_id)


class UnbridgeLeg(LegCommand, frozen=True):
    type: Literal["unbridge_leg"] = "unbridge_leg"

    def send(self, provider: TelephonyProvider) -> None:
        provider.unbridge_leg(leg_id=self.leg_id)


class TransferCall(LegCommand, frozen=True):
    type: Literal["transfer_call"] = "transfer_call"
    remote_leg_id: UUID
    # The call's `transferred_from` before this command, which a failure restores.
    previous_transferrer_id: UUID | None = None

    def send(self, provider: TelephonyProvider) -> None:
        provider.transfer_call(leg_id=self.remote_leg_id, to_leg_id=self.leg_id)


Command = (
    AnswerLeg
    | DialLeg
    | HangUpLeg
    | BridgeLegs
    | UnbridgeLeg
    | TransferCall
    | PlayAudio
    | StopPlayback
    | StartRecording
    | StartCallRecording
    | StopRecording
)

COMMAND_ADAPTER: TypeAdapter[Command] = TypeAdapter(Annotated[Command, Field(discriminator="type")])
