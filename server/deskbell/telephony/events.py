"""What a provider reports. An event may arrive early, twice, out of order or never."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter


class BaseEvent(BaseModel, frozen=True):
    event_id: str
    occurred_at: AwareDatetime


class LegEvent(BaseEvent, frozen=True):
    leg_id: UUID


class CallIncoming(LegEvent, frozen=True):
    type: Literal["call.incoming"] = "call.incoming"
    from_number: str
    to_number: str


class CallAnswered(LegEvent, frozen=True):
    type: Literal["call.answered"] = "call.answered"


class CallEnded(LegEvent, frozen=True):
    type: Literal["call.ended"] = "call.ended"


class CallDtmf(LegEvent, frozen=True):
    """`sequence` counts a leg's key presses from 1."""

    type: Literal["call.dtmf"] = "call.dtmf"
    digit: str = Field(pattern=r"^[0-9*#]$")
    sequence: int


class PlaybackEnded(LegEvent, frozen=True):
    type: Literal["playback.ended"] = "playback.ended"
    playback_id: UUID


class RecordingReady(LegEvent, frozen=True):
    type: Literal["recording.ready"] = "recording.ready"
    recording_id: UUID


Event = CallIncoming | CallAnswered | CallEnded | CallDtmf | PlaybackEnded | RecordingReady

EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="type")])
