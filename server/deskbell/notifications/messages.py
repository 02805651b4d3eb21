from enum import StrEnum

from pydantic import BaseModel


class PushChannel(StrEnum):
    """The Android notification channels that the app creates."""

    INCOMING_CALLS = "incoming-calls"
    MISSED_CALLS = "missed-calls"
    MESSAGES = "messages"
    ACCOUNT = "account"


class PushMessage(BaseModel, frozen=True):
    title: str
    body: str
    data: dict[str, str]
    channel: PushChannel
    # None keeps the push service's default lifetime.
    ttl_seconds: int | None = None
    # The number on the iOS app icon. None leaves it as it is.
    badge_count: int | None = None
