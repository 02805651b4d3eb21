from datetime import UTC, datetime

import pytest
from django.conf import settings as django_settings

from deskbell.accounts.deletion import delete_account
from deskbell.billing.models import Subscription
from deskbell.billing.store import BillingService
from deskbell.billing.sync import sync_subscription
from deskbell.billing.tasks import sweep_subscriptions
from dev.store import FakeBillingService
from tests.billing.actions import SubscribedNumber, run_sweep
from tests.calls.phones import Caller
from tests.messaging.phones import Customer, Messenger
from tests.phone_numbers.actions import create_receipt, get_offer, send_receipt


def test_sweep_is_scheduled():
    assert sweep_subscriptions.name in django_settings.CELERY_BEAT_SCHEDULE


def test_renewal_adds_a_payment_and_extends_the_period(worker, line):
    run_sweep(worker, days=31)

    assert line.list_payment_states() == ["paid", "paid"]
    assert line.get_subscription().period_ends_at == datetime(2027, 3, 11, 17, tzinfo=UTC)


def test_renewals_of_missed_runs_are_all_recorded(worker, line):
    run_sweep(worker, days=100)

    assert (line.list_payment_states(), line.get_states()) == (["paid"] * 4, ("active", "active"))


def test_healthy_subscription_is_checked_once_an_hour(worker, line, store):
    for _ in range(120):
        run_sweep(worker, minutes=1)

    assert store.request_count == 2


def test_number_works_until_the_grace_period_ends(worker, line):
    line.simulate_actions("fail_renewal")

    run_sweep(worker, days=7, seconds=-1)

    assert line.get_states() == ("past_due", "active")


def test_number_is_suspended_after_the_grace_period(worker, line):
    line.simulate_actions("fail_renewal")

    run_sweep(worker, days=7)

    assert line.get_states() == ("unpaid", "suspended")


def test_payment_during_the_grace_period_prevents_the_suspension(worker, line):
    line.simulate_actions("fail_renewal")
    line.change_store("pay")

    run_sweep(worker, days=8)

    assert line.get_states() == ("active", "active")


def test_suspended_number_rejects_calls(worker, line):
    line.simulate_actions("refund")

    assert Caller(worker, line.get_number()).get_carrier_leg().state == "ended"


def test_suspended_number_stores_inbound_texts_and_sends_none(worker, line, owner):
    line.simulate_actions("refund")
    customer = Customer(worker, line.get_number())
    messenger = Messenger(worker, owner, line.get_number())

    customer.send_text("Are you open?")
    messenger.send_text("We are.")

    assert {message["state"] for message in messenger.list_messages()} == {"received", "failed"}
    assert customer.list_received_bodies() == []


def test_recovered_renewal_restores_the_number(worker, line):
    line.simulate_actions("fail_renewal", "skip_grace_period")
    line.change_store("pay")

    run_sweep(worker, minutes=10)

    assert line.get_states() == ("active", "active")


def test_refresh_restores_the_number_without_waiting(worker, line, owner_client):
    line.simulate_actions("fail_renewal", "skip_grace_period")
    line.change_store("pay")

    owner_client.post("/billing/refresh")
    worker.run_jobs()

    assert line.get_number().state == "active"


def test_burst_of_refreshes_makes_one_store_request(worker, line, owner_client, store):
    for _ in range(3):
        owner_client.post("/billing/refresh")
    worker.run_jobs()

    assert store.request_count == 1


def test_new_subscription_to_the_slot_restores_the_number(line, owner_client):
    line.simulate_actions("refund")

    send_receipt(owner_client, create_receipt("number_slot_1"))

    assert line.get_number().state == "active"


def test_payment_for_another_slot_stays_free_for_a_new_number(line, owner_client):
    line.simulate_actions("refund")

    send_receipt(owner_client, create_receipt(get_offer(owner_client)["sku"]))

    assert (line.get_number().state, get_offer(owner_client)["isPaid"]) == ("suspended", True)


