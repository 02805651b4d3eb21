from typing import Any

from django.db import transaction

from deskbell.businesses.locks import check_rows_exist, lock_business
from deskbell.businesses.models import Business
from deskbell.core.jobs import enqueue_on_commit
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.spam.tasks import refresh_business_spam_states


@transaction.atomic
def update_call_settings(*, business: Business, **changes: Any) -> Business:
    business = lock_business(business.id)
    check_rows_exist(changes.get("voicemail_greeting"))
    for field_name, value in changes.items():
        setattr(business, field_name, value)
    business.save(update_fields=changes)
    publish_resource_change(business.id, Resource.BUSINESS)
    if "spam_blocking" in changes:
        enqueue_on_commit(refresh_business_spam_states, business.id)
    return business
