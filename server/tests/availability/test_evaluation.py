from datetime import datetime

import pytest
from celery.schedules import crontab

from deskbell.availability.tasks import evaluate_schedules
from deskbell.businesses.removal import remove_member
from dev.schedule_clock import evaluate_schedules_at
from tests.availability.support import (
    MONDAY,
    SATURDAY,
    SUNDAY,
    TUESDAY,
    ScheduledMember,
    build_row,
)

EVERY_DAY_HOURS = [build_row(day, "09:00", "17:00") for day in range(7)]
SCHEDULED_ONLINE = ("online", "schedule")
SCHEDULED_OFFLINE = ("offline", "schedule")


def test_beat_evaluates_on_each_minute(settings):
    entry = settings.CELERY_BEAT_SCHEDULE[evaluate_schedules.name]

    assert (entry["task"], entry["schedule"]) == (evaluate_schedules.name, crontab(minute="*"))


def test_overnight_row_crosses_the_end_of_the_week(scheduled):
    scheduled.save_rows(build_row(SATURDAY, "22:00", "06:00"))

    assert scheduled.evaluate_at("2027-01-17T05:59-05:00") == SCHEDULED_ONLINE
    assert scheduled.evaluate_at("2027-01-17T06:00-05:00") == SCHEDULED_OFFLINE
    assert scheduled.evaluate_at("2027-01-23T05:00-05:00") == SCHEDULED_OFFLINE


@pytest.mark.parametrize(
    ("before", "boundary"),
    [("2027-03-12T13:59Z", "2027-03-12T14:00Z"), ("2027-03-15T12:59Z", "2027-03-15T13:00Z")],
)
def test_row_starts_at_the_same_local_time_across_daylight_saving(scheduled, before, boundary):
    scheduled.save_rows(*EVERY_DAY_HOURS)

    assert scheduled.evaluate_at(before) == SCHEDULED_OFFLINE
    assert scheduled.evaluate_at(boundary) == SCHEDULED_ONLINE


def test_all_day_row_runs_from_midnight_to_midnight(scheduled):
    scheduled.save_rows(build_row(TUESDAY, "00:00", "00:00"))

    assert scheduled.evaluate_at("2027-01-12T00:00-05:00") == SCHEDULED_ONLINE
    assert scheduled.get_status_until() == datetime.fromisoformat("2027-01-13T00:00-05:00")


def test_member_with_only_offline_rows_is_online_outside_them(scheduled):
    scheduled.save_rows(build_row(MONDAY, "13:00", "14:00", "offline"))

    assert scheduled.evaluate_at("2027-01-11T13:00-05:00") == SCHEDULED_OFFLINE
    assert scheduled.evaluate_at("2027-01-11T14:00-05:00") == SCHEDULED_ONLINE


def test_manual_status_lasts_until_the_next_boundary(scheduled):
    scheduled.save_rows(build_row(MONDAY, "09:00", "14:00"), build_row(MONDAY, "14:00", "17:00"))
    scheduled.set_status("offline")

    assert scheduled.evaluate_at("2027-01-11T13:59-05:00") == ("offline", "manual")
    assert scheduled.evaluate_at("2027-01-11T14:00-05:00") == SCHEDULED_ONLINE


def test_next_change_skips_a_boundary_that_keeps_the_status(scheduled):
    scheduled.save_rows(*EVERY_DAY_HOURS)

    scheduled.set_status("offline")

    assert scheduled.get_status_until() == datetime.fromisoformat("2027-01-12T09:00-05:00")


def test_latest_of_many_missed_boundaries_applies(scheduled):
    scheduled.save_rows(*EVERY_DAY_HOURS)

    assert scheduled.evaluate_at("2027-06-01T20:30-04:00") == SCHEDULED_OFFLINE


def test_manual_status_after_a_missed_boundary_stays(scheduled):
    scheduled.save_rows(*EVERY_DAY_HOURS)
    scheduled.move_clock("2027-01-11T17:10-05:00")

    scheduled.set_status("online")

    assert scheduled.evaluate_at("2027-01-11T17:11-05:00") == ("online", "manual")


