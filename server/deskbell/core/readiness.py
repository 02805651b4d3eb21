"""Whether this process can serve requests. Each check has its own short timeout."""

from functools import cache

import psycopg
from django.conf import settings
from django.db import connection
from django.db.migrations.loader import MigrationLoader
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

TIMEOUT_SECONDS = 1


def list_failed_checks() -> list[str]:
    return [name for name in (_check_database(), _check_redis()) if name]


def _check_database() -> str | None:
    # Django's own connection would wait for the pool's much longer default timeout.
    pool = connection.pool  # type: ignore[attr-defined]
    pool.open()
    try:
        with pool.connection(timeout=TIMEOUT_SECONDS) as pooled_connection:
            rows = pooled_connection.execute("SELECT app, name FROM django_migrations").fetchall()
    except psycopg.errors.UndefinedTable:
        return "migrations"
    except psycopg.Error:
        return "postgresql"
    return None if _list_migrations().issubset(rows) else "migrations"


def _check_redis() -> str | None:
    try:
        with Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=TIMEOUT_SECONDS,
            socket_timeout=TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        ) as client:
            client.ping()
    except RedisError:
        return "redis"
    return None


@cache
def _list_migrations() -> frozenset[tuple[str, str]]:
    return frozenset(MigrationLoader(connection=None).graph.nodes)
