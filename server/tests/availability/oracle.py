"""A minute-by-minute model of the schedule rules, which shares no code with the server."""

from copy import copy
from datetime import timedelta
from zoneinfo import ZoneInfo

MINUTE = timedelta(minutes=1)
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


def format_minute(minute):
    return f"{minute // 60 % 24:02}:{minute % 60:02}"


def list_row_minutes(row):
    """Return each minute of the week that `row` covers."""
    hours, minutes = map(int, row["start"].split(":"))
    covered = [row["day"] * MINUTES_PER_DAY + hours * 60 + minutes]
    while format_minute(covered[-1] + 1) != row["end"]:
        covered.append((covered[-1] + 1) % MINUTES_PER_WEEK)
    return covered


class Oracle:
    def __init__(self, rows, time_zone, now):
        self.zone = ZoneInfo(time_zone)
        self.now = now
        self.status, self.source = "online", "manual"
        self.default_state = "offline" if "online" in {row["state"] for row in rows} else "online"
        self.states_by_minute = {}
        self.boundary_minutes = set()
        for row in rows:
            minutes = list_row_minutes(row)
            self.states_by_minute |= dict.fromkeys(minutes, row["state"])
            self.boundary_minutes |= {minutes[0], (minutes[-1] + 1) % MINUTES_PER_WEEK}
        # The latest wall-clock time so far. It stands still while the clock repeats an hour.
        self.latest_local_time = max(self.get_local_time(now - i * MINUTE) for i in range(180))

    def get_local_time(self, instant):
        return instant.astimezone(self.zone).replace(tzinfo=None)

    def advance_minute(self):
        self.now += MINUTE
        local_now = self.get_local_time(self.now)
        while self.latest_local_time < local_now:
            local = self.latest_local_time = self.latest_local_time + MINUTE
            minute = local.isoweekday() % 7 * MINUTES_PER_DAY + local.hour * 60 + local.minute
            if minute in self.boundary_minutes:
                self.status = self.states_by_minute.get(minute, self.default_state)
                self.source = "schedule"

    def find_next_change(self):
        future = copy(self)
        for _ in range(2 * MINUTES_PER_WEEK + MINUTES_PER_DAY):
            future.advance_minute()
            if future.status != self.status:
                return future.now
        return None
