import pytest

from deskbell.messaging.models import AutoReply
from deskbell.spam.blocking import enforce_block
from dev.models import SentPush
from tests.calls.phones import CUSTOMER


@pytest.mark.parametrize(("report_count", "state"), [(2, "ringing"), (3, "blocked")])
def test_three_reports_block_a_call(report_number, place_call, report_count, state):
    report_number(report_count)

    assert place_call().get_call().state == state


def test_blocked_call_is_rejected_without_ringing(report_number, place_call):
    report_number(5)

    caller = place_call()

    assert caller.get_carrier_leg().state == "ended"
    assert caller.list_step_kinds() == ["called", "blocked"]
    assert not caller.get_call().legs.exclude(member=None).exists()


def test_log_keeps_the_report_count_of_the_time(report_number, place_call, owner_client):
    report_number(5)
    place_call()
    report_number(0)

    (call,) = owner_client.get("/calls").json()["results"]

    assert (call["state"], call["blockReason"], call["reportCount"]) == ("blocked", "reported", 5)


def test_mark_is_the_reason_even_for_a_reported_number(report_number, mark_spam, place_call):
    report_number(5)
    mark_spam(CUSTOMER)

    assert place_call().get_call().block_reason == "marked"


def test_blocked_call_causes_no_push_badge_reply_or_inbox_row(
    mark_spam, place_call, owner_messenger, customer, number
):
    number.auto_replies.create(kind=AutoReply.Kind.MISSED_CALL, is_enabled=True, body="Sorry")
    mark_spam(CUSTOMER)

    place_call()

    assert customer.list_received_bodies() == []
    assert not SentPush.objects.exists()
    assert owner_messenger.client.get("/calls/summary").json()["unseenCount"] == 0
    assert owner_messenger.get_conversation()["lastActivityAt"] is None


def test_blocking_off_lets_marked_and_reported_numbers_ring(
    report_number, mark_spam, set_spam_blocking, place_call
):
    report_number(5)
    mark_spam(CUSTOMER)
    set_spam_blocking(False)

    assert place_call().get_call().state == "ringing"


def test_unblocked_number_rings_whatever_its_later_reports(
    report_number, mark_spam, unblock_number, place_call
):
    report_number(5)
    mark_spam(CUSTOMER)
    unblock_number(CUSTOMER)
    report_number(50)

    assert place_call().get_call().state == "ringing"


def test_removing_a_mark_does_not_allow_a_number_that_is_reported_later(
    report_number, mark_spam, unblock_number, place_call
):
    mark_spam(CUSTOMER)
    unblock_number(CUSTOMER)
    report_number(5)

    assert place_call().get_call().state == "blocked"


def test_mark_replaces_an_allow_list_entry(report_number, mark_spam, unblock_number, place_call):
    report_number(5)
    unblock_number(CUSTOMER)
    mark_spam(CUSTOMER)

    assert place_call().get_call().state == "blocked"


def test_mark_does_not_affect_another_business(mark_spam, place_call, other_business_number):
    mark_spam(CUSTOMER)

    assert place_call(to=other_business_number).get_call().state == "ringing"


def test_allow_list_does_not_affect_another_business(
    report_number, unblock_number, place_call, other_business_number
):
    report_number(5)
    unblock_number(CUSTOMER)

    assert place_call(to=other_business_number).get_call().state == "blocked"


def test_check_of_an_ordinary_caller_is_one_query(business, django_assert_num_queries):
    with django_assert_num_queries(1):
        enforce_block(business.id, CUSTOMER)
