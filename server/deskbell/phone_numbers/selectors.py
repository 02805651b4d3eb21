from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from deskbell.businesses.models import Member
from deskbell.phone_numbers.models import PhoneNumber, PortRequest


def list_accessible_numbers(member: Member) -> QuerySet[PhoneNumber]:
    """Return every number of the business for the owner, and the assigned ones for an employee.

    Released numbers are included, since their history stays readable.
    """
    numbers = PhoneNumber.objects.filter(business_id=member.business_id)
    return numbers if member.is_owner else numbers.filter(assigned_members=member)


def list_held_numbers() -> QuerySet[PhoneNumber]:
    """Return the numbers that any business holds."""
    return PhoneNumber.objects.exclude(state=PhoneNumber.State.RELEASED)


def list_business_numbers(business_id: UUID) -> QuerySet[PhoneNumber]:
    """Return the numbers that `business_id` holds, oldest first."""
    return list_held_numbers().filter(business_id=business_id).order_by("created_at")


def list_open_ports() -> QuerySet[PortRequest]:
    """Return the ports that any business has in progress."""
    return PortRequest.objects.filter(state__in=PortRequest.OPEN_STATES)


def list_submitted_ports(business_id: UUID) -> QuerySet[PortRequest]:
    return PortRequest.objects.filter(business_id=business_id, submitted_at__isnull=False)


def find_number_held_at(e164: str, occurred_at: datetime) -> PhoneNumber | None:
    """Return the row that held `e164` at `occurred_at`, so a late event skips a later holder."""
    return PhoneNumber.objects.filter(
        Q(released_at__gt=occurred_at) | ~Q(state=PhoneNumber.State.RELEASED),
        e164=e164,
        created_at__lte=occurred_at,
        business__deleted_at=None,
    ).first()


def list_member_ids_with_access(number: PhoneNumber) -> set[UUID]:
    """Return the owner and the joined members who are assigned to `number`."""
    members = Member.objects.filter(
        Q(role=Member.Role.OWNER) | Q(assigned_numbers=number),
        business_id=number.business_id,
        user__isnull=False,
    )
    return set(members.values_list("id", flat=True))


def list_assigned_number_ids(member: Member) -> list[UUID]:
    """Literal ids, unlike a subquery, let the planner choose an index by their selectivity."""
    assignments = PhoneNumber.assigned_members.through.objects.filter(member_id=member.id)
    return list(assignments.values_list("phonenumber_id", flat=True))
