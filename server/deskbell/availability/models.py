from django.db import models
from django.db.models import Q

from deskbell.businesses.models import Member
from deskbell.core.models import BaseModel

MAX_ROW_COUNT = 50


class ScheduleRow(BaseModel):
    """A weekly window in the business's time zone, from `start` inclusive to `end` exclusive.

    `day` 0 is Sunday. An `end` at or before `start` is on the next day, so equal times span 24 h.
    """

    member = models.ForeignKey(Member, models.CASCADE, related_name="schedule_rows")
    day = models.PositiveSmallIntegerField()
    start = models.TimeField()
    end = models.TimeField()
    state = models.CharField(max_length=16, choices=Member.Status)

    class Meta:
        ordering = ["day", "start"]
        constraints = [models.CheckConstraint(condition=Q(day__lte=6), name="schedule_row_day")]
