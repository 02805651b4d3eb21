from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest
from django.core.management import call_command
from django.utils import timezone

from deskbell.businesses.models import Business, Member
from deskbell.calls.models import Call
from deskbell.messaging.models import Attachment, Conversation, Message, TimelineEntry, UnreadState
from deskbell.messaging.selectors import InboxFilter, get_inbox_page
from deskbell.phone_numbers.models import PhoneNumber
from dev.carrier import events, outside
from dev.demo import contacts
from dev.demo.business import MAIN_LINE
from dev.demo.call_scripts import CALL_SCRIPTS
from dev.demo.history import CLOSING_HOUR, OPENING_HOUR
from dev.models import SentPush


def list_steps(call):
    return list(call.steps.values_list("kind", "names", "digits"))


@pytest.fixture(autouse=True)
def load_demo_data(worker):
    call_command("load_demo_data")


def test_second_load_changes_nothing():
    call_command("load_demo_data")

    assert (Business.objects.count(), Call.objects.count()) == (1, len(CALL_SCRIPTS))


def test_each_number_has_a_paid_slot():
    rows = PhoneNumber.objects.values_list("subscription__slot", "subscription__payments__state")

    assert set(rows) == {(1, "paid"), (2, "paid")}


def test_calls_lie_in_the_opening_hours_of_the_past_week():
    for call in Call.objects.all():
        local_start = call.created_at.astimezone(ZoneInfo(call.business.time_zone))

        assert OPENING_HOUR <= local_start.hour < CLOSING_HOUR
        assert timezone.now() - timedelta(days=7) < call.created_at < call.ended_at < timezone.now()


@pytest.mark.parametrize(("digit", "state"), [("1", "missed"), ("9", "voicemail")])
def test_demo_call_has_the_steps_of_a_routed_call(worker, digit, state):
    demo_call = Call.objects.filter(pressed_digits=digit, state=state).latest("created_at")

    leg_id = outside.place_call(from_number=demo_call.remote, to_number=MAIN_LINE)
    worker.run_jobs()
    outside.press_key(leg_id, digit)
    worker.advance_clock(10)
    outside.hang_up(leg_id)
    worker.advance_clock(events.DELAY_SECONDS)

    routed_call = Call.objects.get(legs=leg_id)
    assert routed_call.state == state
    assert [(kind, sorted(names), digits) for kind, names, digits in list_steps(routed_call)] == [
        (kind, sorted(names), digits) for kind, names, digits in list_steps(demo_call)
    ]


def test_nothing_is_left_to_send_fetch_or_push():
    assert not Message.objects.filter(state="queued").exists()
    assert list(Attachment.objects.values_list("state", flat=True)) == ["photo"]
    assert not SentPush.objects.exists()


def test_each_unblocked_call_with_a_caller_id_is_in_a_timeline():
    entries = TimelineEntry.objects.filter(kind="call")

    assert {entry.call for entry in entries} == set(
        Call.objects.exclude(remote="").exclude(state="blocked")
    )


def test_owner_has_three_unread_conversations():
    states = UnreadState.objects.filter(member__role="owner")

    assert {
        state.conversation.remote: state.conversation.inbound_count - state.read_count
        for state in states
    } == {contacts.DANA: 2, contacts.NEW_CUSTOMER: 1, contacts.OMAR: 1}


def test_opt_out_is_followed_by_its_line_and_one_confirmation():
    conversation = Conversation.objects.get(is_opted_out=True)

    entries = conversation.entries.order_by("occurred_at").values_list("kind", "message__origin")

    assert list(entries.exclude(kind="marked_done"))[-3:] == [
        ("message", "customer"),
        ("opted_out", None),
        ("message", "consent_reply"),
    ]


@pytest.mark.parametrize(
    ("inbox_filter", "expected_remotes"),
    [
        (InboxFilter.MINE, [contacts.LAKESIDE_CAFE]),
        (
            InboxFilter.NEEDS_REPLY,
            [contacts.LAKESIDE_CAFE, contacts.OMAR, contacts.NEW_CUSTOMER, contacts.DANA],
        ),
    ],
)
def test_owner_filter_lists_only_recent_conversations(inbox_filter, expected_remotes):
    owner = Member.objects.get(role="owner")

    page = get_inbox_page(owner, inbox_filter=inbox_filter, number_id=None, cursor=None)

    assert [conversation.remote for conversation in page.results] == expected_remotes


def test_reminder_is_scheduled_for_tomorrow_morning():
    conversation = Conversation.objects.get(next_scheduled_at__isnull=False)
    time_zone = ZoneInfo(conversation.business.time_zone)

    send_at = conversation.next_scheduled_at.astimezone(time_zone)

    assert send_at.date() == timezone.localdate(timezone=time_zone) + timedelta(days=1)
    assert send_at.hour == OPENING_HOUR
