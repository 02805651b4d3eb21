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


Command = AnswerLeg | DialLeg | HangUpLeg | BridgeLegs | PlayAudio | StopPlayback | StartRecording

COMMAND_ADAPTER: TypeAdapter[Command] = TypeAdapter(Annotated[Command, Field(discriminator="type")])
