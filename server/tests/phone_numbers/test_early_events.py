"""Inbound events that precede a purchase, by the provider's clock or by their arrival."""

from datetime import timedelta

import pytest
from django.utils import timezone

from deskbell.messaging.models import Message
from deskbell.phone_numbers.purchases import ORDER_LIFETIME
from deskbell.phone_numbers.tasks import release_expired_orders
from deskbell.telephony.events import SmsReceived
from deskbell.telephony.ingestion import ingest_event
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.tasks import sweep_provider_events
from dev.carrier.faults import set_fault
from tests.calls.phones import CUSTOMER
from tests.phone_numbers.actions import E164, buy_number, pay_for_slot

OWNER_DELETION_PATH = "/account?confirmation=DELETE"


def buy_paid_number(client):
    pay_for_slot(client)
    return buy_number(client).json()["id"]


def receive_text(worker, *, age_seconds=0):
    occurred_at = timezone.now() - timedelta(seconds=age_seconds)
    parties = {"from_number": CUSTOMER, "to_number": E164}
    ingest_event(SmsReceived(event_id="text", occurred_at=occurred_at, body="Hi", **parties))
    worker.run_jobs()


def run_event_sweep(worker):
    worker.advance_clock(2)
    sweep_provider_events()
    worker.run_jobs()


def list_recipient_number_ids():
    return [str(message.number_id) for message in Message.objects.all()]


@pytest.fixture
def text_during_purchase(worker, owner_client):
    """The provider has sold the number and delivered a text, but its response timed out."""
    pay_for_slot(owner_client)
    set_fault("buy_number", "stall_after")
    assert buy_number(owner_client).status_code == 504
    set_fault("buy_number", None)
    receive_text(worker)


def test_text_dated_just_before_the_purchase_is_stored(worker, owner_client):
    number_id = buy_paid_number(owner_client)

    receive_text(worker, age_seconds=30)

    assert list_recipient_number_ids() == [number_id]


def test_text_dated_just_before_a_resale_is_stored_if_the_release_is_old(
    worker, owner_client, other_business_client
):
    owner_client.delete(f"/numbers/{buy_paid_number(owner_client)}")
    worker.advance_clock(60 * 60)
    number_id = buy_paid_number(other_business_client)

    receive_text(worker, age_seconds=30)

    assert list_recipient_number_ids() == [number_id]


def test_text_for_a_purged_business_does_not_reach_the_next_holder(
    worker, owner_client, other_business_client
):
    buy_paid_number(owner_client)
    owner_client.delete(OWNER_DELETION_PATH)
    worker.advance_clock(60 * 60)
    buy_paid_number(other_business_client)

    receive_text(worker, age_seconds=60 * 60)

    assert list_recipient_number_ids() == []


def test_purge_deletes_an_event_dated_just_before_the_purchase(worker, owner_client):
    buy_paid_number(owner_client)
    receive_text(worker, age_seconds=30)

    owner_client.delete(OWNER_DELETION_PATH)
    worker.run_jobs()

    assert not ProviderEvent.objects.exists()


@pytest.mark.usefixtures("text_during_purchase")
def test_text_that_arrives_during_the_purchase_is_stored_after_it(worker, owner_client):
    worker.advance_clock(30)
    number_id = buy_number(owner_client).json()["id"]

    run_event_sweep(worker)

    assert list_recipient_number_ids() == [number_id]


@pytest.mark.usefixtures("text_during_purchase")
def test_text_of_an_abandoned_purchase_is_discarded(worker):
    worker.advance_clock(ORDER_LIFETIME.total_seconds())
    release_expired_orders()

    run_event_sweep(worker)

    assert not ProviderEvent.objects.filter(applied_at=None).exists()
    assert list_recipient_number_ids() == []
