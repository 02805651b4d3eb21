"""Each holder of a number sees only what occurred while it held the number."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

import pytest
from django.utils import timezone
from hypothesis import given, settings

from deskbell.calls.models import Call
from deskbell.messaging.models import Message
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.telephony.events import CallIncoming, SmsReceived, SmsStatus
from deskbell.telephony.ingestion import ingest_event
from dev.carrier.texts import Outcome, set_outcome
from tests.calls.phones import CUSTOMER, Caller
from tests.messaging.phones import Customer, Messenger
from tests.phone_numbers.actions import E164, buy_number, pay_for_slot
from tests.support.properties import create_delivery_orders, deliver_events, roll_back_example


@dataclass
class Resale:
    old_number: PhoneNumber
    new_number: PhoneNumber
    held_at: datetime
    unheld_at: datetime
    send_key: UUID


def create_number(client):
    pay_for_slot(client)
    return PhoneNumber.objects.get(pk=buy_number(client).json()["id"])


@pytest.fixture
def resell_number(worker, owner, owner_client):
    """Return a function that uses a number, releases it, and has `buyer_client` buy it."""

    def transfer_number(buyer_client):
        old_number = create_number(owner_client)
        set_outcome(CUSTOMER, Outcome.NO_RECEIPT)
        Messenger(worker, owner, old_number).send_text("Old reply")
        Caller(worker, old_number).hang_up()
        held_at = timezone.now()
        worker.advance_clock(10)
        owner_client.delete(f"/numbers/{old_number.id}")
        worker.advance_clock(10)
        unheld_at = timezone.now()
        worker.advance_clock(10)
        send_key = Message.objects.get().send_key
        return Resale(old_number, create_number(buyer_client), held_at, unheld_at, send_key)

    return transfer_number


@pytest.fixture(params=["other_business_client", "owner_client"])
def resale(request, resell_number):
    return resell_number(request.getfixturevalue(request.param))


def build_text(body, occurred_at):
    return SmsReceived(
        event_id=body, occurred_at=occurred_at, from_number=CUSTOMER, to_number=E164, body=body
    )


def list_texts(number):
    return set(Message.objects.filter(number=number).values_list("body", "state"))


def list_number_ids(client, path):
    return [row["numberId"] for row in client.get(path).json()["results"]]


def test_each_business_lists_only_its_own_history(
    worker, resell_number, owner_client, other_business_client
):
    resale = resell_number(other_business_client)

    Customer(worker, resale.new_number).send_text("New question")
    Caller(worker, resale.new_number).hang_up()

    for path in ("/calls", "/conversations"):
        assert list_number_ids(owner_client, path) == [str(resale.old_number.id)]
        assert list_number_ids(other_business_client, path) == [str(resale.new_number.id)]


def test_opt_out_does_not_pass_to_the_next_business(
    worker, resell_number, other_business_owner, other_business_client
):
    resale = resell_number(other_business_client)

    deliver_events(worker, [build_text("STOP", resale.held_at)], [0])

    messenger = Messenger(worker, other_business_owner, resale.new_number)
    assert messenger.get_conversation()["isOptedOut"] is False
    assert Customer(worker, resale.new_number).list_received_bodies() == ["Old reply"]


def test_call_from_before_the_resale_does_not_ring_the_new_holder(worker, resale):
    parties = {"leg_id": uuid4(), "from_number": CUSTOMER, "to_number": E164}

    ingest_event(CallIncoming(event_id="late", occurred_at=resale.held_at, **parties))
    worker.run_jobs()

    assert not Call.objects.filter(number=resale.new_number).exists()


@settings(max_examples=15)
@given(order=create_delivery_orders(4))
def test_late_events_reach_the_holder_of_their_time_in_any_order(worker, resale, order):
    now = timezone.now()
    events = [
        build_text("Before the release", resale.held_at),
        build_text("Between holders", resale.unheld_at),
        build_text("After the resale", now),
        SmsStatus(
            event_id="status", occurred_at=now, message_id=resale.send_key, state="delivered"
        ),
    ]

    with roll_back_example(worker):
        deliver_events(worker, events, order)

        assert list_texts(resale.old_number) == {
            ("Old reply", "delivered"),
            ("Before the release", "received"),
        }
        assert list_texts(resale.new_number) == {("After the resale", "received")}
