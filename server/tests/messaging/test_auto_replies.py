from datetime import timedelta
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from deskbell.calls.voicemails import mark_voicemail_heard
from deskbell.messaging.models import AutoReply, Conversation, Message
from deskbell.messaging.tasks import apply_sms_event
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.tasks import sweep_provider_events
from dev.carrier import outside
from dev.carrier.faults import set_fault
from dev.carrier.texts import send_customer_text
from tests.calls.phones import CUSTOMER, Caller, MemberPhone
from tests.factories import PhoneNumberFactory
from tests.messaging.phones import SEND_SECONDS, Customer
from tests.support.concurrency import run_concurrently
from tests.support.properties import roll_back_example

MISSED_CALL_BODY = "Sorry we missed you!"
AWAY_BODY = "We're away."
DAY_SECONDS = 24 * 60 * 60


@pytest.fixture(autouse=True)
def enable_auto_replies(number):
    number.auto_replies.create(kind="missed_call", is_enabled=True, body=MISSED_CALL_BODY)
    number.auto_replies.create(kind="away", is_enabled=True, body=AWAY_BODY)


@pytest.fixture(autouse=True)
def take_owner_offline(owner):
    set_status(owner, Member.Status.OFFLINE)


@pytest.fixture(params=["missed_call", "text"])
def contact_business(request, worker, number):
    """Return a function by which `remote` either calls unanswered or texts."""

    def make_contact(remote=CUSTOMER):
        if request.param == "text":
            Customer(worker, number, remote).send_text("Are you open?")
        else:
            miss_call(worker, number, remote)

    return make_contact


def set_status(member, status):
    Member.objects.filter(pk=member.pk).update(status=status)


def miss_call(worker, number, remote=CUSTOMER):
    worker.advance_clock(1)
    Caller(worker, number, remote).hang_up()


def complete_call(worker, number, owner):
    set_status(owner, Member.Status.ONLINE)
    caller = Caller(worker, number)
    MemberPhone(worker, owner).answer_call(caller.get_call())
    caller.hang_up()
    set_status(owner, Member.Status.OFFLINE)


def count_auto_replies():
    return Message.objects.filter(origin=Message.Origin.AUTO_REPLY).count()


def test_missed_call_gets_the_missed_call_reply(worker, number, customer):
    miss_call(worker, number)

    assert customer.list_received_bodies() == [MISSED_CALL_BODY]


def test_voicemail_gets_the_missed_call_reply(worker, number, customer):
    caller = Caller(worker, number)
    caller.wait_for_beep()
    worker.advance_clock(5)

    caller.hang_up()

    assert customer.list_received_bodies() == [MISSED_CALL_BODY]
    assert caller.get_call().state == Call.State.VOICEMAIL


def test_hearing_a_voicemail_sends_no_reply(worker, number):
    AutoReply.objects.update(is_enabled=False)
    caller = Caller(worker, number)
    caller.wait_for_beep()
    worker.advance_clock(5)
    caller.hang_up()
    AutoReply.objects.update(is_enabled=True)

    mark_voicemail_heard(call_id=caller.get_call().id)

    assert count_auto_replies() == 0


def test_missed_call_gets_a_reply_while_the_team_is_online(worker, number, owner):
    set_status(owner, Member.Status.ONLINE)

    miss_call(worker, number)

    assert count_auto_replies() == 1


def test_text_gets_the_away_reply(customer):
    customer.send_text("Are you open?")

    assert customer.list_received_bodies() == [AWAY_BODY]


@pytest.mark.parametrize(("has_access", "expected_count"), [(True, 0), (False, 1)])
def test_only_an_online_member_with_access_prevents_the_away_reply(
    customer, number, employee, has_access, expected_count
):
    if has_access:
        number.assigned_members.add(employee)

    customer.send_text("Are you open?")

    assert count_auto_replies() == expected_count


def test_disabled_reply_is_not_sent(contact_business):
    AutoReply.objects.update(is_enabled=False)

    contact_business()

    assert count_auto_replies() == 0


def test_another_number_has_no_replies_by_default(worker, business):
    other_number = PhoneNumberFactory(business=business)

    Customer(worker, other_number).send_text("Are you open?")
    miss_call(worker, other_number)

    assert count_auto_replies() == 0


def test_reply_follows_its_cause_and_leaves_the_conversation_in_needs_reply(
    contact_business, owner_messenger
):
    contact_business()

    assert owner_messenger.list_entries()[-1]["message"]["origin"] == "auto_reply"
    assert len(owner_messenger.list_inbox(filter="needs_reply")) == 1


@pytest.mark.parametrize(("seconds", "expected_count"), [(DAY_SECONDS - 1, 1), (DAY_SECONDS, 2)])
def test_conversation_gets_one_reply_in_24_hours(worker, contact_business, seconds, expected_count):
    contact_business()
    worker.advance_clock(seconds - 1)

    contact_business()

    assert count_auto_replies() == expected_count


def test_both_kinds_share_the_24_hour_limit(worker, number, customer):
    miss_call(worker, number)

    customer.send_text("Are you open?")

    assert customer.list_received_bodies() == [MISSED_CALL_BODY]


