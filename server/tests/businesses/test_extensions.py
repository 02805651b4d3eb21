from itertools import permutations

import pytest
from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories import MemberFactory, MenuOptionFactory, PhoneNumberFactory
from tests.support.api import get_error


def add_main_menu_key(business, key):
    option = MenuOptionFactory(menu__business=business, key=key)
    PhoneNumberFactory(business=business, target=option.menu)


def get_next_extension(client):
    return client.get("/members/next-extension").json()["extension"]


def test_default_extensions_count_up(owner_client, employee):
    response = owner_client.post("/members", {"displayName": "June", "email": "j@harbor.example"})

    assert response.json()["extension"] == "803"


def test_default_skips_the_prefix_of_a_longer_extension(owner_client, business):
    MemberFactory(business=business, extension="8025")

    assert get_next_extension(owner_client) == "803"


def test_default_skips_main_menu_keys(owner_client, owner):
    owner_client.patch(f"/members/{owner.id}", {"extension": "201"})
    add_main_menu_key(owner.business, "8")

    assert get_next_extension(owner_client) == "900"


def test_default_ignores_other_businesses(employee, other_business_client):
    assert get_next_extension(other_business_client) == "802"


@pytest.mark.parametrize(
    ("extension", "expected_text"),
    [
        *[(text, "Enter 3 or 4 digits") for text in ["", "12", "12345", "12a", "١٢٣"]],
        ("801", "Maya Chen already has extension 801"),
        ("8015", "Maya Chen’s extension, 801"),
        ("911", "can’t start with 911"),
        ("9331", "can’t start with 933"),
        ("988", "can’t start with 988"),
    ],
)
def test_invalid_extension_is_refused(owner_client, employee, extension, expected_text):
    error = get_error(owner_client.patch(f"/members/{employee.id}", {"extension": extension}))

    assert error["attr"] == "extension"
    assert expected_text in error["detail"]


def test_extension_cannot_start_with_a_main_menu_key(owner_client, employee):
    add_main_menu_key(employee.business, "2")

    response = owner_client.patch(f"/members/{employee.id}", {"extension": "201"})

    employee.refresh_from_db()
    assert "Key 2 in Main menu" in get_error(response)["detail"]
    assert employee.extension == "802"


def test_member_may_lengthen_their_own_extension(owner_client, employee):
    assert owner_client.patch(f"/members/{employee.id}", {"extension": "8021"}).status_code == 200


@settings(max_examples=20)
@given(extensions=st.lists(st.from_regex(r"80[1-3][01]?", fullmatch=True) | st.none(), max_size=5))
def test_no_extension_is_ever_a_prefix_of_another(owner_client, business, extensions):
    with transaction.atomic():
        for index, extension in enumerate(extensions):
            body = {"displayName": "June", "email": f"june{index}@harbor.example"}
            owner_client.post("/members", {**body, "extension": extension} if extension else body)
        stored_extensions = list(business.members.values_list("extension", flat=True))
        transaction.set_rollback(True)

    assert not any(first.startswith(second) for first, second in permutations(stored_extensions, 2))
