from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass, field

from django.conf import settings
from django.utils.module_loading import import_string

from deskbell.notifications.messages import PushMessage


@dataclass
class PushResult:
    """The outcome of one send. A token that is in none of the fields was rejected for good."""

    tokens_by_ticket_id: dict[str, str] = field(default_factory=dict)
    unregistered_tokens: list[str] = field(default_factory=list)
    retryable_tokens: list[str] = field(default_factory=list)


class PushSender(ABC):
    @abstractmethod
    def send_message(self, *, push_tokens: Sequence[str], message: PushMessage) -> PushResult:
        """Make one attempt to send `message` to each of `push_tokens`."""

    @abstractmethod
    def find_unregistered_tickets(self, *, ticket_ids: Sequence[str]) -> set[str]:
        """Return the `ticket_ids` whose receipt reports that the device is unregistered."""


def get_push_sender() -> PushSender:
    sender_class: type[PushSender] = import_string(settings.PUSH_SENDER)
    return sender_class()
