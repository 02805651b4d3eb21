from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet

from deskbell.businesses.models import Member
from deskbell.phone_numbers.selectors import list_business_numbers
from deskbell.receptionist.models import Greeting, Menu, RingGroup


def list_menus(business_id: UUID) -> QuerySet[Menu]:
    """Return the menus with the `number_ids` and relations that MenuSerializer reads."""
    numbers = list_business_numbers(business_id).filter(target_menu=OuterRef("pk"))
    return (
        Menu.objects.filter(business_id=business_id)
        .annotate(number_ids=ArraySubquery(numbers.values("id")))
        .select_related("greeting")
        .prefetch_related("options")
        .order_by("created_at")
    )


def list_ring_groups(business_id: UUID) -> QuerySet[RingGroup]:
    """Return the ring groups with the `member_ids` that RingGroupSerializer reads."""
    members = Member.objects.filter(ring_groups=OuterRef("pk")).order_by("created_at")
    return (
        RingGroup.objects.filter(business_id=business_id)
        .annotate(member_ids=ArraySubquery(members.values("id")))
        .order_by("created_at")
    )


def list_greetings(business_id: UUID) -> QuerySet[Greeting]:
    return Greeting.objects.filter(business_id=business_id).order_by("created_at")
