from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection


def release_connection() -> None:
    """Return the connection to the pool before a slow network call. The next query takes one."""
    # A worker has one persistent connection instead of a pool.
    if "pool" in connection.settings_dict["OPTIONS"] and not connection.in_atomic_block:
        connection.close()


@contextmanager
def hold_advisory_lock(key: UUID) -> Iterator[None]:
    """Serialize work on `key` across processes, without keeping a transaction open."""
    lock_id = _get_lock_id(key)
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_lock(%s)", [lock_id])
        try:
            yield
        finally:
            cursor.execute("SELECT pg_advisory_unlock(%s)", [lock_id])


def lock_until_commit(key: UUID) -> None:
    """Serialize transactions on `key`, which need not have a row yet."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [_get_lock_id(key)])


def _get_lock_id(key: UUID) -> int:
    return int.from_bytes(key.bytes[:8], signed=True)
