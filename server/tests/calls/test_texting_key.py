import pytest

from deskbell.calls.models import Call
from deskbell.messaging.models import Message
from dev.carrier import outside
from dev.carrier.faults import set_fault
from tests.factories import MenuOptionFactory
from tests.messaging.phones import Messenger

BODY = "Book at harbor.example/book"


@pytest.fixture(autouse=True)
def add_texting_key(menu):
    MenuOptionFactory(menu=menu, key="3", text_body=BODY)


def test_key_texts_the_caller_once(call_target, menu, customer):
    set_fault("call.dtmf", "duplicate")

    call_target(menu).press_keys("33")

    assert customer.list_received_bodies() == [BODY]


def test_each_call_gets_its_own_text(worker, call_target, menu, customer):
    for _ in range(2):
        call_target(menu).press_keys("3")
        worker.advance_clock(5)

    assert customer.list_received_bodies() == [BODY, BODY]


def test_caller_hears_the_confirmation(call_target, menu):
    caller = call_target(menu)

    caller.press_keys("3")

    assert caller.get_carrier_leg().playback_source == "text_sent"


def test_call_ends_after_the_confirmation(worker, call_target, menu):
    caller = call_target(menu)
    caller.press_keys("3")

    worker.advance_clock(4)

    assert (caller.get_call().state, caller.get_carrier_leg().state) == ("texted", "ended")
    assert caller.list_step_kinds() == ["called", "heard_menu", "sent_text"]


def test_call_ends_without_a_playback_ended_event(worker, call_target, menu):
    set_fault("playback.ended", "drop")
    caller = call_target(menu)
    caller.press_keys("3")

    worker.advance_clock(13)

    assert (caller.get_call().state, caller.get_carrier_leg().state) == ("texted", "ended")


def test_key_and_hang_up_applied_together_still_send_the_text(call_target, menu, customer):
    caller = call_target(menu)
    outside.press_key(caller.leg_id, "3")

    caller.hang_up()

    assert customer.list_received_bodies() == [BODY]
    assert caller.get_call().state == Call.State.TEXTED


def test_texted_call_is_not_missed(worker, call_target, menu, number, owner, customer):
    number.auto_replies.create(kind="missed_call", is_enabled=True, body="Sorry we missed you!")
    messenger = Messenger(worker, owner, number)
    worker.advance_clock(1)

    call_target(menu).press_keys("3")

    assert customer.list_received_bodies() == [BODY]
    assert messenger.list_pushes("call.missed") == []
    assert messenger.client.get("/calls/summary").json()["unseenCount"] == 0
    assert messenger.list_inbox(filter="needs_reply") == []


def test_text_opens_a_conversation_that_shows_the_call(worker, call_target, menu, number, owner):
    messenger = Messenger(worker, owner, number)
    caller = call_target(menu)
    worker.advance_clock(1)

    caller.press_keys("3")
    caller.hang_up()

    call_entry, text_entry = messenger.list_entries()
    assert call_entry["call"]["state"] == "texted"
    assert text_entry["message"]["origin"] == "receptionist"
    assert messenger.list_inbox()[0]["preview"]["text"] == BODY


@pytest.mark.parametrize("caller_id", ["Anonymous", "55501", "+442079460143"])
def test_untextable_caller_gets_the_timeout_action(call_target, menu, owner, caller_id):
    caller = call_target(menu, caller_id=caller_id)

    caller.press_keys("3")

    assert caller.list_ringing_members() == [owner]
    assert "cannot_text" in caller.list_step_kinds()
    assert not Message.objects.exists()


def test_opted_out_caller_gets_the_timeout_action(call_target, menu, owner, customer):
    customer.send_text("STOP")
    caller = call_target(menu)

    caller.press_keys("3")

    assert caller.list_ringing_members() == [owner]
    assert BODY not in customer.list_received_bodies()
