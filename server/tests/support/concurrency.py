from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier
from time import sleep

from django.db import connection, transaction

BLOCKED_LOCKS_QUERY = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"


def run_concurrently(*functions):
    """Run each function in its own thread and database connection, starting together."""
    barrier = Barrier(len(functions))

    def run_function(function):
        connection.ensure_connection()
        barrier.wait()
        return _run_and_disconnect(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


@contextmanager
def block_function(function, *, acquire_lock):
    """Run the body in a transaction whose `acquire_lock` blocks `function` in another thread.

    Yields the future of `function`, which has finished when the context exits.
    """
    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            acquire_lock()
            future = executor.submit(_run_and_disconnect, function)
            while not (_is_blocking_another_connection() or future.done()):
                sleep(0.01)
            yield future
        future.result()


def _run_and_disconnect(function):
    try:
        return function()
    finally:
        connection.close()


def _is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(BLOCKED_LOCKS_QUERY)
        return cursor.fetchone() is not None
