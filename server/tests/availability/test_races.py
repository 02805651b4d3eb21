from datetime import datetime

import pytest

from deskbell.availability.services import apply_due_boundaries
from tests.availability.support import MONDAY, TUESDAY, build_row
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

MONDAY_HOURS = build_row(MONDAY, "09:00", "17:00")


def test_toggle_wins_over_a_concurrent_evaluation(scheduled, business):
    scheduled.save_rows(MONDAY_HOURS)
    scheduled.move_clock("2027-01-11T17:00:01-05:00")

    run_concurrently(
        lambda: scheduled.set_status("online"),
        lambda: apply_due_boundaries(business_id=business.id),
    )

    assert scheduled.get_status() == ("online", "manual")


def test_concurrent_saves_leave_one_schedule(scheduled, employee):
    run_concurrently(
        lambda: scheduled.save_rows(MONDAY_HOURS),
        lambda: scheduled.save_rows(build_row(TUESDAY, "09:00", "17:00")),
    )

    assert employee.schedule_rows.count() == 1


def test_first_save_follows_a_concurrent_time_zone_change(scheduled):
    run_concurrently(
        lambda: scheduled.save_rows(MONDAY_HOURS),
        lambda: scheduled.change_time_zone("America/Chicago"),
    )

    assert scheduled.get_status_until() == datetime.fromisoformat("2027-01-11T17:00-06:00")
