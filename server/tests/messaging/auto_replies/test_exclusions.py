from datetime import timedelta

import pytest

from deskbell.messaging.models import Conversation, Message
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.telephony.tasks import sweep_provider_events
from dev.carrier import outside
from dev.carrier.texts import send_customer_text
from tests.calls.phones import CUSTOMER, Caller
from tests.factories import PhoneNumberFactory
from tests.messaging.auto_replies.actions import count_auto_replies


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
