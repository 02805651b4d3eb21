"""The socket.io server of one ASGI process. Clients only listen; they act through the API."""

import asyncio
from typing import Any

import socketio
from channels.db import database_sync_to_async
from django.core.handlers.asgi import ASGIHandler

from deskbell.accounts.tokens import authenticate_token
from deskbell.realtime.publishing import get_business_room, get_device_room, get_member_room
from deskbell.realtime.relay import relay_events


def create_asgi_application(django_application: ASGIHandler) -> socketio.ASGIApp:
    # The bearer token is the only credential, so the Origin header decides nothing.
    server = socketio.AsyncServer(
        async_mode="asgi", transports=["websocket"], cors_allowed_origins="*"
    )
    relay_tasks: list[asyncio.Task[None]] = []

    async def join_rooms(socket_id: str, _environ: dict[str, Any], auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        for room in await _get_rooms(token):
            await server.enter_room(socket_id, room)

    async def start_relay() -> None:
        relay_tasks.append(asyncio.create_task(relay_events(server)))

    async def stop_relay() -> None:
        relay_tasks.pop().cancel()

    server.on("connect", join_rooms)
    return socketio.ASGIApp(
        server, django_application, on_startup=start_relay, on_shutdown=stop_relay
    )


@database_sync_to_async
def _get_rooms(token: object) -> list[str]:
    device = authenticate_token(token) if isinstance(token, str) else None
    if device is None or not hasattr(device.user, "member"):
        raise socketio.exceptions.ConnectionRefusedError("unauthorized")
    member = device.user.member
    return [
        get_business_room(member.business_id),
        get_member_room(member.id),
        get_device_room(device.device_id),
    ]
