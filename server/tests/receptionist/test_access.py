import pytest

from tests.receptionist.payloads import build_group_body, build_menu_body, build_target
from tests.support.api import get_error

LIST_PATHS = ["/menus", "/ring-groups", "/greetings"]
LIST_ROUTES = [(method, path) for method in ["GET", "POST"] for path in LIST_PATHS]
DETAIL_ROUTES = [
    ("PUT", "/menus/{menu.id}"),
    ("DELETE", "/menus/{menu.id}"),
    ("PUT", "/ring-groups/{group.id}"),
    ("DELETE", "/ring-groups/{group.id}"),
    ("DELETE", "/greetings/{menu.greeting_id}"),
]


@pytest.mark.parametrize(("method", "path"), LIST_ROUTES + DETAIL_ROUTES)
def test_employee_is_forbidden(employee_client, menu, group, method, path):
    response = employee_client.generic(method, path.format(menu=menu, group=group))

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "path"), DETAIL_ROUTES)
def test_row_of_another_business_is_not_found(other_business_client, menu, group, method, path):
    response = other_business_client.generic(method, path.format(menu=menu, group=group))

    assert response.status_code == 404


@pytest.mark.parametrize("path", LIST_PATHS)
def test_lists_omit_other_businesses(other_business_client, menu, group, path):
    assert other_business_client.get(path).json() == []


def test_menu_cannot_refer_to_another_business(other_business_client, menu, group, number):
    body = build_menu_body(
        greetingId=menu.greeting_id,
        options=[{"key": "1", "target": build_target("group", group)}],
        timeoutAction=build_target("menu", menu),
        numberIds=[number.id],
    )

    errors = other_business_client.post("/menus", body).json()["errors"]

    expected_attrs = {"greetingId", "options.0.target", "timeoutAction", "numberIds"}
    assert {error["attr"] for error in errors} == expected_attrs


def test_group_cannot_ring_a_member_of_another_business(other_business_client, owner):
    response = other_business_client.post("/ring-groups", build_group_body(owner))

    assert get_error(response)["attr"] == "memberIds"
