from uuid import UUID

from django.db import transaction

from deskbell.availability.services import apply_time_zone_change
from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Business
from deskbell.realtime.publishing import Resource, publish_resource_change


@transaction.atomic
def update_business_profile(
    *, business_id: UUID, name: str | None = None, time_zone: str | None = None
) -> Business:
    """Apply the arguments that are not None."""
    business = lock_business(business_id)
    is_new_time_zone = time_zone not in (None, business.time_zone)
    business.name = name or business.name
    business.time_zone = time_zone or business.time_zone
    business.save(update_fields=["name", "time_zone"])
    if is_new_time_zone:
        apply_time_zone_change(business_id=business_id)
    publish_resource_change(business_id, Resource.SESSION)
    return business
