"""A removal or deletion that commits between a request's validation and its lock."""

import pytest
from rest_framework.exceptions import APIException

from deskbell.businesses.call_settings import update_call_settings
from deskbell.businesses.removal import remove_member
from deskbell.phone_numbers.editing import update_number
from deskbell.receptionist.deletion import delete_greeting, delete_target
from deskbell.receptionist.menus import save_menu
from deskbell.receptionist.models import Greeting, Menu, RingGroup
from deskbell.receptionist.ring_groups import save_ring_group
from tests.factories import GreetingFactory, MenuFactory, RingGroupFactory

STALE_SAVE_MESSAGE = "just removed on another phone"


@pytest.fixture(params=["member", "group", "menu"])
def stale_target(request, business, employee):
    """A target that was loaded before another request removed or deleted it."""
    if request.param == "member":
        remove_member(member=employee)
        return employee
    target = (RingGroupFactory if request.param == "group" else MenuFactory)(business=business)
    delete_target(target=type(target).objects.get(pk=target.pk))
    return target


def save_main_menu(menu, **fields):
    defaults = {"greeting": None, "options": [], "target": None, "allow_extension_dial": False}
    save_menu(menu=menu, name="Main menu", timeout_sec=5, **{**defaults, **fields})


def test_menu_key_to_a_stale_target_is_refused(business, stale_target):
    with pytest.raises(APIException, match=STALE_SAVE_MESSAGE):
        save_main_menu(Menu(business=business), options=[{"key": "1", "target": stale_target}])


def test_menu_timeout_to_a_stale_target_is_refused(business, stale_target):
    with pytest.raises(APIException, match=STALE_SAVE_MESSAGE):
        save_main_menu(Menu(business=business), target=stale_target)


def test_no_answer_route_to_a_stale_target_is_refused(business, owner, stale_target):
    group = RingGroup(business=business)

    with pytest.raises(APIException, match=STALE_SAVE_MESSAGE):
        save_ring_group(group=group, name="Day", members=[owner], ring_sec=20, target=stale_target)


def test_number_route_to_a_stale_target_is_refused(number, stale_target):
    with pytest.raises(APIException, match=STALE_SAVE_MESSAGE):
        update_number(number=number, label="Main line", target=stale_target, assigned_members=[])


def test_save_does_not_recreate_a_deleted_menu(business):
    menu = MenuFactory(business=business)
    delete_target(target=Menu.objects.get(pk=menu.pk))

    with pytest.raises(APIException, match=STALE_SAVE_MESSAGE):
        save_main_menu(menu)


def test_voicemail_cannot_use_a_deleted_greeting(business):
    greeting = GreetingFactory(business=business)
    delete_greeting(greeting=Greeting.objects.get())

    with pytest.raises(APIException, match=STALE_SAVE_MESSAGE):
        update_call_settings(business=business, voicemail_greeting=greeting)
