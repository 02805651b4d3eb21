"""The faults. Each function returns how many things it hit, and 0 if it had no effect."""

import asyncio
import signal
import time
from contextlib import suppress
from typing import Any

from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import connection
from redis import Redis

from dev.carrier.events import release_deferred_events
from dev.carrier.faults import CommandFault, EventFault, set_fault
from dev.faults.processes import ServerProcess
from dev.load.polling import wait_until
from dev.models import CarrierFault, DeferredEvent

HIT_TIMEOUT_SECONDS = 30
MIN_DELETED_TASK_COUNT = 3


async def kill_and_restart(process: ServerProcess) -> int:
    process.kill()
    was_killed = process.child.returncode == -signal.SIGKILL
    process.start()
    return int(was_killed)


@sync_to_async
def terminate_database_connections() -> int:
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = %s",
            [settings.REDIS_NAMESPACE],
        )
        return sum(is_terminated for (is_terminated,) in cursor.fetchall())


@sync_to_async(thread_sensitive=False)
def terminate_redis_connections() -> int:
    redis: Any = Redis.from_url(settings.REDIS_URL)
    with redis:
        return sum(
            redis.client_kill_filter(_id=client["id"])
            for client in redis.client_list()
            if client["name"] == settings.REDIS_NAMESPACE
        )


@sync_to_async(thread_sensitive=False)
def delete_queued_tasks(queue: str) -> int:
    """Empty `queue` repeatedly, since an idle worker takes each task at once."""
    key = settings.CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] + queue
    deadline = time.monotonic() + HIT_TIMEOUT_SECONDS
    deleted_count = 0
    with Redis.from_url(settings.REDIS_URL) as redis:
        while deleted_count < MIN_DELETED_TASK_COUNT and time.monotonic() < deadline:
            task_count, _ = redis.pipeline().llen(key).delete(key).execute()
            deleted_count += task_count
            time.sleep(0.01)
    return deleted_count


async def inject_provider_fault(
    method: str, fault: CommandFault | EventFault, *, min_hit_count: int
) -> int:
    """Keep `fault` in force until it has hit `min_hit_count` commands or events."""
    faults = CarrierFault.objects.filter(method=method)
    await sync_to_async(set_fault)(method, fault)
    with suppress(TimeoutError):
        await wait_until(
            faults.filter(hit_count__gte=min_hit_count).aexists, timeout_seconds=HIT_TIMEOUT_SECONDS
        )
    hit_count = (await faults.aget()).hit_count
    await sync_to_async(set_fault)(method, None)
    return hit_count


async def redeliver_deferred_events() -> None:
    """Run until cancelled. The fake carrier's timers are Celery tasks, which the faults destroy."""
    while True:
        stream_ids = [event.stream_id async for event in DeferredEvent.objects.all()]
        await asyncio.sleep(3)
        for stream_id in stream_ids:
            await sync_to_async(release_deferred_events)(stream_id)
