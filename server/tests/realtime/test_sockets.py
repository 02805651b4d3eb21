"""Real sockets against the ASGI application on loopback, with events through real Redis."""

import asyncio
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
import socketio
import uvicorn
from channels.db import database_sync_to_async
from channels.layers import DEFAULT_CHANNEL_LAYER
from django.core.asgi import get_asgi_application
from django.utils import timezone
from redis import Redis, RedisError

from config.settings import CHANNEL_LAYERS
from deskbell.accounts.devices import revoke_removed_member_devices, sign_out_device
from deskbell.accounts.tokens import authenticate_token, issue_token
from deskbell.realtime import relay, revocation
from deskbell.realtime.publishing import (
    RELAY_GROUP,
    get_business_room,
    get_member_room,
    publish_event,
)
from deskbell.realtime.server import create_asgi_application
from tests.factories import MemberFactory, UserFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10

create_member = database_sync_to_async(MemberFactory)
create_token = database_sync_to_async(issue_token)
publish = database_sync_to_async(publish_event)


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate():
            await asyncio.sleep(0.01)


@pytest.fixture
def redis(settings):
    with Redis.from_url(settings.REDIS_URL) as client:
        yield client


@pytest.fixture
async def server_url(settings, monkeypatch, redis):
    layer = CHANNEL_LAYERS[DEFAULT_CHANNEL_LAYER]
    namespace = settings.REDIS_NAMESPACE
    hosts = [{**host, "client_name": namespace} for host in layer["CONFIG"]["hosts"]]
    # A relay's subscription outlives its test.
    prefix = f"{namespace}:{uuid4()}"
    layer_options = {"hosts": hosts, "prefix": prefix}
    settings.CHANNEL_LAYERS = {DEFAULT_CHANNEL_LAYER: {**layer, "CONFIG": layer_options}}
    monkeypatch.setattr(relay, "HEARTBEAT_SECONDS", 0.05)
    application = create_asgi_application(get_asgi_application())
    server = uvicorn.Server(uvicorn.Config(application, port=0, log_config=None))
    server_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started and redis.pubsub_channels(f"{prefix}*{RELAY_GROUP}"))
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    await server_task


@pytest.fixture
async def connect_client(server_url):
    async with AsyncExitStack() as stack:

        async def connect(token):
            client = socketio.AsyncClient(reconnection=False)
            client.events = []
            client.on("*", lambda name, payload: client.events.append((name, payload)))
            stack.push_async_callback(client.disconnect)
            await client.connect(server_url, auth={"token": token}, transports=["websocket"])
            return client

        yield connect


async def test_member_receives_a_camel_case_event(connect_client):
    member = await create_member()
    client = await connect_client(await create_token(user=member.user))

    await publish("member.updated", {"is_on_call": True}, rooms=[get_member_room(member.id)])

    await wait_until(lambda: client.events)
    assert client.events == [("member.updated", {"isOnCall": True})]


async def test_event_reaches_no_one_outside_its_rooms(connect_client):
    member, stranger = await create_member(), await create_member()
    teammate = await create_member(business=member.business)
    client = await connect_client(await create_token(user=member.user))

    await publish("for.stranger", {}, rooms=[get_business_room(stranger.business_id)])
    await publish("for.teammate", {}, rooms=[get_member_room(teammate.id)])
    await publish("for.nobody", {}, rooms=[])
    await publish("for.team", {}, rooms=[get_business_room(member.business_id)])

    await wait_until(lambda: client.events)
    assert client.events == [("for.team", {})]


@pytest.mark.parametrize("token", ["unknown", None, 7])
async def test_invalid_token_is_refused(connect_client, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_client(token)


async def test_user_without_a_business_is_refused(connect_client):
    token = await create_token(user=await database_sync_to_async(UserFactory)())

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_client(token)


async def test_signing_out_closes_the_socket(connect_client):
    token = await create_token(user=(await create_member()).user)
    client = await connect_client(token)

    await database_sync_to_async(lambda: sign_out_device(device=authenticate_token(token)))()

    await wait_until(lambda: not client.connected)
    assert not client.connected


async def test_removal_closes_every_socket_of_the_member(connect_client):
    member = await create_member()
    clients = [await connect_client(await create_token(user=member.user)) for _ in range(2)]

    await database_sync_to_async(revoke_removed_member_devices)(user_id=member.user_id)

    await wait_until(lambda: not any(client.connected for client in clients))
    assert [client.events for client in clients] == [[], []]


async def simulate_redis_outage(monkeypatch):
    failed_messages = []

    async def fail_send(_self, _channel, message):
        failed_messages.append(message)
        raise RedisError("Connection refused")

    with monkeypatch.context() as patch:
        patch.setattr("channels_redis.pubsub.RedisPubSubLoopLayer.send", fail_send)
        await wait_until(lambda: failed_messages)


async def test_clients_are_told_to_resync_after_a_redis_outage(connect_client, monkeypatch):
    client = await connect_client(await create_token(user=(await create_member()).user))

    await simulate_redis_outage(monkeypatch)

    await wait_until(lambda: client.events)
    assert client.events == [("resync", {})]


async def test_clients_are_told_to_resync_after_a_reconnect_between_heartbeats(
    connect_client, redis, settings
):
    client = await connect_client(await create_token(user=(await create_member()).user))

    for subscriber in redis.client_list(_type="pubsub"):
        if subscriber["name"] == settings.REDIS_NAMESPACE:
            redis.client_kill_filter(_id=subscriber["id"])

    await wait_until(lambda: client.events)
    assert client.events[0] == ("resync", {})


async def test_token_revoked_during_a_redis_outage_closes_its_socket(connect_client, monkeypatch):
    member = await create_member()
    client = await connect_client(await create_token(user=member.user))
    await database_sync_to_async(lambda: member.user.device_tokens.all().delete())()

    await simulate_redis_outage(monkeypatch)

    await wait_until(lambda: not client.connected)
    assert client.events == []


@pytest.fixture
def shorten_token_check(monkeypatch):
    monkeypatch.setattr(revocation, "TOKEN_CHECK_SECONDS", 0.05)


@pytest.mark.usefixtures("shorten_token_check")
async def test_only_the_socket_of_an_expired_token_is_closed(connect_client):
    member, other_member = await create_member(), await create_member()
    other_client = await connect_client(await create_token(user=other_member.user))
    client = await connect_client(await create_token(user=member.user))

    await database_sync_to_async(member.user.device_tokens.update)(expires_at=timezone.now())

    await wait_until(lambda: not client.connected)
    assert other_client.connected
