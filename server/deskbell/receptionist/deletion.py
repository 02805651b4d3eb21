"""Deletes menus, ring groups and greetings, unless something still uses them."""

from django.db import transaction
from django.db.models import Q

from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Member
from deskbell.core.errors import ConflictError
from deskbell.core.phone_numbers import format_remote_party
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import list_business_numbers
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.receptionist.models import Greeting, Menu, MenuOption, RingGroup


@transaction.atomic
def delete_target(*, target: Menu | RingGroup) -> None:
    lock_business(target.business_id)
    _check_unused(target.name, describe_routes(target))
    # Only released numbers match here. They keep their rows for the call history.
    PhoneNumber.objects.filter(_build_route_condition(target)).update(
        target_menu=None, target_group=None
    )
    target.delete()
    resource = Resource.MENUS if isinstance(target, Menu) else Resource.RING_GROUPS
    publish_resource_change(target.business_id, resource)


@transaction.atomic
def delete_greeting(*, greeting: Greeting) -> None:
    business = lock_business(greeting.business_id)
    usages = [menu.name for menu in greeting.menus.order_by("created_at")]
    if business.voicemail_greeting_id == greeting.id:
        usages.append("Voicemail")
    _check_unused(greeting.name, usages)
    greeting.delete()
    publish_resource_change(greeting.business_id, Resource.GREETINGS)


def describe_routes(target: Member | Menu | RingGroup) -> list[str]:
    """Describe each route to `target`, except for a menu's routes to itself."""
    routes_to_target = _build_route_condition(target)
    numbers = list_business_numbers(target.business_id).filter(routes_to_target)
    options = MenuOption.objects.filter(routes_to_target).exclude(menu_id=target.pk)
    menus = Menu.objects.filter(routes_to_target).exclude(pk=target.pk)
    groups = RingGroup.objects.filter(routes_to_target)
    return [
        *(f"{number.label}, {format_remote_party(number.e164)}" for number in numbers),
        *(f"Key {option.key} in {option.menu.name}" for option in options.select_related("menu")),
        *(f"{menu.name}, when no key is pressed" for menu in menus.order_by("created_at")),
        *(f"{group.name}, when nobody answers" for group in groups.order_by("created_at")),
    ]


def _build_route_condition(target: Member | Menu | RingGroup) -> Q:
    if isinstance(target, Member):
        return Q(target_member=target.pk)
    return Q(target_menu=target.pk) if isinstance(target, Menu) else Q(target_group=target.pk)


def _check_unused(name: str, usages: list[str]) -> None:
    if usages:
        lines = [f"{name} is still used by:", *(f"• {usage}" for usage in usages)]
        raise ConflictError("\n".join(lines), code="in_use")
