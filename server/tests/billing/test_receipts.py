import pytest

from deskbell.billing.models import Payment, Subscription
from deskbell.billing.store import InvalidReceiptError, StoreUnavailableError
from dev.store import DECLINE_REASON, FakeBillingService
from tests.phone_numbers.actions import (
    buy_number,
    create_receipt,
    get_offer,
    pay_for_slot,
    send_receipt,
)
from tests.support.api import get_error


def test_first_offer_is_the_first_slot_at_the_configured_price(owner_client, settings):
    settings.NUMBER_MONTHLY_PRICE = 650
    settings.NUMBER_CURRENCY = "CAD"

    assert get_offer(owner_client) == {
        "sku": "number_slot_1",
        "isPaid": False,
        "isPending": False,
        "monthlyPrice": 650,
        "currency": "CAD",
    }


def test_approved_receipt_records_a_paid_payment(owner_client):
    pay_for_slot(owner_client)

    payment = Payment.objects.get()
    assert (payment.state, payment.amount, payment.subscription.slot) == ("paid", 499, 1)


def test_free_paid_slot_is_offered_as_paid(owner_client):
    pay_for_slot(owner_client)

    assert get_offer(owner_client)["isPaid"]


def test_next_slot_is_offered_after_a_purchase(owner_client):
    pay_for_slot(owner_client)
    buy_number(owner_client)

    offer = get_offer(owner_client)
    assert (offer["sku"], offer["isPaid"]) == ("number_slot_2", False)


def test_offer_states_the_slot_limit(owner_client, settings):
    settings.NUMBER_SLOT_COUNT = 2
    for e164 in ["+14155550101", "+14155550102"]:
        pay_for_slot(owner_client)
        buy_number(owner_client, e164)

    response = owner_client.get("/billing/offer")

    assert response.status_code == 409
    assert "limit of 2 numbers" in get_error(response)["detail"]


def test_declined_receipt_gives_the_reason_and_no_slot(owner_client):
    response = send_receipt(owner_client, create_receipt(outcome="decline"))

    assert (response.status_code, get_error(response)["detail"]) == (402, DECLINE_REASON)
    assert Payment.objects.get().state == "failed"
    assert not Subscription.objects.exists()


def test_replayed_receipt_pays_for_no_second_number(owner_client):
    receipt = create_receipt()
    send_receipt(owner_client, receipt)
    buy_number(owner_client)

    assert send_receipt(owner_client, receipt).status_code == 204
    assert buy_number(owner_client, "+14155550101").status_code == 402


def test_receipt_of_another_business_pays_for_nothing(owner_client, other_business_client):
    receipt = create_receipt()
    send_receipt(owner_client, receipt)

    response = send_receipt(other_business_client, receipt)

    assert get_error(response)["code"] == "receipt_used"
    assert not get_offer(other_business_client)["isPaid"]


def test_two_payments_for_one_sku_both_give_a_slot(owner_client):
    send_receipt(owner_client, create_receipt())
    send_receipt(owner_client, create_receipt())

    assert Subscription.objects.count() == 2


def test_receipt_for_another_product_is_refused(owner_client):
    response = send_receipt(owner_client, create_receipt(sku="stickers"))

    assert get_error(response)["code"] == "invalid_receipt"


@pytest.mark.parametrize(
    ("error", "expected_status"), [(InvalidReceiptError, 402), (StoreUnavailableError, 504)]
)
def test_store_error_records_no_payment(owner_client, monkeypatch, error, expected_status):
    def raise_error(_service, receipt):
        raise error

    monkeypatch.setattr(FakeBillingService, "verify_receipt", raise_error)

    assert send_receipt(owner_client, create_receipt()).status_code == expected_status
    assert not Payment.objects.exists()


@pytest.mark.parametrize(
    ("method", "path"), [("get", "/billing/offer"), ("post", "/billing/receipts")]
)
def test_employee_is_forbidden(employee_client, method, path):
    assert getattr(employee_client, method)(path).status_code == 403
