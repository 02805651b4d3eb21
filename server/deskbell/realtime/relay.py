"""Relays published events from the channel layer to this process's sockets."""

import asyncio
import json
import logging
from collections.abc import Callable, Iterator
from itertools import count
from typing import Any

import socketio
from channels import DEFAULT_CHANNEL_LAYER
from channels_redis.pubsub import RedisPubSubChannelLayer
from django.conf import settings
from redis import RedisError
from redis.asyncio import Connection

from deskbell.realtime.publishing import RELAY_GROUP
from deskbell.realtime.revocation import disconnect_invalid_devices

logger = logging.getLogger(__name__)

HEARTBEAT_SECONDS = 1.0


async def relay_events(server: socketio.AsyncServer) -> None:
    """Relay until cancelled.

    Sockets stay connected while Redis is down, and miss events. The relay therefore sends itself
    numbered heartbeats. When it finds that one was lost, it closes the sockets that were revoked in
    the meantime and emits `resync` to the others. A reconnect can lose events between two
    heartbeats, so it skips a number.
    """
    sequences = count()
    layer = _create_layer(on_reconnect=lambda: next(sequences))
    channel = await _subscribe_channel(layer)
    heartbeat_task = asyncio.create_task(_send_heartbeats(layer, channel, sequences))
    expected_sequence = 0
    try:
        while True:
            message = await layer.receive(channel)
            if message["type"] == "heartbeat":
                if message["sequence"] > expected_sequence:
                    await disconnect_invalid_devices(server)
                    await server.emit("resync", {})
                expected_sequence = message["sequence"] + 1
            else:
                await _deliver_message(server, message)
    finally:
        heartbeat_task.cancel()


def _create_layer(*, on_reconnect: Callable[[], object]) -> Any:
    """Return a copy of the default layer. redis-py would otherwise reconnect it silently."""
    known_connections: set[Connection] = set()

    async def initialize_connection(connection: Connection) -> None:
        await connection.on_connect()
        if connection in known_connections:
            on_reconnect()
        known_connections.add(connection)

    config = settings.CHANNEL_LAYERS[DEFAULT_CHANNEL_LAYER]["CONFIG"]
    hosts = [{**host, "redis_connect_func": initialize_connection} for host in config["hosts"]]
    return RedisPubSubChannelLayer(**{**config, "hosts": hosts})


async def _subscribe_channel(layer: Any) -> str:
    while True:
        try:
            channel: str = await layer.new_channel()
            await layer.group_add(RELAY_GROUP, channel)
        except RedisError as error:
            logger.warning("Subscribing to group=%s failed: %s", RELAY_GROUP, error)
            await asyncio.sleep(HEARTBEAT_SECONDS)
        else:
            return channel


async def _send_heartbeats(layer: Any, channel: str, sequences: Iterator[int]) -> None:
    for sequence in sequences:
        try:
            await layer.send(channel, {"type": "heartbeat", "sequence": sequence})
        except RedisError as error:
            logger.warning("Sending heartbeat sequence=%d failed: %s", sequence, error)
        await asyncio.sleep(HEARTBEAT_SECONDS)


async def _deliver_message(server: socketio.AsyncServer, message: dict[str, Any]) -> None:
    try:
        if message["type"] == "emit":
            await server.emit(message["name"], json.loads(message["json"]), to=message["rooms"])
        else:
            for socket_id, _ in list(server.manager.get_participants("/", message["room"])):
                await server.disconnect(socket_id)
    except Exception:
        logger.exception("Delivering a message of type=%s failed", message["type"])
