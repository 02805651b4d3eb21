from collections.abc import Sequence

from deskbell.notifications.messages import PushMessage
from deskbell.notifications.sender import PushResult, PushSender
from dev.models import SentPush


class FakePushSender(PushSender):
    """Stores each push for the simulator to show. It issues no tickets."""

    def send_message(self, *, push_tokens: Sequence[str], message: PushMessage) -> PushResult:
        fields = message.model_dump(exclude={"channel", "badge_count"})
        SentPush.objects.bulk_create(SentPush(push_token=token, **fields) for token in push_tokens)
        return PushResult()

    def find_unregistered_tickets(self, *, ticket_ids: Sequence[str]) -> set[str]:
        return set()
