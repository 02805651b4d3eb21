"""The PhoneNumber row of a port. Each function requires the lock of the port's business."""

from contextlib import suppress

from django.db.models import RestrictedError
from django.utils import timezone

from deskbell.businesses.models import Member
from deskbell.phone_numbers.creation import create_number
from deskbell.phone_numbers.models import PhoneNumber, PortRequest
from deskbell.phone_numbers.selectors import list_business_numbers
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.receptionist.key_clashes import find_key_clash

NUMBER_RESOURCES = (Resource.NUMBERS, Resource.MEMBERS, Resource.MENUS, Resource.BILLING)


def create_port_number(port: PortRequest, *, owner: Member) -> None:
    """Set `port.number` to a new `porting` number, with the settings of a rejected submission's."""
    number = create_number(
        owner=owner, e164=port.e164, state=PhoneNumber.State.PORTING, subscription=None
    )
    if port.number:
        _transfer_settings(port.number, number, owner=owner)
        delete_port_number(port)
        publish_resource_change(port.business_id, *NUMBER_RESOURCES)
    port.number = number


def release_port_number(port: PortRequest) -> None:
    """Free the `e164` and the slot of the rejected `port`, whose number the provider never held.

    The row keeps its route and assignments for a resubmission.
    """
    PhoneNumber.objects.filter(port=port).update(
        state=PhoneNumber.State.RELEASED, released_at=timezone.now(), subscription=None
    )
    publish_resource_change(port.business_id, *NUMBER_RESOURCES)


def delete_port_number(port: PortRequest) -> None:
    """Delete the number of the rejected `port`, unless conversations reference it."""
    with suppress(RestrictedError):
        PhoneNumber.objects.filter(port=port).delete()


def _transfer_settings(source: PhoneNumber, number: PhoneNumber, *, owner: Member) -> None:
    """Keep the default label or route of `number` where the one of `source` now conflicts."""
    if not list_business_numbers(number.business_id).filter(label=source.label).exists():
        number.label = source.label
    number.target = source.target
    number.save()
    if find_key_clash(number.business_id):
        number.target = owner
        number.save()
    number.assigned_members.set(source.assigned_members.all())
    source.auto_replies.update(number=number)
