import time
from collections.abc import Iterable
from uuid import UUID

from deskbell.core.jobs import enqueue_on_commit
from deskbell.notifications.messages import PushMessage
from deskbell.notifications.tasks import deliver_push


def send_push(*, member_ids: Iterable[UUID], message: PushMessage) -> None:
    """After the commit, send `message` to every signed-in device of `member_ids`."""
    if recipient_ids := list(member_ids):
        enqueue_on_commit(deliver_push, recipient_ids, message.model_dump(mode="json"), time.time())
