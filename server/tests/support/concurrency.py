from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(*functions):
    """Run each function in its own thread and database connection, starting together."""
    barrier = Barrier(len(functions))

    def run_function(function):
        connection.ensure_connection()
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
