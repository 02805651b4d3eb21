import socket

import pytest
from django.db import connection
from psycopg_pool import ConnectionPool

from deskbell.core import readiness

pytestmark = pytest.mark.django_db


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts a connection and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server.getsockname()[1]


def get_failed_checks(client):
    response = client.get("/ready")
    assert response.status_code == 503
    return response.json()["failedChecks"]


def test_process_is_ready(client):
    response = client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_unresponsive_redis_is_reported(client, settings, unresponsive_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{unresponsive_port}"

    assert get_failed_checks(client) == ["redis"]


def test_unresponsive_database_is_reported(client, monkeypatch, unresponsive_port):
    url = f"postgres://127.0.0.1:{unresponsive_port}/deskbell?connect_timeout=2"
    with ConnectionPool(url, min_size=1) as pool, monkeypatch.context() as patch:
        patch.setitem(connection._connection_pools, connection.alias, pool)

        assert get_failed_checks(client) == ["postgresql"]


def test_unapplied_migration_is_reported(client, monkeypatch):
    migrations = readiness._list_migrations() | {("calls", "9999_future")}
    monkeypatch.setattr(readiness, "_list_migrations", lambda: migrations)

    assert get_failed_checks(client) == ["migrations"]
