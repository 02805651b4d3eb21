import pytest

from tests.factories import MenuOptionFactory, PhoneNumberFactory
from tests.support.api import get_error


def update_number(client, number, **overrides):
    body = {"label": "Main line", "route": {"type": "voicemail", "id": None}}
    return client.put(f"/numbers/{number.id}", body | {"assignedMemberIds": []} | overrides)


def test_changes_are_listed(owner_client, number, employee):
    route = {"type": "member", "id": str(employee.id)}
    changes = {"label": "Repairs", "route": route, "assignedMemberIds": [str(employee.id)]}

    update_number(owner_client, number, **changes)

    assert changes.items() <= owner_client.get("/numbers").json()[0].items()


def test_only_members_whose_numbers_changed_are_published(
    owner_client, number, owner, employee, get_socket_payloads
):
    update_number(owner_client, number, assignedMemberIds=[owner.id, employee.id])

    (payload,) = get_socket_payloads(owner, "member.updated")
    assert (payload["id"], payload["numberIds"]) == (str(employee.id), [str(number.id)])


def test_route_with_a_key_clash_is_refused(owner_client, number, owner):
    menu = MenuOptionFactory(menu__business=owner.business, key="8").menu

    response = update_number(owner_client, number, route={"type": "menu", "id": menu.id})

    number.refresh_from_db()
    assert (get_error(response)["attr"], get_error(response)["code"]) == ("route", "key_clash")
    assert number.target == owner


@pytest.mark.parametrize(
    ("label", "expected"), [("  ", "Enter a label"), ("x" * 61, "Use 60 characters or fewer")]
)
def test_invalid_label_is_refused(owner_client, number, label, expected):
    assert get_error(update_number(owner_client, number, label=label))["detail"] == expected


def test_member_of_another_business_is_refused(owner_client, number, other_business_owner):
    response = update_number(owner_client, number, assignedMemberIds=[other_business_owner.id])

    assert get_error(response)["code"] == "does_not_exist"


def test_another_business_cannot_list_or_edit(other_business_client, number):
    assert other_business_client.get("/numbers").json() == []
    assert update_number(other_business_client, number).status_code == 404


def test_employee_lists_only_assigned_numbers(employee_client, employee, number):
    assigned_number = PhoneNumberFactory(business=employee.business)
    assigned_number.assigned_members.add(employee)

    numbers = employee_client.get("/numbers").json()

    assert [listed["id"] for listed in numbers] == [str(assigned_number.id)]


def test_list_has_a_fixed_query_count(owner_client, owner, django_assert_max_num_queries):
    PhoneNumberFactory.create_batch(10, business=owner.business, target=owner)

    with django_assert_max_num_queries(3):
        owner_client.get("/numbers")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("post", "/numbers"),
        ("get", "/numbers/available?query=415"),
        ("put", "/numbers/{id}"),
        ("get", "/ports"),
        ("post", "/ports"),
        ("get", "/ports/{id}"),
    ],
)
def test_employee_is_forbidden(employee_client, number, method, path):
    assert getattr(employee_client, method)(path.format(id=number.id)).status_code == 403
