from collections.abc import Sequence

from django.db import transaction
from rest_framework.exceptions import ValidationError

from deskbell.businesses.locks import check_rows_exist, lock_business
from deskbell.businesses.models import Member
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.receptionist.models import RingGroup, Target


@transaction.atomic
def save_ring_group(
    *, group: RingGroup, name: str, members: Sequence[Member], ring_sec: int, target: Target
) -> None:
    """Create or replace `group`. `target` is its no-answer target."""
    if target == group:
        raise ValidationError({"no_answer_target": "Choose somewhere other than this group"})
    lock_business(group.business_id)
    check_rows_exist(group, target, *members)
    group.name = name
    group.ring_sec = ring_sec
    group.target = target
    group.save()
    group.members.set(members)
    publish_resource_change(group.business_id, Resource.RING_GROUPS)
