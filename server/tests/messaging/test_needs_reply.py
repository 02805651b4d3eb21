from dev.carrier.texts import set_outcome
from tests.calls.phones import CUSTOMER, Caller, MemberPhone
from tests.messaging.phones import Customer


def list_waiting_remotes(messenger):
    return [row["remote"] for row in messenger.list_inbox(filter="needs_reply")]


def test_longest_wait_is_first_even_if_that_customer_wrote_again(
    worker, number, customer, owner_messenger
):
    customer.send_text("Hello")
    Customer(worker, number, "+12025550199").send_text("Hello")
    customer.send_text("Anyone?")

    assert list_waiting_remotes(owner_messenger) == [CUSTOMER, "+12025550199"]


def test_missed_call_needs_a_reply(worker, number, owner_messenger):
    Caller(worker, number).hang_up()

    assert list_waiting_remotes(owner_messenger) == [CUSTOMER]


def test_human_text_is_a_reply(customer, owner_messenger):
    customer.send_text("Hello")

    owner_messenger.send_text("Hi")

    assert list_waiting_remotes(owner_messenger) == []


def test_answered_call_is_a_reply(worker, number, owner, customer, owner_messenger):
    customer.send_text("Hello")
    worker.advance_clock(1)
    caller = Caller(worker, number)
    MemberPhone(worker, owner).answer_call(caller.get_call())

    caller.hang_up()

    assert list_waiting_remotes(owner_messenger) == []


def test_failed_text_is_no_reply(customer, owner_messenger):
    customer.send_text("Hello")
    set_outcome(CUSTOMER, "carrier_blocked")

    owner_messenger.send_text("Hi")

    assert list_waiting_remotes(owner_messenger) == [CUSTOMER]


def test_automatic_text_is_no_reply(customer, owner_messenger):
    customer.send_text("HELP")

    assert list_waiting_remotes(owner_messenger) == [CUSTOMER]


def test_short_code_never_needs_a_reply(worker, number, owner_messenger):
    Customer(worker, number, "55501").send_text("Your code is 1234")

    assert list_waiting_remotes(owner_messenger) == []
