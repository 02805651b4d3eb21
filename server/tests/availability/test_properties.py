from datetime import datetime

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.availability.oracle import MINUTE, Oracle, format_minute, list_row_minutes
from tests.availability.support import SATURDAY, SUNDAY, build_row
from tests.support.properties import roll_back_example

# A zone and an instant at which its offset changes, if it has one. All fall on a weekend.
TRANSITIONS = [
    ("America/New_York", "2027-03-14T07:00Z"),
    ("America/New_York", "2027-11-07T06:00Z"),
    ("America/St_Johns", "2027-03-14T05:30Z"),
    ("America/Havana", "2027-03-14T05:00Z"),
    ("America/Santiago", "2027-04-04T03:00Z"),
    ("Europe/Dublin", "2027-10-31T01:00Z"),
    ("Australia/Lord_Howe", "2027-10-02T15:30Z"),
    ("Antarctica/Troll", "2027-03-28T01:00Z"),
    ("Asia/Kathmandu", "2027-01-02T18:15Z"),
    ("Pacific/Kiritimati", "2028-01-01T10:00Z"),
]

statuses = st.sampled_from(["online", "offline"])
# Half of the draws fall on the nights and hours in which the offsets change.
days = st.sampled_from([SATURDAY, SUNDAY]) | st.integers(0, 6)
times = (st.sampled_from(range(-60, 195, 15)) | st.integers(0, 1439)).map(format_minute)
rows = st.builds(build_row, days, times, times, statuses)
# Each step waits some minutes, then sets a status or, for None, runs the evaluation.
steps = st.tuples(st.integers(0, 90) | st.integers(0, 3000), st.none() | statuses)


def drop_overlapping_rows(candidate_rows):
    kept_rows, covered_minutes = [], set()
    for row in candidate_rows:
        if covered_minutes.isdisjoint(minutes := list_row_minutes(row)):
            kept_rows.append(row)
            covered_minutes.update(minutes)
    return kept_rows


@settings(max_examples=60)
@given(
    transition=st.sampled_from(TRANSITIONS),
    lead_minutes=st.integers(-60, 180),
    schedule=st.lists(rows, min_size=1, max_size=6).map(drop_overlapping_rows),
    actions=st.lists(steps, min_size=1, max_size=5),
)
def test_status_and_next_change_match_the_oracle(
    scheduled, worker, transition, lead_minutes, schedule, actions
):
    time_zone, instant = transition
    oracle = Oracle(schedule, time_zone, datetime.fromisoformat(instant) - lead_minutes * MINUTE)
    with roll_back_example(worker):
        scheduled.move_clock(oracle.now.isoformat())
        scheduled.change_time_zone(time_zone)
        scheduled.save_rows(*schedule)

        for minute_count, manual_status in actions:
            for _ in range(minute_count):
                oracle.advance_minute()
            if manual_status:
                oracle.status, oracle.source = manual_status, "manual"
                scheduled.move_clock(oracle.now.isoformat())
                scheduled.set_status(manual_status)
            else:
                scheduled.evaluate_at(oracle.now.isoformat())

            assert scheduled.get_status() == (oracle.status, oracle.source)
        assert scheduled.get_status_until() == oracle.find_next_change()
