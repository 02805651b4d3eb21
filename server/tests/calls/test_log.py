from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from deskbell.core.pagination import PAGE_SIZE
from tests.factories import CallFactory, PhoneNumberFactory


def list_call_ids(client, **query):
    return [call["id"] for call in client.get("/calls", query).json()["results"]]


def get_unseen_count(client):
    return client.get("/calls/summary").json()["unseenCount"]


def test_log_is_newest_first(number, owner_client):
    newer_call = CallFactory(number=number)
    older_call = CallFactory(number=number, created_at=timezone.now() - timedelta(hours=1))

    assert list_call_ids(owner_client) == [str(newer_call.id), str(older_call.id)]


def test_pages_hold_each_call_once_when_start_times_are_equal(number, owner_client):
    calls = CallFactory.create_batch(PAGE_SIZE + 5, number=number)

    first_page = owner_client.get("/calls").json()
    second_page = owner_client.get("/calls", {"cursor": first_page["nextCursor"]}).json()

    ids = [call["id"] for call in first_page["results"] + second_page["results"]]
    assert sorted(ids) == sorted(str(call.id) for call in calls)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("query", [{"cursor": "garbage"}, {"filter": "x"}, {"numberId": "1"}])
def test_malformed_query_is_refused(owner_client, query):
    assert owner_client.get("/calls", query).status_code == 400


@pytest.mark.parametrize(
    ("call_filter", "expected_states"),
    [("missed", {"missed", "voicemail"}), ("voicemail", {"voicemail"})],
)
def test_filter_selects_by_state(number, owner_client, call_filter, expected_states):
    for state in ["ended", "missed", "voicemail"]:
        CallFactory(number=number, state=state)

    calls = owner_client.get("/calls", {"filter": call_filter}).json()["results"]

    assert {call["state"] for call in calls} == expected_states


def test_number_filter_selects_one_line(number, owner_client):
    call = CallFactory(number=number)
    CallFactory(number=PhoneNumberFactory(business=number.business))

    assert list_call_ids(owner_client, numberId=number.id) == [str(call.id)]


def test_query_count_does_not_grow_with_the_rows(number, owner, owner_client):
    CallFactory.create_batch(20, number=number, member=owner)

    with CaptureQueriesContext(connection) as queries:
        owner_client.get("/calls")

    assert len(queries) == 3


def test_employee_sees_the_calls_of_an_assigned_number(number, employee, employee_client):
    number.assigned_members.add(employee)
    call = CallFactory(number=number)

    assert list_call_ids(employee_client) == [str(call.id)]


def test_employee_sees_a_call_that_was_routed_to_them_while_offline(
    call_target, employee, employee_client
):
    employee.status = "offline"
    employee.save()

    call = call_target(employee).get_call()

    assert list_call_ids(employee_client) == [str(call.id)]


def test_missed_call_counts_as_unseen(worker, call_target, owner, owner_client):
    worker.advance_clock(1)

    call_target(owner).hang_up()

    assert get_unseen_count(owner_client) == 1


def test_seeing_the_log_clears_the_count(worker, call_target, owner, owner_client):
    worker.advance_clock(1)
    call_target(owner).hang_up()

    owner_client.post("/calls/seen")

    assert get_unseen_count(owner_client) == 0


def test_seeing_the_log_leaves_a_teammates_count(
    worker, call_target, employee, owner_client, employee_client
):
    worker.advance_clock(1)
    call_target(employee).hang_up()

    owner_client.post("/calls/seen")

    assert get_unseen_count(employee_client) == 1
