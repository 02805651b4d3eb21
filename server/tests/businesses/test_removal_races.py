"""A removal or deletion that commits between a request's validation and its lock."""

import pytest
from rest_framework.exceptions import APIException

from deskbell.businesses.removal import remove_member
from deskbell.phone_numbers.editing import update_number
from deskbell.receptionist.deletion import delete_target
from deskbell.receptionist.menus import save_menu
from deskbell.receptionist.models import Menu, RingGroup
from deskbell.receptionist.ring_groups import save_ring_group
from tests.factories import MenuFactory, RingGroupFactory
from tests.support.concurrency import run_concurrently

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


def save_menu_with(menu, **fields):
    defaults = {"greeting": None, "options": [], "target": None, "allow_extension_dial": False}
    save_menu(menu=menu, name="Main menu", timeout_sec=5, **{**defaults, **fields})


def test_menu_key_to_a_stale_target_is_refused(business, stale_target):
    with pytest.raises(APIException, match=STALE_SAVE_MESSAGE):
        save_menu_with(Menu(business=business), options=[{"key": "1", "target": stale_target}])


def test_menu_timeout_to_a_stale_target_is_refused(business, stale_target):
    with pytest.raises(APIException, match=STALE_SAVE_MESSAGE):
        save_menu_with(Menu(business=business), target=stale_target)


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
        save_menu_with(menu)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_removals_have_one_winner(owner_client, employee):
    def send_removal():
        return owner_client.delete(f"/members/{employee.id}").status_code

    assert sorted(run_concurrently(send_removal, send_removal)) == [204, 404]


@pytest.mark.django_db(transaction=True)
def test_group_saved_during_a_removal_keeps_no_reference(owner_client, employee):
    target = {"type": "member", "id": employee.id}
    body = {"name": "Sales", "memberIds": [employee.id], "ringSec": 20, "noAnswerTarget": target}

    save_status, removal_status = run_concurrently(
        lambda: owner_client.post("/ring-groups", body).status_code,
        lambda: owner_client.delete(f"/members/{employee.id}").status_code,
    )

    assert (save_status in {201, 400, 409}, removal_status) == (True, 204)
    assert not employee.ring_groups.exists()
    assert not RingGroup.objects.filter(target_member=employee).exists()
