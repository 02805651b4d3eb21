"""Every change of a member's status or schedule.

Each service locks the member's row before it reads the clock, the schedule or the time zone, so
concurrent changes apply in some order, each to the result of the previous one.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from deskbell.availability.boundaries import Boundary, list_boundaries
from deskbell.availability.models import ScheduleRow
from deskbell.availability.week import check_overlaps
from deskbell.businesses.events import publish_member
from deskbell.businesses.models import Member
from deskbell.realtime.publishing import (
    Resource,
    publish_member_resource_change,
)


@transaction.atomic
def set_status(*, member: Member, status: Member.Status) -> None:
    """Set `status` until the next boundary. It supersedes a boundary that is still overdue."""
    member = get_object_or_404(_lock_members(member.business_id), pk=member.pk)
    member.status = status
    member.status_source = Member.StatusSource.MANUAL
    _save_availability(member, timezone.now())


@transaction.atomic
def save_schedule(*, member: Member, rows: Sequence[ScheduleRow]) -> None:
    """Replace the schedule with the unsaved `rows`, which apply from their next boundary."""
    check_overlaps(rows)
    member = get_object_or_404(_lock_members(member.business_id), pk=member.pk)
    now = timezone.now()
    if _has_due_boundary(member, now):
        _set_scheduled_status(member, now)
    member.schedule_rows.all().delete()
    for row in rows:
        row.member = member
    ScheduleRow.objects.bulk_create(rows)
    _save_availability(member, now)
    publish_member_resource_change(member.id, Resource.SCHEDULE)


@transaction.atomic
def apply_due_boundaries(*, business_id: UUID) -> None:
    """Apply the latest boundary of each member who has passed one, however many were missed."""
    members = list(_lock_members(business_id).filter(next_boundary_at__lte=timezone.now()))
    now = timezone.now()
    for member in members:
        _set_scheduled_status(member, now)
        _save_availability(member, now)


@transaction.atomic
def apply_time_zone_change(*, business_id: UUID) -> None:
    """Move every schedule to the business's stored time zone, in the transaction that changed it.

    A status that the schedule set becomes the one in force in the new zone. A manual one stays.
    """
    # Members without a schedule are locked too: one of them may be saving their first.
    members = list(_lock_members(business_id))
    now = timezone.now()
    for member in members:
        if member.next_boundary_at is None:
            continue
        if member.status_source == Member.StatusSource.SCHEDULE or _has_due_boundary(member, now):
            _set_scheduled_status(member, now)
        _save_availability(member, now)


def _lock_members(business_id: UUID) -> QuerySet[Member]:
    members = Member.objects.filter(business_id=business_id)
    return members.select_for_update(no_key=True).order_by("pk")


def _has_due_boundary(member: Member, now: datetime) -> bool:
    return member.next_boundary_at is not None and member.next_boundary_at <= now


def _load_boundaries(member: Member, now: datetime) -> list[Boundary]:
    return list_boundaries(list(member.schedule_rows.all()), member.business.time_zone, now)


def _set_scheduled_status(member: Member, now: datetime) -> None:
    passed = [boundary for boundary in _load_boundaries(member, now) if boundary.instant <= now]
    member.status = passed[-1].status
    member.status_source = Member.StatusSource.SCHEDULE


def _save_availability(member: Member, now: datetime) -> None:
    """Store and publish the status of `member`, with its next boundary and change after `now`."""
    upcoming = [boundary for boundary in _load_boundaries(member, now) if boundary.instant > now]
    member.next_boundary_at = upcoming[0].instant if upcoming else None
    member.status_until = next(
        (boundary.instant for boundary in upcoming if boundary.status != member.status), None
    )
    member.save(update_fields=["status", "status_source", "status_until", "next_boundary_at"])
    publish_member(member)
