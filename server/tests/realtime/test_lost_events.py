"""A change that was committed reaches the phones even if its socket event was lost."""

from unittest.mock import Mock

import pytest
from django.db import connection
from redis import RedisError

from deskbell.realtime.publishing import SocketEvent, get_member_room, publish_event, publish_events
from deskbell.realtime.tasks import sweep_publications
from tests.support.socket_events import RecordingChannelLayer


def publish_to(member):
    publish_event("member.updated", {}, rooms=[get_member_room(member.id)])


def run_sweep(worker):
    worker.advance_clock(5)
    sweep_publications()
    worker.run_jobs()


def test_event_of_a_killed_process_makes_only_its_rooms_resync(
    worker, owner, employee, get_socket_payloads
):
    publish_to(owner)
    connection.run_on_commit.clear()

    run_sweep(worker)

    assert [get_socket_payloads(member, "resync") for member in [owner, employee]] == [[{}], []]


def test_lost_batch_makes_the_rooms_of_all_its_events_resync(
    worker, owner, employee, get_socket_payloads
):
    members = [owner, employee]
    publish_events(
        SocketEvent("member.updated", {}, [get_member_room(member.id)]) for member in members
    )
    connection.run_on_commit.clear()

    run_sweep(worker)

    assert [get_socket_payloads(member, "resync") for member in members] == [[{}], [{}]]


def test_event_that_redis_refused_causes_one_resync(
    worker, owner, get_socket_payloads, monkeypatch
):
    publish_to(owner)
    with monkeypatch.context() as patch:
        patch.setattr(RecordingChannelLayer, "group_send", Mock(side_effect=RedisError))
        with pytest.raises(RedisError):
            worker.run_jobs()

    run_sweep(worker)
    run_sweep(worker)

    assert get_socket_payloads(owner, "resync") == [{}]


def test_published_event_causes_no_resync(worker, owner, get_socket_payloads):
    publish_to(owner)

    run_sweep(worker)

    assert get_socket_payloads(owner, "resync") == []