def test_saving_does_not_lose_a_missed_boundary(scheduled):
    scheduled.save_rows(*EVERY_DAY_HOURS)
    scheduled.move_clock("2027-01-11T17:10-05:00")

    scheduled.save_rows(*EVERY_DAY_HOURS[:-1])

    assert scheduled.get_status() == SCHEDULED_OFFLINE


def test_lost_task_is_replaced_by_the_next_evaluation(scheduled, worker):
    scheduled.save_rows(*EVERY_DAY_HOURS)
    scheduled.move_clock("2027-01-11T17:00-05:00")
    evaluate_schedules()
    worker.drop_tasks()

    assert scheduled.evaluate_at("2027-01-11T17:01-05:00") == SCHEDULED_OFFLINE


def test_skipped_local_time_applies_when_the_gap_ends(scheduled):
    scheduled.save_rows(build_row(SUNDAY, "02:30", "08:00"))

    assert scheduled.evaluate_at("2027-03-14T01:59-05:00") == SCHEDULED_OFFLINE
    assert scheduled.evaluate_at("2027-03-14T03:00-04:00") == SCHEDULED_ONLINE


def test_row_inside_the_gap_next_applies_a_week_later(scheduled):
    scheduled.save_rows(build_row(SUNDAY, "02:10", "02:40"))

    scheduled.evaluate_at("2027-03-07T12:00-05:00")

    assert scheduled.get_status_until() == datetime.fromisoformat("2027-03-21T02:10-04:00")


def test_repeated_local_time_applies_once(scheduled):
    scheduled.save_rows(build_row(SUNDAY, "01:30", "08:00"))
    assert scheduled.evaluate_at("2027-11-07T01:30-04:00") == SCHEDULED_ONLINE

    scheduled.set_status("offline")

    assert scheduled.evaluate_at("2027-11-07T01:30-05:00") == ("offline", "manual")


def test_time_zone_change_moves_a_scheduled_status(scheduled):
    scheduled.save_rows(*EVERY_DAY_HOURS)
    scheduled.evaluate_at("2027-01-11T18:00-05:00")

    scheduled.change_time_zone("America/Los_Angeles")

    assert scheduled.get_status() == SCHEDULED_ONLINE
    assert scheduled.get_status_until() == datetime.fromisoformat("2027-01-11T17:00-08:00")


def test_time_zone_change_keeps_a_manual_status(scheduled):
    scheduled.save_rows(*EVERY_DAY_HOURS)
    scheduled.set_status("offline")

    scheduled.change_time_zone("America/Chicago")

    assert scheduled.get_status() == ("offline", "manual")
    assert scheduled.get_status_until() == datetime.fromisoformat("2027-01-12T09:00-06:00")


def test_team_sees_the_change(scheduled, owner, get_socket_payloads):
    scheduled.save_rows(*EVERY_DAY_HOURS)

    scheduled.evaluate_at("2027-01-11T17:00-05:00")

    payload = get_socket_payloads(owner, "member.updated")[-1]
    assert (payload["status"], payload["statusUntil"]) == ("offline", "2027-01-12T14:00:00Z")


def test_minute_without_a_boundary_takes_one_query(scheduled, worker, django_assert_num_queries):
    scheduled.save_rows(*EVERY_DAY_HOURS)

    with django_assert_num_queries(1):
        evaluate_schedules()

    assert worker.queued_tasks == []


def test_removed_member_is_not_evaluated(scheduled, worker, employee):
    scheduled.save_rows(*EVERY_DAY_HOURS)
    remove_member(member=employee)
    worker.drop_tasks()
    scheduled.move_clock("2027-01-12T09:00-05:00")

    evaluate_schedules()

    assert worker.queued_tasks == []


def test_dev_clock_affects_only_its_business(scheduled, worker, business, other_business_owner):
    other_scheduled = ScheduledMember(other_business_owner, worker)
    scheduled.save_rows(*EVERY_DAY_HOURS)
    other_scheduled.save_rows(*EVERY_DAY_HOURS)

    evaluate_schedules_at(business.id, datetime.fromisoformat("2027-01-12T05:00Z"))
    worker.run_jobs()

    assert scheduled.get_status() == SCHEDULED_OFFLINE
    assert other_scheduled.get_status() == ("online", "manual")
