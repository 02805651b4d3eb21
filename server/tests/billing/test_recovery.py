"""An owner who has paid ends with a number or a free slot."""

from dataclasses import replace

import pytest

from deskbell.billing.models import Payment, Subscription
from deskbell.phone_numbers.tasks import release_expired_orders
from dev.carrier.faults import set_fault
from dev.store import FakeBillingService
from dev.store.actions import StoreAction, apply_action
from tests.billing.actions import run_sweep
from tests.phone_numbers.actions import (
    buy_number,
    create_receipt,
    get_offer,
    pay_for_slot,
    send_receipt,
)
from tests.support.api import get_error

OTHER_E164 = "+14155550101"


@pytest.fixture
def pending_receipt(worker, owner_client):
    receipt = create_receipt(outcome="pending")
    assert get_error(send_receipt(owner_client, receipt))["code"] == "payment_pending"
    worker.run_jobs()
    return receipt


@pytest.fixture
def send_later_receipt(line, owner_client, monkeypatch):
    """Return a function that redeems the newest charge of `line`, as the App Store delivers it."""
    verify_receipt = FakeBillingService.verify_receipt

    def send_newest_charge(client=owner_client):
        original_id = line.get_subscription().original_transaction_id
        charge = (
            FakeBillingService().get_subscription(original_transaction_id=original_id).charges[-1]
        )
        monkeypatch.setattr(
            FakeBillingService,
            "verify_receipt",
            lambda service, receipt: replace(
                verify_receipt(service, receipt=receipt),
                transaction_id=charge.transaction_id,
                original_transaction_id=original_id,
            ),
        )
        return send_receipt(client, create_receipt())

    return send_newest_charge


def settle_payment(action):
    apply_action(Subscription.objects.get().original_transaction_id, action)


def test_slot_whose_number_was_taken_buys_another(owner_client, other_business_client):
    pay_for_slot(owner_client)
    pay_for_slot(other_business_client)
    buy_number(other_business_client)

    assert get_error(buy_number(owner_client))["code"] == "number_taken"
    assert buy_number(owner_client, OTHER_E164).json()["state"] == "active"


@pytest.mark.parametrize("fault", ["stall", "stall_after"])
def test_slot_outlives_a_provider_timeout_and_its_cleanup(worker, owner_client, fault):
    pay_for_slot(owner_client)
    set_fault("buy_number", fault)
    assert buy_number(owner_client).status_code == 504
    set_fault("buy_number", None)

    run_sweep(worker, days=1)
    release_expired_orders()

    assert buy_number(owner_client).json()["state"] == "active"
    assert Payment.objects.count() == 1


def test_receipt_that_arrives_after_a_renewal_gives_one_slot(worker, owner_client):
    receipt = create_receipt()
    FakeBillingService().verify_receipt(receipt=receipt)
    worker.advance_clock(40 * 24 * 3600)

    send_receipt(owner_client, receipt)
    worker.run_jobs()

    assert (Subscription.objects.get().state, Payment.objects.count()) == ("active", 2)


def test_replayed_receipt_does_not_undo_a_refund(worker, owner_client):
    receipt = create_receipt()
    send_receipt(owner_client, receipt)
    settle_payment(StoreAction.REFUND)
    run_sweep(worker)

    assert get_error(send_receipt(owner_client, receipt))["code"] == "subscription_ended"


@pytest.mark.usefixtures("pending_receipt")
def test_pending_payment_buys_no_number(owner_client):
    assert get_offer(owner_client)["isPending"]
    assert buy_number(owner_client).status_code == 402


@pytest.mark.usefixtures("pending_receipt")
def test_pending_payment_settles_without_the_app(worker, owner_client):
    settle_payment(StoreAction.APPROVE_PAYMENT)

    run_sweep(worker, minutes=10)

    assert (get_offer(owner_client)["isPaid"], Payment.objects.get().state) == (True, "paid")


def test_resent_receipt_settles_a_pending_payment(owner_client, pending_receipt):
    settle_payment(StoreAction.APPROVE_PAYMENT)

    send_receipt(owner_client, pending_receipt)

    assert buy_number(owner_client).json()["state"] == "active"


@pytest.mark.usefixtures("pending_receipt")
def test_declined_pending_payment_offers_the_slot_again(worker, owner_client):
    settle_payment(StoreAction.DECLINE_PAYMENT)

    run_sweep(worker, minutes=10)

    offer = get_offer(owner_client)
    assert (offer["sku"], offer["isPaid"], offer["isPending"]) == ("number_slot_1", False, False)


def test_renewal_receipt_gives_no_second_slot(line, send_later_receipt):
    line.change_store("renew")

    assert send_later_receipt().status_code == 204
    assert Subscription.objects.count() == 1


def test_receipt_that_restarts_a_subscription_restores_its_number(line, send_later_receipt):
    line.simulate_actions("cancel", "skip_period")
    line.change_store("pay")

    send_later_receipt()

    assert line.get_states() == ("active", "active")


def test_renewal_receipt_of_another_business_is_refused(
    line, send_later_receipt, other_business_client
):
    line.change_store("renew")

    assert get_error(send_later_receipt(other_business_client))["code"] == "receipt_used"
    assert Payment.objects.count() == 1
