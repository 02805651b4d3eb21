"""Ends a business's holding of a number. The provider is told afterwards, through a NumberOrder."""

from django.db import transaction
from django.utils import timezone

from deskbell.businesses.locks import lock_business
from deskbell.core.errors import ConflictError
from deskbell.core.jobs import enqueue_on_commit
from deskbell.phone_numbers.models import NumberOrder, PhoneNumber
from deskbell.phone_numbers.selectors import list_open_ports
from deskbell.phone_numbers.tasks import release_expired_order
from deskbell.realtime.publishing import Resource, publish_resource_change


@transaction.atomic
def release_number(*, number: PhoneNumber) -> None:
    """Release `number` and free its slot. Repeating it has no further effect."""
    lock_business(number.business_id)
    number.refresh_from_db()
    if number.state == PhoneNumber.State.RELEASED:
        return
    if list_open_ports().filter(number=number).exists():
        message = "This number is still being ported, so it can’t be released yet."
        raise ConflictError(message, code="number_porting")
    if number.target_menu is not None:
        message = (
            f"Calls to this number go to the receptionist “{number.target_menu.name}”. "
            "Send them somewhere else first, then release the number."
        )
        raise ConflictError(message, code="routes_to_menu")
    mark_released(number)
    publish_resource_change(
        number.business_id, Resource.NUMBERS, Resource.MEMBERS, Resource.BILLING, Resource.PORTS
    )


def mark_released(number: PhoneNumber) -> None:
    """Release the held `number`, whatever its state and route. The caller holds `lock_business`."""
    number.state = PhoneNumber.State.RELEASED
    number.released_at = timezone.now()
    number.subscription = None
    number.target = None
    number.save()
    queue_provider_release(number.e164)


def queue_provider_release(e164: str) -> None:
    order, _ = NumberOrder.objects.update_or_create(
        e164=e164, defaults={"business": None, "expires_at": timezone.now()}
    )
    enqueue_on_commit(release_expired_order, order.id)
