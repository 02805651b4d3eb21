from uuid import UUID

from deskbell.businesses.models import Business


def lock_business(business_id: UUID) -> Business:
    """Serialize set-up changes whose rules span several tables, until the transaction ends.

    The lock is FOR NO KEY UPDATE, so it does not block inserts of calls that reference the row.
    """
    return Business.objects.select_for_update(no_key=True).get(pk=business_id)