def test_deleting_a_failed_reply_does_not_reset_the_limit(contact_business, owner_messenger):
    set_fault("send_sms", "refuse")
    contact_business()
    reply_id = owner_messenger.list_entries()[-1]["id"]
    response = owner_messenger.client.delete(f"{owner_messenger.path}/messages/{reply_id}")

    contact_business()

    assert (response.status_code, count_auto_replies()) == (204, 0)


@pytest.mark.parametrize(("seconds", "expected_count"), [(299, 0), (300, 1)])
def test_no_reply_within_5_minutes_of_a_teammates_text(
    worker, contact_business, owner_messenger, seconds, expected_count
):
    owner_messenger.queue_text("On our way")
    worker.advance_clock(seconds - 1)

    contact_business()

    assert count_auto_replies() == expected_count


def test_answered_call_gets_no_reply(worker, number, owner):
    complete_call(worker, number, owner)

    assert count_auto_replies() == 0


@pytest.mark.parametrize(("seconds", "expected_count"), [(299, 0), (300, 1)])
def test_no_reply_within_5_minutes_of_an_answered_call(
    worker, number, owner, contact_business, seconds, expected_count
):
    complete_call(worker, number, owner)
    worker.advance_clock(seconds - 1)

    contact_business()

    assert count_auto_replies() == expected_count


def test_platform_number_gets_no_reply(contact_business):
    contact_business(PhoneNumberFactory().e164)

    assert count_auto_replies() == 0


@pytest.mark.parametrize("remote", ["Anonymous", "55501", "VALVECO", "+442079460143"])
def test_untextable_sender_gets_no_reply(contact_business, remote):
    contact_business(remote)

    assert count_auto_replies() == 0


@pytest.mark.parametrize("body", ["STOP", "START", "HELP", "Please stop texting me"])
def test_consent_keyword_or_possible_opt_out_gets_no_reply(customer, body):
    customer.send_text(body)

    assert count_auto_replies() == 0


@pytest.mark.parametrize("body", ["STOP", "Please stop texting me"])
def test_customer_who_asked_not_to_be_texted_gets_no_reply(customer, contact_business, body):
    customer.send_text(body)

    contact_business()

    assert count_auto_replies() == 0


def test_suspended_number_sends_no_reply(customer):
    PhoneNumber.objects.update(state=PhoneNumber.State.SUSPENDED)

    customer.send_text("Are you open?")

    assert list(Message.objects.values_list("origin", flat=True)) == ["customer"]


@pytest.mark.parametrize(("minutes", "expected_count"), [(60, 1), (61, 0)])
@pytest.mark.parametrize("is_call", [True, False])
def test_event_over_an_hour_old_gets_no_reply(
    worker, clock, number, is_call, minutes, expected_count
):
    if is_call:
        outside.hang_up(Caller(worker, number).leg_id)
    else:
        send_customer_text(from_number=CUSTOMER, to_number=number.e164, body="Are you open?")
    worker.drop_tasks()
    clock.shift(timedelta(minutes=minutes))

    sweep_provider_events()
    worker.run_jobs()

    assert Conversation.objects.get().activity_count == 1
    assert count_auto_replies() == expected_count


def test_duplicate_event_gets_one_reply(customer):
    set_fault("sms.received", "duplicate")

    customer.send_text("Are you open?")

    assert customer.list_received_bodies() == [AWAY_BODY]


@pytest.mark.django_db(transaction=True)
def test_three_first_texts_on_three_workers_get_one_reply(number):
    for body in "abc":
        send_customer_text(from_number=CUSTOMER, to_number=number.e164, body=body)
    event_ids = ProviderEvent.objects.values_list("pk", flat=True)

    run_concurrently(*(lambda pk=pk: apply_sms_event(pk) for pk in event_ids))

    assert (Conversation.objects.get().inbound_count, count_auto_replies()) == (3, 1)


def test_customers_auto_responder_ends_after_one_reply(worker, customer):
    customer.send_text("Are you open?")
    for _ in range(5):
        worker.advance_clock(SEND_SECONDS)
        customer.send_text("I'm driving and will get back to you.")

    assert customer.list_received_bodies() == [AWAY_BODY]


@settings(max_examples=15)
@given(contacts=st.lists(st.tuples(st.integers(0, 30), st.booleans()), min_size=2, max_size=5))
def test_replies_are_24_hours_apart_for_any_calls_and_texts(worker, number, customer, contacts):
    with roll_back_example(worker):
        for delay_hours, is_call in contacts:
            worker.advance_clock(delay_hours * 60 * 60)
            if is_call:
                miss_call(worker, number)
            else:
                customer.send_text("Are you open?")

        replies = Message.objects.filter(origin="auto_reply").order_by("created_at")
        # Whole seconds, since a reply is dated a microsecond after a cause with the same time.
        times = [int(reply.created_at.timestamp()) for reply in replies]
        assert times
        assert all(later - earlier >= DAY_SECONDS for earlier, later in pairwise(times))
