import pytest

from deskbell.phone_numbers.models import NumberOrder, PhoneNumber
from deskbell.phone_numbers.purchases import ORDER_LIFETIME
from deskbell.phone_numbers.tasks import release_expired_orders
from dev.carrier.faults import REFUSAL_REASON, set_fault
from dev.carrier.provider import FakeTelephonyProvider
from dev.models import CarrierNumber
from tests.phone_numbers.actions import E164, buy_number, get_offer, pay_for_slot
from tests.support.api import get_error


@pytest.fixture
def paid_client(owner_client):
    pay_for_slot(owner_client)
    return owner_client


@pytest.fixture
def timed_out_order(paid_client):
    """The provider holds E164, but its response never arrived."""
    set_fault("buy_number", "stall_after")
    buy_number(paid_client)
    set_fault("buy_number", None)


def test_new_number_is_active_and_rings_the_owner(paid_client, owner):
    number = buy_number(paid_client).json()

    assert number == {
        "id": number["id"],
        "e164": E164,
        "label": "Main line",
        "state": "active",
        "route": {"type": "member", "id": str(owner.id)},
        "assignedMemberIds": [str(owner.id)],
    }


def test_second_number_is_labelled_line_2(paid_client, number):
    assert buy_number(paid_client).json()["label"] == "Line 2"


def test_purchase_is_published(paid_client, owner, get_socket_payloads):
    number_id = buy_number(paid_client).json()["id"]

    assert {"resource": "numbers"} in get_socket_payloads(owner, "resource.changed")
    assert get_socket_payloads(owner, "member.updated")[-1]["numberIds"] == [number_id]


def test_unpaid_purchase_never_reaches_the_provider(owner_client):
    assert buy_number(owner_client).status_code == 402
    assert not CarrierNumber.objects.exists()


def test_repeated_purchase_returns_the_same_number(paid_client):
    assert buy_number(paid_client).json() == buy_number(paid_client).json()


def test_refusal_gives_its_reason(paid_client):
    set_fault("buy_number", "refuse")

    assert get_error(buy_number(paid_client))["detail"] == REFUSAL_REASON


@pytest.mark.parametrize(
    ("fault", "expected_status"), [("refuse", 409), ("stall", 504), ("stall_after", 504)]
)
def test_provider_failure_creates_no_number_and_keeps_the_slot(paid_client, fault, expected_status):
    set_fault("buy_number", fault, phone_number=E164)

    assert buy_number(paid_client).status_code == expected_status
    assert not PhoneNumber.objects.exists()
    assert buy_number(paid_client, "+14155550151").status_code == 201


def test_number_of_another_business_is_refused(paid_client, other_business_client):
    buy_number(paid_client)
    pay_for_slot(other_business_client)

    assert get_error(buy_number(other_business_client))["code"] == "number_taken"
    assert get_offer(other_business_client)["isPaid"]


def test_taken_number_is_refused_before_payment(number, other_business_client):
    assert get_error(buy_number(other_business_client, number.e164))["code"] == "number_taken"


def test_sweep_keeps_a_number_whose_retry_succeeded(paid_client, timed_out_order, clock):
    assert buy_number(paid_client).status_code == 201

    clock.shift(ORDER_LIFETIME)
    release_expired_orders()

    assert CarrierNumber.objects.get().e164 == E164


def test_sweep_skips_an_unexpired_order(timed_out_order):
    release_expired_orders()

    assert CarrierNumber.objects.exists()


def test_sweep_releases_the_number_of_an_expired_order(timed_out_order, clock):
    clock.shift(ORDER_LIFETIME)
    release_expired_orders()

    assert not CarrierNumber.objects.exists()
    assert not NumberOrder.objects.exists()


def test_sweep_retries_a_failed_release(timed_out_order, clock):
    for fault in ["stall", None]:
        set_fault("release_number", fault)
        clock.shift(ORDER_LIFETIME)
        release_expired_orders()

    assert not CarrierNumber.objects.exists()


def test_order_swept_during_the_purchase_creates_no_number(paid_client, clock, monkeypatch):
    def expire_order(_provider, e164):
        clock.shift(ORDER_LIFETIME)
        release_expired_orders()

    monkeypatch.setattr(FakeTelephonyProvider, "buy_number", expire_order)

    assert buy_number(paid_client).status_code == 504
    assert not PhoneNumber.objects.exists()
