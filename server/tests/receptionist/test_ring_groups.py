import pytest

from tests.factories import RingGroupFactory
from tests.receptionist.payloads import build_group_body, build_target
from tests.support.api import get_error


def test_created_group_is_listed(owner_client, employee, menu):
    body = build_group_body(employee, noAnswerTarget=build_target("menu", menu))

    response = owner_client.post("/ring-groups", body)

    assert response.status_code == 201
    assert owner_client.get("/ring-groups").json() == [{**body, "id": response.json()["id"]}]


def test_pasted_name_is_stored_on_one_line(owner_client, owner):
    response = owner_client.post("/ring-groups", build_group_body(owner, name="Front\n desk"))

    assert response.json()["name"] == "Front desk"


def test_update_replaces_the_members(owner_client, employee, group):
    body = build_group_body(employee, name="Repairs", ringSec=60)

    response = owner_client.put(f"/ring-groups/{group.id}", body)

    assert response.json() == {**body, "id": str(group.id)}


@pytest.mark.parametrize(
    ("overrides", "expected_attr", "expected_detail"),
    [
        ({"name": ""}, "name", "Enter a name"),
        ({"name": "\u200b \u2060"}, "name", "Enter a name"),
        ({"memberIds": []}, "memberIds", "Choose at least one person"),
        ({"ringSec": 9}, "ringSec", "Choose from 10 to 60 seconds"),
        ({"ringSec": 61}, "ringSec", "Choose from 10 to 60 seconds"),
    ],
)
def test_invalid_field_is_named(owner_client, owner, overrides, expected_attr, expected_detail):
    error = get_error(owner_client.post("/ring-groups", build_group_body(owner, **overrides)))

    assert (error["attr"], error["detail"]) == (expected_attr, expected_detail)


def test_group_cannot_be_its_own_no_answer_target(owner_client, owner, group):
    body = build_group_body(owner, noAnswerTarget=build_target("group", group))

    response = owner_client.put(f"/ring-groups/{group.id}", body)

    assert get_error(response)["attr"] == "noAnswerTarget"


def test_list_query_count_is_fixed(owner_client, owner, menu, django_assert_max_num_queries):
    RingGroupFactory.create_batch(5, business=owner.business, members=[owner], target=menu)

    with django_assert_max_num_queries(2):
        assert len(owner_client.get("/ring-groups").json()) == 5
