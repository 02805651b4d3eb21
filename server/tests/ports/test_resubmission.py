import pytest

from deskbell.phone_numbers.models import PortRequest
from deskbell.phone_numbers.port_tasks import PORT_RESEND_DELAY, resend_unconfirmed_ports
from deskbell.phone_numbers.ports import build_submission
from dev.carrier.faults import REFUSAL_REASON, set_fault
from dev.carrier.ports import list_open_ports
from tests.phone_numbers.actions import PORT_BODY, submit_port
from tests.ports.actions import (
    attach_payment,
    complete_port,
    get_port,
    list_number_states,
    list_timeline_states,
    resubmit_port,
)
from tests.support.api import get_error


def test_resubmission_restarts_the_port_with_new_details(owner_client, rejected_port_id):
    port = resubmit_port(owner_client, rejected_port_id, holderName="Harbor LLC").json()

    assert (port["state"], port["rejectReason"]) == ("submitted", "")
    assert list_timeline_states(port) == ["submitted"]
    assert list_open_ports().get().holder_name == "Harbor LLC"


def test_resubmission_can_correct_the_number(owner_client, rejected_port_id):
    resubmit_port(owner_client, rejected_port_id, e164="707 555 0189")

    assert [number["e164"] for number in owner_client.get("/numbers").json()] == ["+17075550189"]


@pytest.mark.parametrize(
    ("pin", "expected"), [("", PORT_BODY["pin"]), (" ", PORT_BODY["pin"]), ("0042", "0042")]
)
def test_empty_pin_keeps_the_stored_one(owner_client, rejected_port_id, pin, expected):
    assert resubmit_port(owner_client, rejected_port_id, pin=pin).status_code == 200

    assert build_submission(PortRequest.objects.get()).pin == expected


def test_rejected_port_does_not_block_the_real_holder(other_business_client, rejected_port_id):
    assert submit_port(other_business_client).status_code == 201


def test_number_that_is_now_being_ported_is_refused(
    owner_client, other_business_client, rejected_port_id
):
    submit_port(other_business_client)

    assert get_error(resubmit_port(owner_client, rejected_port_id))["code"] == "port_open"


def test_number_that_is_on_deskbell_is_refused(owner_client, number, rejected_port_id):
    response = resubmit_port(owner_client, rejected_port_id, e164=number.e164)

    assert get_error(response)["code"] == "number_held"


def test_open_port_cannot_be_edited(owner_client, port_id):
    assert resubmit_port(owner_client, port_id, pin="0042").status_code == 409


def test_completed_port_cannot_be_resubmitted(worker, owner_client, port_id):
    complete_port(worker, port_id)

    assert resubmit_port(owner_client, port_id).status_code == 409


def test_refusal_leaves_the_port_rejected_with_the_new_reason(owner_client, rejected_port_id):
    set_fault("submit_port", "refuse")

    assert resubmit_port(owner_client, rejected_port_id).status_code == 409

    assert get_port(owner_client, rejected_port_id)["rejectReason"] == REFUSAL_REASON
    assert list_number_states(owner_client) == []


@pytest.mark.parametrize("fault", ["refuse", "stall", "stall_after", None])
def test_retry_makes_one_submission(owner_client, rejected_port_id, fault):
    set_fault("submit_port", fault)
    resubmit_port(owner_client, rejected_port_id, pin="0042")
    set_fault("submit_port", None)

    assert resubmit_port(owner_client, rejected_port_id, pin="0042").status_code == 200
    assert list_open_ports().count() == 1


def test_sweep_resends_a_resubmission_that_timed_out(owner_client, clock, rejected_port_id):
    set_fault("submit_port", "stall")
    assert resubmit_port(owner_client, rejected_port_id).status_code == 504
    set_fault("submit_port", None)

    clock.shift(PORT_RESEND_DELAY)
    resend_unconfirmed_ports()

    assert list_open_ports().count() == 1


def test_rejected_port_can_be_removed(owner_client, rejected_port_id):
    assert owner_client.delete(f"/ports/{rejected_port_id}").status_code == 204
    assert owner_client.get("/ports").json() == []


def test_open_port_cannot_be_removed(owner_client, port_id):
    assert owner_client.delete(f"/ports/{port_id}").status_code == 409


@pytest.mark.parametrize(
    ("client_name", "expected"), [("other_business_client", 404), ("employee_client", 403)]
)
def test_only_the_owner_changes_a_port(request, rejected_port_id, client_name, expected):
    client = request.getfixturevalue(client_name)

    responses = [
        resubmit_port(client, rejected_port_id),
        attach_payment(client, rejected_port_id),
        client.delete(f"/ports/{rejected_port_id}"),
    ]

    assert {response.status_code for response in responses} == {expected}
