from datetime import datetime, time

from django.db import transaction

from deskbell.availability.models import ScheduleRow
from deskbell.availability.services import apply_time_zone_change, save_schedule, set_status
from deskbell.availability.tasks import evaluate_schedules
from deskbell.businesses.models import Business, Member

SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = range(7)


def build_row(day, start, end, state="online"):
    return {"day": day, "start": start, "end": end, "state": state}


class ScheduledMember:
    """Drives one member's availability. An `instant` is an ISO 8601 string with an offset."""

    def __init__(self, member, worker):
        self.member = member
        self.worker = worker

    def move_clock(self, instant):
        self.worker.clock.move_to(datetime.fromisoformat(instant).timestamp())

    def save_rows(self, *rows):
        schedule_rows = [
            ScheduleRow(**row | {key: time.fromisoformat(row[key]) for key in ("start", "end")})
            for row in rows
        ]
        save_schedule(member=self.member, rows=schedule_rows)

    def set_status(self, status):
        set_status(member=self.member, status=status)

    @transaction.atomic
    def change_time_zone(self, time_zone):
        Business.objects.filter(pk=self.member.business_id).update(time_zone=time_zone)
        apply_time_zone_change(business_id=self.member.business_id)

    def evaluate_at(self, instant):
        """Run beat's task at `instant`, and return the resulting (status, source)."""
        self.move_clock(instant)
        evaluate_schedules()
        self.worker.run_jobs()
        return self.get_status()

    def get_status(self):
        return Member.objects.values_list("status", "status_source").get(pk=self.member.pk)

    def get_status_until(self):
        return Member.objects.get(pk=self.member.pk).status_until
