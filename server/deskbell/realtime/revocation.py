"""Closes the sockets whose token has expired, or whose `disconnect` message was lost."""

import asyncio
import logging
from collections.abc import Collection
from uuid import UUID

import socketio
from channels.db import database_sync_to_async

from deskbell.accounts.tokens import list_valid_devices

logger = logging.getLogger(__name__)

TOKEN_CHECK_SECONDS = 15.0


async def check_tokens_periodically(server: socketio.AsyncServer) -> None:
    while True:
        await asyncio.sleep(TOKEN_CHECK_SECONDS)
        await disconnect_invalid_devices(server)


async def disconnect_invalid_devices(server: socketio.AsyncServer) -> None:
    """A failure is logged, so that it stops neither the relay nor the next check."""
    try:
        device_ids = await _get_device_ids_by_socket(server)
        valid_ids = await _select_valid_ids(set(device_ids.values()))
        for socket_id, device_id in device_ids.items():
            if device_id not in valid_ids:
                await server.disconnect(socket_id)
    except Exception:
        logger.exception("Checking the tokens of connected sockets failed")


async def _get_device_ids_by_socket(server: socketio.AsyncServer) -> dict[str, UUID]:
    sessions = {
        socket_id: await server.get_session(socket_id)
        for socket_id, _ in list(server.manager.get_participants("/", None))
    }
    # The session is empty until the socket has authenticated.
    return {socket_id: session["device_id"] for socket_id, session in sessions.items() if session}


@database_sync_to_async
def _select_valid_ids(device_ids: Collection[UUID]) -> set[UUID]:
    devices = list_valid_devices().filter(device_id__in=device_ids)
    return set(devices.values_list("device_id", flat=True))
