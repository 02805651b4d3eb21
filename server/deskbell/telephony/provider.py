"""The carrier interface. Routing is Deskbell's own code; a provider only runs legs and audio."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


class ProviderError(Exception):
    pass


class ProviderRefusedError(ProviderError):
    """The command was not carried out. `reason` is a sentence that users may read.

    `is_temporary` means that the same command may succeed later, as after a rate limit.
    """

    def __init__(self, reason: str, *, is_temporary: bool = False) -> None:
        super().__init__(reason)
        self.reason = reason
        self.is_temporary = is_temporary


class ProviderTimeoutError(ProviderError):
    """No response came within TELEPHONY_TIMEOUT_SECONDS. The outcome is unknown."""


class LegEndedError(ProviderError):
    """The command names a leg that has ended or never existed."""


class Prompt(StrEnum):
    """Audio that the provider supplies. RINGBACK and HOLD repeat until they are stopped."""

    MENU = "menu"
    VOICEMAIL = "voicemail"
    BEEP = "beep"
    TEXT_SENT = "text_sent"
    RECORDING = "recording"
    RINGBACK = "ringback"
    HOLD = "hold"


@dataclass(frozen=True)
class AvailableNumber:
    e164: str
    locality: str


@dataclass(frozen=True)
class ReportedNumber:
    caller_id: str
    report_count: int


@dataclass(frozen=True)
class PortSubmission:
    port_id: UUID
    e164: str
    carrier: str
    account_number: str
    pin: str = field(repr=False)
    holder_name: str


class TelephonyProvider(ABC):
    """Deskbell generates the ids in each command, and repeating a command has no further effect.

    `send_dtmf` is the one exception. Every method may raise ProviderRefusedError or
    ProviderTimeoutError, and one that takes a leg may raise LegEndedError. An implementation
    reports what happens by passing events to `deskbell.telephony.ingestion.ingest_event`.
    """

    @abstractmethod
    def search_numbers(self, *, query: str, limit: int) -> list[AvailableNumber]:
        """Return numbers for sale. `query` is a three-digit area code or a city."""

    @abstractmethod
    def buy_number(self, *, e164: str) -> None:
        """Acquire `e164`. Buying a number that Deskbell already holds succeeds."""

    @abstractmethod
    def release_number(self, *, e164: str) -> None:
        """Give up `e164`, and cancel its open port. This succeeds if there is neither."""

    @abstractmethod
    def submit_port(self, *, submission: PortSubmission) -> None:
        """Start moving a number from its current carrier. `port.status` events follow.

        A completed or rejected port is final. A resubmission has a new `port_id`.
        """

    @abstractmethod
    def list_spam_reports(self) -> list[ReportedNumber]:
        """Return the complete current list of numbers reported as spam."""

    @abstractmethod
    def send_sms(
        self,
        *,
        message_id: UUID,
        from_number: str,
        to_number: str,
        body: str,
        media_urls: Sequence[str] = (),
    ) -> None:
        """Send one text per `message_id`. `sms.status` events follow."""

    @abstractmethod
    def fetch_media(self, *, media_id: str) -> bytes:
        """Return the content of an attachment that `sms.received` listed."""

    @abstractmethod
    def answer_leg(self, *, leg_id: UUID) -> None:
        """Answer an incoming leg."""

    @abstractmethod
    def dial_leg(self, *, leg_id: UUID, from_number: str, to_number: str | None) -> None:
        """Start a leg to `to_number`, or with None, one that the app's VoiceClient connects to.

        `call.answered` follows when the party picks up or the app has connected.
        """

    @abstractmethod
    def hang_up_leg(self, *, leg_id: UUID) -> None:
        """End or reject one leg. A leg bridged to it stays up."""

    @abstractmethod
    def bridge_legs(self, *, leg_id: UUID, peer_leg_id: UUID) -> None:
        """Let two answered legs hear each other."""

    @abstractmethod
    def unbridge_leg(self, *, leg_id: UUID) -> None:
        """Separate the leg from its peer, if it has one. Both stay up."""

    @abstractmethod
    def transfer_call(self, *, leg_id: UUID, to_leg_id: UUID) -> None:
        """Bridge the leg to `to_leg_id` in place of any peer of either. Its recording goes on."""

    @abstractmethod
    def send_dtmf(self, *, leg_id: UUID, digit: str) -> None:
        """Play the tone of `digit` to the party on the leg."""

    @abstractmethod
    def list_active_legs(self) -> set[UUID]:
        """Return the id of every leg that has not ended."""

    @abstractmethod
    def play_audio(self, *, leg_id: UUID, playback_id: UUID, source: Prompt | str) -> None:
        """Play a prompt or a URL. `playback.ended` follows unless the playback is stopped."""

    @abstractmethod
    def stop_playback(self, *, leg_id: UUID, playback_id: UUID) -> None:
        """Stop the playback if it is still running."""

    @abstractmethod
    def start_recording(self, *, leg_id: UUID, recording_id: UUID) -> None:
        """Record both directions until stopped or the leg ends. `recording.ready` follows."""

    @abstractmethod
    def stop_recording(self, *, leg_id: UUID, recording_id: UUID) -> None:
        """Stop the recording if it is still running."""

    @abstractmethod
    def fetch_recording(self, *, recording_id: UUID) -> bytes:
        """Return a finished recording as WAV, MP3, AAC, Ogg or WebM, or else refuse."""


def get_telephony_provider() -> TelephonyProvider:
    provider_class: type[TelephonyProvider] = import_string(settings.TELEPHONY_PROVIDER)
    return provider_class()
