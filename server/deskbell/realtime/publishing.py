"""Sends socket events from any process. Each ASGI process relays them to its own sockets."""

import asyncio
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cache
from threading import Thread
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import models, transaction

from deskbell.core.renderers import CamelCaseJSONRenderer
from deskbell.realtime.models import PendingPublication

RELAY_GROUP = "socket-events"
SEND_TIMEOUT_SECONDS = 2


class Resource(models.TextChoices):
    """A list that clients refetch on `resource.changed`."""

    MEMBERS = "members"
    NUMBERS = "numbers"
    PORTS = "ports"
    MENUS = "menus"
    RING_GROUPS = "ring-groups"
    GREETINGS = "greetings"
    CONTACTS = "contacts"
    MEMOS = "memos"
    CALL_SUMMARY = "call-summary"
    SAVED_REPLIES = "saved-replies"
    BLOCKED_NUMBERS = "blocked-numbers"
    BUSINESS = "business"
    SESSION = "session"
    BILLING = "billing"
    SCHEDULE = "schedule"


@dataclass(frozen=True)
class SocketEvent:
    """SocketEventsSerializer declares the `payload` of each `name`."""

    name: str
    payload: Mapping[str, Any]
    rooms: list[str]


def get_business_room(business_id: UUID) -> str:
    return f"business:{business_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_device_room(device_id: UUID) -> str:
    return f"device:{device_id}"


def publish_event(name: str, payload: Mapping[str, Any], *, rooms: Iterable[str]) -> None:
    publish_events([SocketEvent(name, payload, list(rooms))])


def publish_events(events: Iterable[SocketEvent]) -> None:
    """Emit `events` in order after the commit. Together they take one insert and one delete."""
    # socket.io would broadcast to every business when given no room.
    addressed_events = [event for event in events if event.rooms]
    if not addressed_events:
        return
    messages = [_build_message(event) for event in addressed_events]
    rooms = {room for event in addressed_events for room in event.rooms}
    publication = PendingPublication.objects.create(rooms=list(rooms))

    def send_events() -> None:
        for message in messages:
            _send_message(message)
        publication.delete()

    transaction.on_commit(send_events, robust=True)


def publish_resource_change(business_id: UUID, *resources: Resource) -> None:
    """Tell the whole team to refetch `resources`. The event carries no data."""
    rooms = [get_business_room(business_id)]
    publish_events(
        SocketEvent("resource.changed", {"resource": resource}, rooms) for resource in resources
    )


def publish_member_resource_change(member_id: UUID, resource: Resource) -> None:
    """Tell only the devices of `member_id` to refetch `resource`."""
    publish_event("resource.changed", {"resource": resource}, rooms=[get_member_room(member_id)])


def disconnect_device(device_id: UUID) -> None:
    message = {"type": "disconnect", "room": get_device_room(device_id)}
    transaction.on_commit(lambda: _send_message(message), robust=True)


def _build_message(event: SocketEvent) -> dict[str, Any]:
    payload_json = CamelCaseJSONRenderer().render(event.payload)
    return {"type": "emit", "name": event.name, "json": payload_json, "rooms": event.rooms}


def _send_message(message: dict[str, Any]) -> None:
    coroutine = channel_layers[DEFAULT_CHANNEL_LAYER].group_send(RELAY_GROUP, message)
    asyncio.run_coroutine_threadsafe(coroutine, _get_event_loop()).result(SEND_TIMEOUT_SECONDS)


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """Return this process's publishing loop. `async_to_sync` would reconnect for each event."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, daemon=True).start()
    return loop
