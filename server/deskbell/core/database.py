from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection


def release_connection() -> None:
    """Return the connection to the pool before a slow network call. The next query takes one."""
    if not connection.in_atomic_block:
        connection.close()


@contextmanager
def hold_advisory_lock(key: UUID) -> Iterator[None]:
    """Serialize work on `key` across processes, without keeping a transaction open."""
    lock_id = int.from_bytes(key.bytes[:8], signed=True)
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_lock(%s)", [lock_id])
        try:
            yield
        finally:
            cursor.execute("SELECT pg_advisory_unlock(%s)", [lock_id])
