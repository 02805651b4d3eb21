import pytest

from deskbell.phone_numbers.models import PortRequest
from deskbell.phone_numbers.port_tasks import PORT_RESEND_DELAY, resend_unconfirmed_ports
from deskbell.phone_numbers.ports import build_submission
from dev.carrier.faults import REFUSAL_REASON, set_fault
from dev.models import CarrierPort
from tests.phone_numbers.actions import E164, PORT_BODY, buy_number, pay_for_slot, submit_port
from tests.support.api import get_error


def test_port_is_submitted_and_listed(owner_client):
    port = submit_port(owner_client).json()

    assert (port["e164"], port["state"]) == ("+17075550188", "submitted")
    assert owner_client.get("/ports").json() == [port]
    assert owner_client.get(f"/ports/{port['id']}").json() == port


def test_pin_is_not_returned(owner_client):
    response = submit_port(owner_client)

    assert not [key for key in response.json() if "pin" in key.lower()]
    assert PORT_BODY["pin"] not in response.json().values()


def test_pin_is_stored_encrypted(owner_client):
    submit_port(owner_client)

    port = PortRequest.objects.get()
    assert PORT_BODY["pin"] not in port.pin_encrypted
    assert build_submission(port).pin == PORT_BODY["pin"]


@pytest.mark.parametrize(
    ("e164", "expected"),
    [
        ("555", "Enter a valid phone number"),
        ("(900) 555-0188", "Deskbell can’t host this kind of number"),
        ("(415) 555-0132", "This number is already on Deskbell"),
    ],
)
def test_unportable_number_is_refused(other_business_client, number, e164, expected):
    error = get_error(submit_port(other_business_client, e164=e164))

    assert (error["attr"], error["detail"]) == ("e164", expected)


def test_number_that_another_business_is_porting_is_refused(owner_client, other_business_client):
    submit_port(owner_client)

    assert get_error(submit_port(other_business_client))["code"] == "port_open"


def test_second_port_with_other_details_is_refused(owner_client):
    submit_port(owner_client)

    assert get_error(submit_port(owner_client, pin="0000"))["code"] == "port_open"


def test_refusal_gives_its_reason_and_stores_nothing(owner_client):
    set_fault("submit_port", "refuse")

    assert get_error(submit_port(owner_client))["detail"] == REFUSAL_REASON
    assert not PortRequest.objects.exists()


@pytest.mark.parametrize("fault", ["refuse", "stall", "stall_after", None])
def test_retry_makes_one_port(owner_client, fault):
    set_fault("submit_port", fault)
    submit_port(owner_client)
    set_fault("submit_port", None)

    port = submit_port(owner_client).json()

    assert owner_client.get("/ports").json() == [port]
    assert CarrierPort.objects.get().id == PortRequest.objects.get().submission_id


@pytest.mark.parametrize(
    ("fault", "expected"),
    [(None, ["submitted"]), ("refuse", ["rejected"]), ("stall", []), ("refuse_temporarily", [])],
)
def test_sweep_resends_a_port_that_timed_out(owner_client, clock, fault, expected):
    set_fault("submit_port", "stall")
    assert submit_port(owner_client).status_code == 504
    set_fault("submit_port", fault)

    clock.shift(PORT_RESEND_DELAY)
    resend_unconfirmed_ports()

    assert [port["state"] for port in owner_client.get("/ports").json()] == expected


def test_another_business_sees_no_port(owner_client, other_business_client):
    port_id = submit_port(owner_client).json()["id"]

    assert other_business_client.get("/ports").json() == []
    assert other_business_client.get(f"/ports/{port_id}").status_code == 404


def test_number_that_is_being_bought_is_refused(owner_client, other_business_client):
    pay_for_slot(other_business_client)
    set_fault("buy_number", "stall_after")
    buy_number(other_business_client)

    assert get_error(submit_port(owner_client, e164=E164))["code"] == "number_held"


def test_temporary_refusal_keeps_a_port_that_the_provider_may_hold(owner_client):
    set_fault("submit_port", "stall_after")
    submit_port(owner_client)
    set_fault("submit_port", "refuse_temporarily")

    submit_port(owner_client)

    assert PortRequest.objects.get().submission_id == CarrierPort.objects.get().id
