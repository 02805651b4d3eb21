from uuid import UUID

from deskbell.businesses.models import Business
from deskbell.core.errors import ConflictError
from deskbell.core.models import BaseModel


def lock_business(business_id: UUID) -> Business:
    """Serialize set-up changes whose rules span several tables, until the transaction ends.

    The lock is FOR NO KEY UPDATE, so it does not block inserts of calls that reference the row.
    """
    return Business.objects.select_for_update(no_key=True).get(pk=business_id)


def check_rows_exist(*rows: BaseModel | None) -> None:
    """Refuse a save if one of the stored `rows` was deleted or removed since it was loaded.

    A request is validated before it takes `lock_business`, so call this after taking it.
    """
    for row in rows:
        if row is None or row._state.adding:
            continue
        if not type(row)._default_manager.filter(pk=row.pk).exists():
            message = "Something here was just removed on another phone. Check it and save again."
            raise ConflictError(message, code="does_not_exist")
