import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskbell.accounts.deletion import delete_account
from deskbell.phone_numbers.models import NumberOrder, PortRequest
from deskbell.phone_numbers.port_states import DEFAULT_REJECT_REASON
from deskbell.phone_numbers.tasks import release_expired_orders
from deskbell.telephony.ingestion import ingest_event
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.tasks import sweep_provider_events
from dev.carrier import ports as carrier
from dev.carrier.faults import set_fault
from dev.models import CarrierNumber, SentPush
from tests.phone_numbers.actions import pay_for_slot, submit_port
from tests.ports.actions import (
    PORTED_E164,
    REASON,
    advance_port,
    attach_payment,
    build_event,
    complete_port,
    get_port,
    get_submission_id,
    list_number_states,
    list_timeline_states,
    reject_port,
    resubmit_port,
)
from tests.support.properties import create_delivery_orders, deliver_events, roll_back_example


@pytest.fixture
def push_tokens(owner, employee, owner_client, employee_client):
    for member in (owner, employee):
        member.user.device_tokens.update(push_token=member.email)


def test_timeline_dates_every_state(worker, owner_client, port_id):
    complete_port(worker, port_id)

    assert get_port(owner_client, port_id)["timeline"] == [
        {"state": state, "occurredAt": f"2027-01-11T17:0{minute}:00Z"}
        for minute, state in enumerate(["submitted", "in_review", "approved", "completed"])
    ]


@pytest.mark.usefixtures("push_tokens")
def test_each_change_pushes_to_the_owner_alone(worker, owner, port_id):
    for _ in range(3):
        advance_port(worker, port_id)
        worker.advance_clock(1)

    assert [(push.push_token, push.title) for push in SentPush.objects.all()] == [
        (owner.email, "(707) 555-0188 is in review"),
        (owner.email, "(707) 555-0188 is approved to move"),
        (owner.email, "(707) 555-0188 has moved to Deskbell"),
    ]


@pytest.mark.usefixtures("push_tokens")
def test_rejection_push_gives_the_reason_and_names_the_port(rejected_port_id):
    push = SentPush.objects.get()

    assert (push.body, push.data) == (REASON, {"type": "port.status", "portId": rejected_port_id})


def test_change_is_published(worker, owner, port_id, get_socket_payloads):
    earlier_count = len(get_socket_payloads(owner, "resource.changed"))

    advance_port(worker, port_id)

    assert {"resource": "ports"} in get_socket_payloads(owner, "resource.changed")[earlier_count:]


def test_rejection_without_a_reason_gets_the_default(worker, owner_client, port_id):
    reject_port(worker, port_id, reason=" ")

    assert get_port(owner_client, port_id)["rejectReason"] == DEFAULT_REJECT_REASON


def test_completion_erases_the_pin(worker, port_id):
    complete_port(worker, port_id)

    assert PortRequest.objects.get().pin_encrypted == ""


def test_event_before_the_response_lists_the_port(worker, owner_client):
    set_fault("submit_port", "stall_after")
    submit_port(owner_client)

    advance_port(worker, PortRequest.objects.get().id)

    (port,) = owner_client.get("/ports").json()
    assert list_timeline_states(port) == ["submitted", "in_review"]
    assert list_number_states(owner_client) == ["porting"]


def test_sweep_applies_an_event_whose_task_was_lost(worker, owner_client, port_id):
    carrier.advance_port(get_submission_id(port_id))
    worker.drop_tasks()
    worker.advance_clock(2)

    sweep_provider_events()
    worker.run_jobs()

    assert get_port(owner_client, port_id)["state"] == "in_review"


def test_deleting_the_business_cancels_its_port(worker, owner, port_id):
    delete_account(user=owner.user)
    worker.run_jobs()

    assert not carrier.list_open_ports().exists()


@pytest.mark.parametrize("state", ["in_review", "rejected"])
def test_event_of_a_deleted_business_has_no_effect(worker, owner, port_id, state):
    event = build_event(get_submission_id(port_id), state)
    delete_account(user=owner.user)
    worker.run_jobs()

    deliver_events(worker, [event], [0])

    assert not ProviderEvent.objects.filter(applied_at=None).exists()
    assert not NumberOrder.objects.exists()


def test_number_that_arrives_for_a_deleted_business_is_released(worker, owner, port_id):
    event = build_event(get_submission_id(port_id), "completed")
    delete_account(user=owner.user)
    worker.run_jobs()
    CarrierNumber.objects.create(e164=PORTED_E164)

    deliver_events(worker, [event], [0])
    release_expired_orders()
    worker.run_jobs()

    assert not CarrierNumber.objects.exists()


def test_unknown_completion_does_not_release_a_number_in_use(worker, business, port_id):
    ingest_event(build_event(business.id, "completed"))
    worker.run_jobs()

    assert not NumberOrder.objects.exists()


@pytest.fixture
def stale_id(worker, owner_client, port_id, push_tokens):
    """The id of a rejected submission of `port_id`, which a resubmission has replaced."""
    stale_id = get_submission_id(port_id)
    reject_port(worker, port_id)
    resubmit_port(owner_client, port_id)
    worker.run_jobs()
    SentPush.objects.all().delete()
    return stale_id


@given(
    order=create_delivery_orders(5),
    final_state=st.sampled_from(["completed", "rejected"]),
    payment_index=st.integers(0, 8),
)
def test_any_order_of_events_and_payment_gives_one_result(
    worker, owner_client, port_id, stale_id, order, final_state, payment_index
):
    with roll_back_example(worker):
        states = ["in_review", "approved", final_state]
        events = [
            *(
                build_event(get_submission_id(port_id), state, minutes=index + 1)
                for index, state in enumerate(states)
            ),
            build_event(stale_id, "approved"),
            build_event(stale_id, "rejected"),
        ]

        deliver_events(worker, events, order[:payment_index])
        assert "active" not in list_number_states(owner_client)
        pay_for_slot(owner_client)
        attach_payment(owner_client, port_id)
        deliver_events(worker, events, order[payment_index:])

        port = get_port(owner_client, port_id)
        assert (port["state"], list_timeline_states(port)) == (final_state, ["submitted", *states])
        expected_states = ["active"] if final_state == "completed" else []
        assert list_number_states(owner_client) == expected_states
        titles = list(SentPush.objects.values_list("title", flat=True))
        assert 1 <= len(titles) == len(set(titles))
