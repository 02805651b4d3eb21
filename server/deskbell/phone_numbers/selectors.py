from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from deskbell.businesses.models import Member
from deskbell.messaging.models import Conversation
from deskbell.phone_numbers.models import NumberOrder, PhoneNumber, PortRequest

# The largest expected difference between an event's `occurred_at` and the server's clock.
MAX_CLOCK_SKEW = timedelta(minutes=5)


def list_accessible_numbers(member: Member) -> QuerySet[PhoneNumber]:
    """Return every number of the business for the owner, and the assigned ones for an employee.

    Released numbers are included, since their history stays readable.
    """
    numbers = PhoneNumber.objects.filter(business_id=member.business_id)
    return numbers if member.is_owner else numbers.filter(assigned_members=member)


def list_visible_numbers(member: Member) -> QuerySet[PhoneNumber]:
    """Return the accessible numbers, except those that only keep a rejected port's settings."""
    has_history = Exists(Conversation.objects.filter(number=OuterRef("pk")))
    is_rejected = Q(port__state=PortRequest.State.REJECTED)
    return list_accessible_numbers(member).filter(~is_rejected | has_history)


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
    """Return the row that held `e164` at `occurred_at`, so a late event skips a later holder.

    An event up to MAX_CLOCK_SKEW before a purchase belongs to it, unless it is also that close
    to the previous holder's release.
    """
    candidates = PhoneNumber.objects.filter(
        Q(released_at__gt=occurred_at - MAX_CLOCK_SKEW) | ~Q(state=PhoneNumber.State.RELEASED),
        e164=e164,
        created_at__lte=occurred_at + MAX_CLOCK_SKEW,
    ).select_related("business")
    numbers = list(candidates.order_by("created_at"))
    started_numbers = [number for number in numbers if number.created_at <= occurred_at]
    number = started_numbers[-1] if started_numbers else next(iter(numbers), None)
    if number is None or number.business.deleted_at:
        return None
    return None if number.released_at and number.released_at <= occurred_at else number


def is_being_bought(e164: str) -> bool:
    return NumberOrder.objects.filter(e164=e164, business__isnull=False).exists()


def list_member_ids_with_access(number: PhoneNumber) -> set[UUID]:
    """Return the owner and the joined members who are assigned to `number`."""
    members = Member.objects.filter(
        Q(role=Member.Role.OWNER) | Q(assigned_numbers=number),
        business_id=number.business_id,
        user__isnull=False,
    )
    return set(members.values_list("id", flat=True))
