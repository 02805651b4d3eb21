"""Weekly hours. Only Sam's ever end, so the demo's calls ring someone at any time of day."""

from datetime import time

from deskbell.availability.models import ScheduleRow
from deskbell.availability.services import save_schedule
from deskbell.businesses.models import Business, Member
from dev.demo.business import SAM, THEO

# Each tuple holds a day (0 is Sunday), a start hour and an end hour.
ONLINE_HOURS_BY_EXTENSION = {
    THEO: [(day, 0, 0) for day in range(7)],
    SAM: [(1, 8, 17), (2, 8, 17), (3, 8, 12), (3, 13, 17), (4, 8, 17), (5, 8, 15), (6, 22, 6)],
}


def create_schedules(business: Business) -> None:
    for extension, hours in ONLINE_HOURS_BY_EXTENSION.items():
        rows = [
            ScheduleRow(day=day, start=time(start), end=time(end), state=Member.Status.ONLINE)
            for day, start, end in hours
        ]
        save_schedule(member=business.members.get(extension=extension), rows=rows)
