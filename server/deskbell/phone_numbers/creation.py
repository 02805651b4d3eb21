from itertools import count
from uuid import UUID

from deskbell.billing.models import Subscription
from deskbell.businesses.events import publish_member
from deskbell.businesses.models import Member
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import list_business_numbers
from deskbell.realtime.publishing import Resource, publish_resource_change

FIRST_LABEL = "Main line"


def create_number(
    *, owner: Member, e164: str, state: PhoneNumber.State, subscription: Subscription | None
) -> PhoneNumber:
    """Create a number that is routed and assigned to `owner`. Requires the business lock."""
    number = PhoneNumber.objects.create(
        business_id=owner.business_id,
        subscription=subscription,
        e164=e164,
        label=_choose_label(owner.business_id),
        state=state,
        target_member=owner,
    )
    number.assigned_members.add(owner)
    publish_resource_change(owner.business_id, Resource.NUMBERS)
    publish_member(owner)
    return number


def _choose_label(business_id: UUID) -> str:
    numbers = list_business_numbers(business_id)
    used_labels = list(numbers.values_list("label", flat=True))
    if not used_labels:
        return FIRST_LABEL
    labels = (f"Line {index}" for index in count(len(used_labels) + 1))
    return next(label for label in labels if label not in used_labels)