def test_paying_both_the_old_and_a_new_subscription_leaves_a_free_slot(line, owner_client):
    line.simulate_actions("fail_renewal", "skip_grace_period")
    send_receipt(owner_client, create_receipt("number_slot_1"))

    line.simulate_actions("pay")

    assert (line.get_number().state, get_offer(owner_client)["isPaid"]) == ("active", True)


def test_cancelled_subscription_runs_to_the_end_of_its_period(worker, line):
    line.simulate_actions("cancel")

    run_sweep(worker, days=31, seconds=-1)
    assert line.get_states() == ("cancelled", "active")

    run_sweep(worker, seconds=1)
    assert line.get_states() == ("expired", "suspended")


def test_undone_cancellation_renews(worker, line):
    line.simulate_actions("cancel")
    line.change_store("undo_cancellation")

    run_sweep(worker, days=32)

    assert line.get_states() == ("active", "active")


def test_refund_suspends_without_a_grace_period(line):
    line.simulate_actions("refund")

    assert (line.get_states(), line.list_payment_states()) == (
        ("refunded", "suspended"),
        ["refunded"],
    )


@pytest.mark.parametrize("action", ["fail_renewal", "cancel"])
def test_store_outage_never_suspends(worker, line, store, action):
    line.simulate_actions(action)
    store.is_available = False

    run_sweep(worker, days=60)

    assert line.get_number().state == "active"


def test_check_is_retried_after_an_outage(worker, line, store):
    store.is_available = False
    line.simulate_actions("refund")
    store.is_available = True

    run_sweep(worker, minutes=10)

    assert line.get_number().state == "suspended"


def test_lost_check_is_enqueued_again(worker, line):
    line.change_store("refund")
    worker.advance_clock(3600)
    sweep_subscriptions()
    worker.drop_tasks()

    run_sweep(worker, minutes=10)

    assert line.get_number().state == "suspended"


def test_slow_store_response_does_not_undo_a_later_one(worker, line, monkeypatch):
    line.simulate_actions("refund")
    get_subscription = FakeBillingService.get_subscription

    def respond_after_a_payment(service, **arguments):
        stale_response = get_subscription(service, **arguments)
        monkeypatch.setattr(FakeBillingService, "get_subscription", get_subscription)
        worker.advance_clock(5)
        line.simulate_actions("pay")
        return stale_response

    monkeypatch.setattr(FakeBillingService, "get_subscription", respond_after_a_payment)
    sync_subscription(line.get_subscription())

    assert line.get_states() == ("active", "active")


def test_check_that_races_an_account_deletion_stores_nothing(line, owner):
    subscription = line.get_subscription()
    line.change_store("renew")
    delete_account(user=owner.user)

    sync_subscription(subscription)

    assert not Subscription.objects.exists()


def test_service_without_get_subscription_still_sells_numbers(worker, owner_client, monkeypatch):
    monkeypatch.setattr(FakeBillingService, "get_subscription", BillingService.get_subscription)
    line = SubscribedNumber(worker, owner_client)

    run_sweep(worker, days=60)

    assert line.get_states() == ("active", "active")


def test_lapsed_slot_without_a_number_is_sold_again(line, owner_client):
    line.get_number().delete()
    line.simulate_actions("refund")

    offer = get_offer(owner_client)

    assert (offer["sku"], offer["isPaid"]) == ("number_slot_1", False)


def test_simulator_action_affects_no_other_subscription(worker, line, other_business_client):
    other_line = SubscribedNumber(worker, other_business_client, "+14155550101")

    line.simulate_actions("fail_renewal", "skip_grace_period")

    assert other_line.get_states() == (Subscription.State.ACTIVE, "active")


def test_suspension_is_published_to_the_team(line, employee, get_socket_payloads):
    earlier_count = len(get_socket_payloads(employee, "resource.changed"))

    line.simulate_actions("refund")

    payloads = get_socket_payloads(employee, "resource.changed")[earlier_count:]
    assert {payload["resource"] for payload in payloads} == {"numbers", "billing"}
