"""What a provider reports. An event may arrive early, twice, out of order or never."""

import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, BeforeValidator, Field, TypeAdapter

# Text from the outside world. PostgreSQL can store neither NUL nor a lone surrogate.
OutsideText = Annotated[
    str, BeforeValidator(lambda text: re.sub("[\0\ud800-\udfff]", "\ufffd", text))
]


class BaseEvent(BaseModel, frozen=True):
    event_id: str
    occurred_at: AwareDatetime


class LegEvent(BaseEvent, frozen=True):
    leg_id: UUID


class CallIncoming(LegEvent, frozen=True):
    type: Literal["call.incoming"] = "call.incoming"
    from_number: OutsideText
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


class Media(BaseModel, frozen=True):
    media_id: str
    content_type: OutsideText
    file_name: OutsideText = ""


class SmsReceived(BaseEvent, frozen=True):
    type: Literal["sms.received"] = "sms.received"
    from_number: OutsideText
    to_number: str
    body: OutsideText
    media: tuple[Media, ...] = ()


class SmsStatus(BaseEvent, frozen=True):
    """`message_id` is the one passed to `send_sms`. `failure_reason` applies to a failed text."""

    type: Literal["sms.status"] = "sms.status"
    message_id: UUID
    state: Literal["sent", "delivered", "failed"]
    failure_reason: Literal["landline", "carrier_blocked", "unreachable"] = "unreachable"


class PortStatus(BaseEvent, frozen=True):
    """`port_id` is the one passed to `submit_port`. Users read `reject_reason`."""

    type: Literal["port.status"] = "port.status"
    port_id: UUID
    e164: str
    state: Literal["in_review", "approved", "completed", "rejected"]
    reject_reason: OutsideText = ""


Event = (
    CallIncoming
    | CallAnswered
    | CallEnded
    | CallDtmf
    | PlaybackEnded
    | RecordingReady
    | SmsReceived
    | SmsStatus
    | PortStatus
)

EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="type")])
