"""Maps a weekly schedule to instants in a time zone."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from deskbell.availability.models import ScheduleRow
from deskbell.availability.week import DAY, WEEK, get_status_at_offset, list_boundary_offsets

# Relative to the current week. Week 2 covers a window that a DST gap removes from week 1.
WEEK_INDEXES = range(-1, 3)


@dataclass(frozen=True)
class Boundary:
    """A window's start or end, with the status that is in force from `instant`."""

    instant: datetime
    status: str


def list_boundaries(rows: Sequence[ScheduleRow], time_zone: str, now: datetime) -> list[Boundary]:
    """Return the boundaries around `now` in order. Any row yields one before and one after it."""
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    week_start = datetime.combine(today - today.isoweekday() % 7 * DAY, time.min)
    statuses = {
        offset: get_status_at_offset(rows, offset) for offset in list_boundary_offsets(rows)
    }
    # Local times in one DST gap share an instant, and the last one sets its status.
    statuses_by_instant = {
        _convert_to_instant(week_start + week_index * WEEK + offset, zone): status
        for week_index in WEEK_INDEXES
        for offset, status in statuses.items()
    }
    return [Boundary(instant, status) for instant, status in statuses_by_instant.items()]


def _convert_to_instant(local_time: datetime, zone: ZoneInfo) -> datetime:
    """Return the first occurrence of the naive `local_time`, or the end of the gap it is in."""
    while True:
        instant = local_time.replace(tzinfo=zone).astimezone(UTC)
        if instant.astimezone(zone).replace(tzinfo=None) == local_time:
            return instant
        local_time += timedelta(minutes=1)
