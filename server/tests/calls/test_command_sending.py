"""Provider commands go out in order, and a slow provider blocks as little as possible."""

from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone

from deskbell.calls.models import QueuedCommand
from deskbell.calls.routing.commands import StopPlayback
from deskbell.calls.tasks import sweep_calls
from dev.carrier import outside
from dev.carrier.provider import FakeTelephonyProvider
from tests.calls.phones import CUSTOMER


@pytest.fixture
def held_connections(monkeypatch):
    """The database connection, or None, that each `dial_leg` was called with."""
    connections = []
    monkeypatch.setattr(
        FakeTelephonyProvider,
        "dial_leg",
        lambda *_args, **_kwargs: connections.append(connection.connection),
    )
    return connections


def lease_command(caller, *, seconds):
    """Queue a command that another process is sending."""
    lease_end = timezone.now() + timedelta(seconds=seconds)
    return QueuedCommand.objects.create(
        call=caller.get_call(),
        payload=StopPlayback(leg_id=caller.leg_id, playback_id=uuid4()).model_dump(mode="json"),
        retry_at=lease_end,
        leased_until=lease_end,
    )


@pytest.mark.django_db(transaction=True)
def test_answer_holds_no_connection_while_it_dials(
    call_target, employee, employee_phone, held_connections
):
    employee_phone.claim_call(call_target(employee).get_call())

    assert held_connections == [None]


@pytest.mark.django_db(transaction=True)
def test_placing_a_call_holds_no_connection_while_it_dials(number, owner_client, held_connections):
    owner_client.post("/calls", {"id": uuid4(), "numberId": number.id, "to": CUSTOMER})

    assert held_connections == [None]


def test_hang_up_leaves_the_provider_to_a_worker(worker, caller, employee_phone):
    employee_phone.client.post(f"/calls/{caller.get_call().id}/hang-up")
    worker.run_commit_callbacks()
    state_after_request = caller.get_carrier_leg().state

    worker.run_jobs()

    assert (state_after_request, caller.get_carrier_leg().state) == ("answered", "ended")


def test_command_does_not_overtake_one_that_is_being_sent(caller, employee_phone):
    lease_command(caller, seconds=12)

    employee_phone.hang_up_call(caller.get_call())

    assert caller.get_carrier_leg().state == "answered"


def test_sweep_takes_over_the_lease_of_a_dead_process(worker, caller, employee_phone):
    lease_command(caller, seconds=12)
    employee_phone.hang_up_call(caller.get_call())
    worker.advance_clock(12)

    sweep_calls()
    worker.run_jobs()

    assert caller.get_carrier_leg().state == "ended"


def test_answer_waits_for_another_sender(call_target, employee, employee_phone, monkeypatch):
    caller = call_target(employee)
    leased_command = lease_command(caller, seconds=12)
    monkeypatch.setattr("time.sleep", lambda _seconds: leased_command.delete())

    leg = employee_phone.claim_call(caller.get_call()).json()

    assert outside.get_leg(leg["id"]).state == "ringing"
