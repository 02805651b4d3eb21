"""The socket.io server of one ASGI process. Clients only listen; they act through the API."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Any

import socketio
from channels.db import database_sync_to_async

from deskbell.accounts.models import DeviceToken
from deskbell.accounts.tokens import authenticate_token
from deskbell.realtime.publishing import get_business_room, get_device_room, get_member_room
from deskbell.realtime.relay import relay_events
from deskbell.realtime.revocation import check_tokens_periodically


def create_asgi_application(django_application: Callable[..., Awaitable[None]]) -> socketio.ASGIApp:
    # The bearer token is the only credential, so the Origin header decides nothing.
    server = socketio.AsyncServer(
        async_mode="asgi", transports=["websocket"], cors_allowed_origins="*"
    )
    background_tasks: list[asyncio.Task[None]] = []

    async def join_rooms(socket_id: str, _environ: dict[str, Any], auth: object = None) -> None:
        device = await _authenticate_member(auth.get("token") if isinstance(auth, dict) else None)
        await server.save_session(socket_id, {"device_id": device.device_id})
        member = device.user.member
        await server.enter_room(socket_id, get_business_room(member.business_id))
        await server.enter_room(socket_id, get_member_room(member.id))
        await server.enter_room(socket_id, get_device_room(device.device_id))

    async def start_tasks() -> None:
        background_tasks.append(asyncio.create_task(relay_events(server)))
        background_tasks.append(asyncio.create_task(check_tokens_periodically(server)))

    async def stop_tasks() -> None:
        while background_tasks:
            background_tasks.pop().cancel()

    server.on("connect", join_rooms)
    return socketio.ASGIApp(
        server, django_application, on_startup=start_tasks, on_shutdown=stop_tasks
    )


@database_sync_to_async
def _authenticate_member(token: object) -> DeviceToken:
    device = authenticate_token(token) if isinstance(token, str) else None
    if device is None or not hasattr(device.user, "member"):
        raise socketio.exceptions.ConnectionRefusedError("unauthorized")
    return device
