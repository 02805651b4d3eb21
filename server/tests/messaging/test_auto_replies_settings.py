import pytest

from deskbell.phone_numbers.models import PhoneNumber
from tests.factories import PhoneNumberFactory
from tests.support.api import get_error

DISABLED = {"isEnabled": False, "body": ""}
ENABLED = {"isEnabled": True, "body": "Sorry we missed you!"}


def put_replies(client, number, **overrides):
    body = {"missedCall": DISABLED, "away": DISABLED, **overrides}
    return client.put(f"/auto-replies/{number.id}", body)


def test_replies_are_off_by_default(owner_client, number):
    (row,) = owner_client.get("/auto-replies").json()

    assert (row["numberLabel"], row["missedCall"], row["away"]) == ("Main line", DISABLED, DISABLED)


def test_saving_replaces_both_replies(owner_client, number):
    put_replies(owner_client, number, missedCall=ENABLED)

    saved_row = put_replies(owner_client, number, away=ENABLED).json()

    assert (saved_row["missedCall"], saved_row["away"]) == (DISABLED, ENABLED)
    assert owner_client.get("/auto-replies").json() == [saved_row]


@pytest.mark.parametrize(
    ("body", "expected_detail"),
    [(" \n", "Write a text."), ("🔧" * 801, "Shorten this to 1,600 characters or fewer.")],
    ids=["blank", "too_long"],
)
def test_invalid_body_is_refused(owner_client, number, body, expected_detail):
    error = get_error(put_replies(owner_client, number, missedCall={**ENABLED, "body": body}))

    assert (error["attr"], error["detail"]) == ("missedCall.body", expected_detail)


def test_released_number_is_not_listed(owner_client, business):
    PhoneNumberFactory(business=business, state=PhoneNumber.State.RELEASED)

    assert owner_client.get("/auto-replies").json() == []


def test_employee_has_no_access(employee_client, employee, number):
    number.assigned_members.add(employee)

    assert employee_client.get("/auto-replies").status_code == 403
    assert put_replies(employee_client, number).status_code == 403


def test_other_business_gets_nothing(other_business_client, number):
    assert other_business_client.get("/auto-replies").json() == []
    assert put_replies(other_business_client, number).status_code == 404
