import pytest

from deskbell.phone_numbers.models import PhoneNumber
from deskbell.receptionist.models import Menu
from tests.factories import MenuFactory, MenuOptionFactory, PhoneNumberFactory
from tests.receptionist.payloads import VOICEMAIL, build_menu_body, build_options, build_target
from tests.support.api import get_error


def test_created_menu_keeps_every_kind_of_target(owner_client, employee, group, menu):
    options = [
        {"key": "0", "target": VOICEMAIL},
        {"key": "1", "target": build_target("group", group)},
        {"key": "2", "target": build_target("member", employee)},
        {"key": "3", "target": build_target("menu", menu)},
    ]
    body = build_menu_body(options=options, timeoutAction=build_target("group", group))

    response = owner_client.post("/menus", body)

    assert response.status_code == 201
    assert response.json()["options"] == options
    assert response.json()["timeoutAction"] == build_target("group", group)
    assert response.json() in owner_client.get("/menus").json()


def test_menu_includes_its_playable_greeting(owner_client, client, menu):
    body = build_menu_body(greetingId=str(menu.greeting_id))

    greeting = owner_client.post("/menus", body).json()["greeting"]

    assert client.get(greeting["audioUrl"]).content == menu.greeting.audio.read()


def test_update_replaces_the_keys(owner_client, menu):
    MenuOptionFactory(menu=menu, key="1")

    response = owner_client.put(f"/menus/{menu.id}", build_menu_body(options=build_options(*"32")))

    assert response.json()["options"] == build_options("2", "3")


@pytest.mark.parametrize(
    ("overrides", "expected_attr", "expected_detail"),
    [
        ({"name": "  "}, "name", "Enter a name"),
        ({"name": "x" * 61}, "name", "Use 60 characters or fewer"),
        ({"timeoutSec": 2}, "timeoutSec", "Choose from 3 to 15 seconds"),
        ({"timeoutSec": 16}, "timeoutSec", "Choose from 3 to 15 seconds"),
        ({"options": build_options("1", "#")}, "options.1.key", "Choose a key from 0 to 9"),
        ({"options": build_options("1", "1")}, "options.1.key", "Key 1 is already in use"),
        (
            {"options": [{"key": "1", "target": {"type": "group", "id": None}}]},
            "options.0.target",
            "This no longer exists. Choose again.",
        ),
    ],
)
def test_invalid_field_is_named(owner_client, overrides, expected_attr, expected_detail):
    error = get_error(owner_client.post("/menus", build_menu_body(**overrides)))

    assert (error["attr"], error["detail"]) == (expected_attr, expected_detail)


def test_new_menu_answers_the_given_numbers(owner_client, number):
    menu = owner_client.post("/menus", build_menu_body(numberIds=[number.id])).json()

    number.refresh_from_db()
    assert str(number.target.id) == menu["id"]
    assert menu["numberIds"] == [str(number.id)]


def test_number_that_leaves_a_menu_routes_to_the_owner(owner_client, owner, menu):
    number = PhoneNumberFactory(business=menu.business, target=menu)

    owner_client.put(f"/menus/{menu.id}", build_menu_body(numberIds=[]))

    number.refresh_from_db()
    assert number.target == owner


def test_numbers_keep_their_routes_without_number_ids(owner_client, menu):
    number = PhoneNumberFactory(business=menu.business, target=menu)

    response = owner_client.put(f"/menus/{menu.id}", build_menu_body())

    assert response.json()["numberIds"] == [str(number.id)]


def test_released_number_cannot_be_answered(owner_client, business):
    number = PhoneNumberFactory(business=business, state=PhoneNumber.State.RELEASED)

    response = owner_client.post("/menus", build_menu_body(numberIds=[number.id]))

    assert get_error(response)["attr"] == "numberIds"


def test_key_8_is_refused_while_extension_801_exists(owner_client, menu):
    PhoneNumberFactory(business=menu.business, target=menu)

    response = owner_client.put(f"/menus/{menu.id}", build_menu_body(options=build_options(*"18")))

    error = get_error(response)
    assert (error["attr"], error["code"]) == ("options.1.key", "key_clash")
    assert "Maya Chen’s extension, 801" in error["detail"]
    assert not menu.options.exists()


def test_key_clash_creates_no_menu_and_keeps_the_route(owner_client, owner, number):
    body = build_menu_body(options=build_options("8"), numberIds=[number.id])

    assert owner_client.post("/menus", body).status_code == 400
    number.refresh_from_db()
    assert number.target == owner
    assert not Menu.objects.exists()


def test_sub_menu_may_use_the_first_digit_of_an_extension(owner_client):
    response = owner_client.post("/menus", build_menu_body(options=build_options("8")))

    assert response.status_code == 201


def test_save_tells_the_team_to_refetch(owner_client, owner, number, get_socket_payloads):
    owner_client.post("/menus", build_menu_body(numberIds=[number.id]))

    payloads = get_socket_payloads(owner, "resource.changed")
    assert {payload["resource"] for payload in payloads} == {"menus", "numbers"}


def test_list_query_count_is_fixed(owner_client, business, group, django_assert_max_num_queries):
    for menu in MenuFactory.create_batch(5, business=business, target=group):
        MenuOptionFactory(menu=menu, target=group)
        PhoneNumberFactory(business=business, target=menu)

    with django_assert_max_num_queries(3):
        assert len(owner_client.get("/menus").json()) == 5
