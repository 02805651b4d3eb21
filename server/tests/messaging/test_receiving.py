import pytest

from deskbell.messaging.models import Conversation, Message
from deskbell.messaging.tasks import apply_sms_event
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.tasks import sweep_provider_events
from dev.carrier.faults import set_fault
from dev.carrier.texts import send_customer_text
from tests.calls.phones import CUSTOMER
from tests.messaging.phones import Customer, Messenger
from tests.support.api import get_error
from tests.support.concurrency import run_concurrently


def test_differently_typed_numbers_share_one_conversation(worker, owner, number, customer):
    Messenger(worker, owner, number, "(202) 555-0143").send_text("One")
    Messenger(worker, owner, number, "1-202-555-0143").send_text("Two")

    customer.send_text("Three")

    assert Conversation.objects.get().messages.count() == 3


def test_duplicate_event_adds_no_message_but_the_same_words_do(customer):
    set_fault("sms.received", "duplicate")

    customer.send_text("Hello")
    customer.send_text("Hello")

    assert Message.objects.count() == 2


def test_duplicated_text_is_pushed_once(customer, owner_messenger):
    set_fault("sms.received", "duplicate")

    customer.send_text("Hello")

    assert len(owner_messenger.list_pushes("message.received")) == 1


def test_push_describes_the_text(customer, owner_messenger):
    customer.send_text("Hello")

    (push,) = owner_messenger.list_pushes("message.received")
    assert (push.title, push.body) == ("(202) 555-0143 · Main line", "Hello")
    assert owner_messenger.path.endswith(push.data["conversationId"])


@pytest.mark.django_db(transaction=True)
def test_three_first_texts_on_three_workers_share_one_conversation(number):
    for body in "abc":
        send_customer_text(from_number=CUSTOMER, to_number=number.e164, body=body)
    event_ids = ProviderEvent.objects.values_list("pk", flat=True)

    run_concurrently(*(lambda pk=pk: apply_sms_event(pk) for pk in event_ids))

    conversation = Conversation.objects.get()
    assert (conversation.messages.count(), conversation.inbound_count) == (3, 3)


def test_short_codes_and_named_senders_are_readable_without_reply(worker, number, owner_client):
    senders = ["PIPESUPPLY", "VALVECO", "55501"]
    for sender in senders:
        Customer(worker, number, sender).send_text("Your order shipped")

    inbox = owner_client.get("/conversations").json()["results"]

    assert {row["remote"]: row["canReply"] for row in inbox} == dict.fromkeys(senders, False)


def test_reply_to_a_short_code_is_refused(worker, number, owner_messenger):
    Customer(worker, number, "55501").send_text("Your code is 1234")
    owner_messenger.path = f"/conversations/{owner_messenger.list_inbox()[0]['id']}"

    assert get_error(owner_messenger.send_text("Thanks"))["code"] == "cannot_reply"


@pytest.mark.parametrize(
    ("body", "expected"),
    [("", ""), ("a" * 5000, "a" * 5000), (" a\n b ", " a\n b "), ("a\0b\ud83d", "a\ufffdb\ufffd")],
    ids=["empty", "long", "whitespace", "unstorable characters"],
)
def test_inbound_text_is_never_refused_or_cut(customer, owner_messenger, body, expected):
    customer.send_text(body)

    assert owner_messenger.list_messages()[0]["body"] == expected


def test_suspended_number_still_stores_texts(customer, number):
    number.state = "suspended"
    number.save()

    customer.send_text("Hello")

    assert Message.objects.count() == 1


def test_text_survives_a_lost_task(worker, number):
    send_customer_text(from_number=CUSTOMER, to_number=number.e164, body="Hello")
    worker.drop_tasks()
    worker.advance_clock(2)

    sweep_provider_events()
    worker.run_jobs()

    assert Message.objects.count() == 1
