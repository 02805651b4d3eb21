from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, OuterRef, QuerySet
from django.shortcuts import get_object_or_404

from deskbell.businesses.models import Member
from deskbell.calls.models import Leg
from deskbell.phone_numbers.selectors import list_held_numbers


def list_members(business_id: UUID) -> QuerySet[Member]:
    """Return the team with the `number_ids` and `is_on_call` that MemberSerializer reads."""
    assigned_numbers = list_held_numbers().filter(assigned_members=OuterRef("pk"))
    return (
        Member.objects.filter(business_id=business_id)
        .annotate(
            number_ids=ArraySubquery(assigned_numbers.order_by("created_at").values("id")),
            is_on_call=Exists(Leg.objects.filter(member=OuterRef("pk"), state__in=Leg.BUSY_STATES)),
        )
        .order_by("created_at")
    )


def reload_member(member: Member) -> Member:
    """Return the stored state of `member`, annotated for MemberSerializer. 404 once removed."""
    return get_object_or_404(list_members(member.business_id), pk=member.pk)


def list_removed_members(business_id: UUID) -> QuerySet[Member]:
    members = Member._base_manager.filter(business_id=business_id, removed_at__isnull=False)
    return members.order_by("created_at")
