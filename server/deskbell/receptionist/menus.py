from collections.abc import Sequence
from typing import NotRequired, TypedDict

from django.db import transaction

from deskbell.businesses.locks import check_rows_exist, lock_business
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import list_business_numbers
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.receptionist.key_clashes import find_key_clash
from deskbell.receptionist.models import Greeting, Menu, MenuOption, Target


class OptionValues(TypedDict):
    key: str
    target: Target
    text_body: NotRequired[str]


@transaction.atomic
def save_menu(
    *,
    menu: Menu,
    name: str,
    greeting: Greeting | None,
    options: Sequence[OptionValues],
    timeout_sec: int,
    target: Target,
    allow_extension_dial: bool,
    numbers: Sequence[PhoneNumber] | None = None,
) -> None:
    """Create or replace `menu`. With `numbers` as None, every number keeps its route."""
    lock_business(menu.business_id)
    check_rows_exist(menu, greeting, target, *(option["target"] for option in options))
    menu.name = name
    menu.greeting = greeting
    menu.timeout_sec = timeout_sec
    menu.target = target
    menu.allow_extension_dial = allow_extension_dial
    menu.save()
    MenuOption.objects.filter(menu=menu).delete()
    MenuOption.objects.bulk_create(MenuOption(menu=menu, **option) for option in options)
    if numbers is not None:
        _route_numbers(menu, numbers)

    # Every write checks for clashes, so only a key of this menu can cause one here.
    if clash := find_key_clash(menu.business_id):
        index = [option["key"] for option in options].index(clash.option.key)
        raise clash.create_error(f"options.{index}.key")
    publish_resource_change(menu.business_id, Resource.MENUS)


def _route_numbers(menu: Menu, numbers: Sequence[PhoneNumber]) -> None:
    """Route exactly `numbers` to `menu`. A number that leaves it routes to the owner."""
    owner = menu.business.get_owner()
    held_numbers = list_business_numbers(menu.business_id)
    held_numbers.filter(target_menu=menu).update(target_menu=None, target_member=owner)
    held_numbers.filter(pk__in=[number.pk for number in numbers]).update(
        target_menu=menu, target_member=None, target_group=None
    )
    publish_resource_change(menu.business_id, Resource.NUMBERS)
