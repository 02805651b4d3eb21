from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from deskbell.messaging.models import Message, ScheduledText
from deskbell.messaging.tasks import release_scheduled_texts
from tests.messaging.phones import build_scheduled_text
from tests.support.api import get_error
from tests.support.concurrency import run_concurrently

HOUR_SECONDS = 3600


def release_texts_after(worker, seconds):
    worker.advance_clock(seconds)
    release_scheduled_texts()
    worker.run_jobs()


def get_review_reason():
    return ScheduledText.objects.get().review_reason


@pytest.fixture
def text_path(employee_messenger):
    """The path of a text that the employee scheduled for an hour from now."""
    return f"/scheduled-texts/{employee_messenger.schedule_text().json()['texts'][0]['id']}"


def test_text_is_not_sent_early(worker, text_path, customer):
    release_texts_after(worker, HOUR_SECONDS - 1)

    assert customer.list_received_bodies() == []


def test_text_is_sent_once_when_due(worker, text_path, customer):
    release_texts_after(worker, HOUR_SECONDS)
    release_texts_after(worker, 2)

    assert customer.list_received_bodies() == ["Reminder"]


@pytest.mark.django_db(transaction=True)
def test_two_workers_claim_one_text(worker, text_path):
    worker.advance_clock(HOUR_SECONDS)

    run_concurrently(release_scheduled_texts, release_scheduled_texts)

    assert Message.objects.count() == 1


def test_local_time_after_a_daylight_saving_change_is_kept(employee_messenger):
    employee_messenger.schedule_text(sendAt="2027-03-15T08:00:00-07:00")

    assert ScheduledText.objects.get().send_at == datetime(2027, 3, 15, 15, tzinfo=UTC)


def test_conversation_with_only_a_scheduled_text_is_in_the_inbox(text_path, owner_messenger):
    assert owner_messenger.list_inbox()[0]["nextScheduledAt"] == "2027-01-11T18:00:00Z"


def test_repeated_request_schedules_one_text(employee_messenger):
    text_id = uuid4()

    employee_messenger.schedule_text(id=text_id)
    response = employee_messenger.schedule_text(id=text_id)

    assert len(response.json()["texts"]) == 1


@pytest.mark.parametrize("days", [-1, 400])
def test_time_must_be_within_the_next_year(employee_messenger, days):
    response = employee_messenger.schedule_text(sendAt=timezone.now() + timedelta(days=days))

    assert get_error(response)["attr"] == "sendAt"


def test_customer_who_writes_first_stops_the_text(worker, text_path, customer):
    customer.send_text("Can we move it?")

    release_texts_after(worker, HOUR_SECONDS)

    assert (get_review_reason(), customer.list_received_bodies()) == ("customer_wrote", [])


def test_author_is_told_why(text_path, customer, employee_messenger):
    customer.send_text("Can we move it?")

    (push,) = employee_messenger.list_pushes("scheduled-text.needs-review")
    assert push.body == "A scheduled text wasn’t sent: the customer wrote first"


def test_text_sent_regardless_ignores_the_customers_text(worker, customer, employee_messenger):
    employee_messenger.schedule_text(sendsRegardless=True)
    customer.send_text("Can we move it?")

    release_texts_after(worker, HOUR_SECONDS)

    assert customer.list_received_bodies() == ["Reminder"]


def test_opt_out_stops_even_a_text_sent_regardless(customer, employee_messenger):
    employee_messenger.schedule_text(sendsRegardless=True)

    customer.send_text("STOP")

    assert get_review_reason() == "opted_out"


def test_consent_is_checked_when_due(worker, customer, employee_messenger):
    customer.send_text("STOP")
    employee_messenger.schedule_text()

    release_texts_after(worker, HOUR_SECONDS)

    assert get_review_reason() == "opted_out"


def test_numbers_state_is_checked_when_due(worker, text_path, number):
    number.state = "suspended"
    number.save()

    release_texts_after(worker, HOUR_SECONDS)

    assert get_review_reason() == "number_inactive"


def test_team_is_told_when_the_author_has_lost_access(
    worker, text_path, number, employee, employee_messenger, owner_messenger
):
    number.assigned_members.remove(employee)

    release_texts_after(worker, HOUR_SECONDS)

    assert get_review_reason() == "no_access"
    assert len(owner_messenger.list_pushes("scheduled-text.needs-review")) == 1
    assert employee_messenger.list_pushes("scheduled-text.needs-review") == []


def test_text_up_to_an_hour_late_is_sent(worker, text_path, customer):
    release_texts_after(worker, 2 * HOUR_SECONDS)

    assert customer.list_received_bodies() == ["Reminder"]


def test_text_over_an_hour_late_needs_review(worker, text_path):
    release_texts_after(worker, 2 * HOUR_SECONDS + 1)

    assert get_review_reason() == "late"


def test_editing_a_held_text_schedules_it_again(worker, text_path, customer, owner_messenger):
    customer.send_text("Can we move it?")

    owner_messenger.client.put(owner_messenger.path + text_path, build_scheduled_text(body="Moved"))
    release_texts_after(worker, HOUR_SECONDS)

    assert customer.list_received_bodies() == ["Moved"]


def test_cancelled_text_is_not_sent(worker, text_path, customer, employee_messenger):
    employee_messenger.client.delete(employee_messenger.path + text_path)

    release_texts_after(worker, HOUR_SECONDS)

    assert customer.list_received_bodies() == []


def test_cancelling_too_late_says_that_it_was_sent(worker, text_path, employee_messenger):
    release_texts_after(worker, HOUR_SECONDS)

    response = employee_messenger.client.delete(employee_messenger.path + text_path)

    assert get_error(response)["code"] == "already_sent"


def test_send_now_sends_once(worker, text_path, customer, employee_messenger):
    employee_messenger.post_request(f"{text_path}/send")
    employee_messenger.post_request(f"{text_path}/send")

    release_texts_after(worker, HOUR_SECONDS)

    assert customer.list_received_bodies() == ["Reminder"]


@pytest.mark.parametrize("path", ["/messages", "/notes"])
def test_reused_id_cannot_block_the_release(worker, customer, employee_messenger, path):
    text_id = uuid4()
    employee_messenger.schedule_text(id=text_id)
    employee_messenger.post_request(path, {"id": text_id, "body": "Hello"})

    release_texts_after(worker, HOUR_SECONDS)

    assert customer.list_received_bodies() == ["Reminder"]
