from deskbell.phone_numbers.models import PhoneNumber
from deskbell.receptionist.models import Menu, RingGroup
from tests.factories import MenuFactory, MenuOptionFactory, PhoneNumberFactory, RingGroupFactory
from tests.support.api import get_error


def test_unused_group_is_deleted(owner_client, group):
    assert owner_client.delete(f"/ring-groups/{group.id}").status_code == 204
    assert not RingGroup.objects.exists()


def test_group_in_use_lists_every_usage(owner_client, business, group):
    PhoneNumberFactory(business=business, e164="+14155550132", target=group)
    MenuOptionFactory(menu=MenuFactory(business=business, target=group), key="2", target=group)
    RingGroupFactory(business=business, name="Repairs", target=group)

    response = owner_client.delete(f"/ring-groups/{group.id}")

    assert response.status_code == 409
    assert get_error(response)["detail"].splitlines() == [
        "Sales is still used by:",
        "• Main line, (415) 555-0132",
        "• Key 2 in Main menu",
        "• Main menu, when no key is pressed",
        "• Repairs, when nobody answers",
    ]


def test_sub_menu_in_use_names_the_key(owner_client, business, menu):
    sub_menu = MenuFactory(business=business, name="Billing")
    MenuOptionFactory(menu=menu, key="3", target=sub_menu)

    error = get_error(owner_client.delete(f"/menus/{sub_menu.id}"))

    assert error["detail"] == "Billing is still used by:\n• Key 3 in Main menu"


def test_menu_that_only_routes_to_itself_is_deleted(owner_client, menu):
    menu.target = menu
    menu.save()
    MenuOptionFactory(menu=menu, target=menu)

    assert owner_client.delete(f"/menus/{menu.id}").status_code == 204
    assert not Menu.objects.exists()


def test_released_number_does_not_block_deletion(owner_client, business, group):
    PhoneNumberFactory(business=business, state=PhoneNumber.State.RELEASED, target=group)

    assert owner_client.delete(f"/ring-groups/{group.id}").status_code == 204


def test_greeting_in_use_names_the_menu(owner_client, menu):
    error = get_error(owner_client.delete(f"/greetings/{menu.greeting_id}"))

    assert error["detail"] == "Welcome greeting is still used by:\n• Main menu"
