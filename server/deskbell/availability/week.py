"""Schedule rules in wall-clock time. An offset is the time since Sunday 00:00."""

from collections.abc import Sequence
from datetime import time, timedelta
from itertools import combinations

from rest_framework.exceptions import ValidationError

from deskbell.availability.models import ScheduleRow
from deskbell.businesses.models import Member

DAY = timedelta(days=1)
WEEK = timedelta(weeks=1)
DAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"]


def list_boundary_offsets(rows: Sequence[ScheduleRow]) -> list[timedelta]:
    """Return the distinct offsets at which one of `rows` starts or ends, in ascending order."""
    starts = {_get_start_offset(row) for row in rows}
    ends = {(_get_start_offset(row) + _get_duration(row)) % WEEK for row in rows}
    return sorted(starts | ends)


def get_status_at_offset(rows: Sequence[ScheduleRow], offset: timedelta) -> str:
    for row in rows:
        if _contains_offset(row, offset):
            return row.state
    has_online_row = any(row.state == Member.Status.ONLINE for row in rows)
    return Member.Status.OFFLINE if has_online_row else Member.Status.ONLINE


def check_overlaps(rows: Sequence[ScheduleRow]) -> None:
    """Raise a ValidationError that names the first two of `rows` that share a minute."""
    for first, second in combinations(rows, 2):
        if _contains_offset(first, _get_start_offset(second)) or _contains_offset(
            second, _get_start_offset(first)
        ):
            message = f"{_describe_row(second)} overlaps {_describe_row(first)}."
            raise ValidationError({"rows": message}, code="overlap")


def _get_start_offset(row: ScheduleRow) -> timedelta:
    return row.day * DAY + _convert_to_timedelta(row.start)


def _get_duration(row: ScheduleRow) -> timedelta:
    return (_convert_to_timedelta(row.end) - _convert_to_timedelta(row.start)) % DAY or DAY


def _contains_offset(row: ScheduleRow, offset: timedelta) -> bool:
    return (offset - _get_start_offset(row)) % WEEK < _get_duration(row)


def _convert_to_timedelta(value: time) -> timedelta:
    return timedelta(hours=value.hour, minutes=value.minute)


def _describe_row(row: ScheduleRow) -> str:
    if row.start == row.end == time.min:
        return f"{DAY_NAMES[row.day]} (all day)"
    end_day = f"{DAY_NAMES[(row.day + 1) % 7]} " if time.min < row.end <= row.start else ""
    return f"{DAY_NAMES[row.day]} {row.start:%-I:%M %p} to {end_day}{row.end:%-I:%M %p}"
