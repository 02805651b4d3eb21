import pytest

from deskbell.availability.models import MAX_ROW_COUNT
from tests.availability.support import MONDAY, SATURDAY, SUNDAY, TUESDAY, build_row
from tests.support.api import get_error

MONDAY_HOURS = build_row(MONDAY, "09:00", "17:00")


def put_rows(client, *rows):
    return client.put("/session/schedule", {"rows": rows})


def get_rows(client):
    rows = client.get("/session/schedule").json()["rows"]
    return [build_row(row["day"], row["start"], row["end"], row["state"]) for row in rows]


def test_saving_replaces_the_rows_and_orders_them(employee_client):
    tuesday_hours = build_row(TUESDAY, "22:00", "06:00", "offline")
    put_rows(employee_client, build_row(SUNDAY, "10:00", "11:00"))

    put_rows(employee_client, tuesday_hours, MONDAY_HOURS)

    assert get_rows(employee_client) == [MONDAY_HOURS, tuesday_hours]


def test_each_member_has_their_own_schedule(employee_client, owner_client):
    put_rows(employee_client, MONDAY_HOURS)

    put_rows(owner_client)

    assert (get_rows(employee_client), get_rows(owner_client)) == ([MONDAY_HOURS], [])


def test_saving_keeps_the_status(employee_client):
    member = put_rows(employee_client, build_row(TUESDAY, "09:00", "17:00")).json()["member"]

    assert (member["status"], member["statusSource"]) == ("online", "manual")


def test_saving_names_the_next_change(employee_client):
    member = put_rows(employee_client, build_row(TUESDAY, "09:00", "17:00")).json()["member"]

    assert member["statusUntil"] == "2027-01-13T01:00:00Z"


def test_empty_schedule_has_no_next_change(employee_client):
    put_rows(employee_client, MONDAY_HOURS)

    assert put_rows(employee_client).json()["member"]["statusUntil"] is None


def test_saving_notifies_the_other_phones_of_the_member(
    employee_client, employee, owner, get_socket_payloads
):
    put_rows(employee_client, MONDAY_HOURS)

    assert get_socket_payloads(employee, "resource.changed") == [{"resource": "schedule"}]
    assert get_socket_payloads(owner, "resource.changed") == []


@pytest.mark.parametrize(
    ("first", "second", "expected_message"),
    [
        (
            MONDAY_HOURS,
            build_row(MONDAY, "12:00", "13:00", "offline"),
            "Monday 12:00 PM to 1:00 PM overlaps Monday 9:00 AM to 5:00 PM.",
        ),
        (
            MONDAY_HOURS,
            build_row(SUNDAY, "22:00", "09:01"),
            "Sunday 10:00 PM to Monday 9:01 AM overlaps Monday 9:00 AM to 5:00 PM.",
        ),
        (
            build_row(SATURDAY, "22:00", "06:00"),
            build_row(SUNDAY, "00:00", "00:00"),
            "Sunday (all day) overlaps Saturday 10:00 PM to Sunday 6:00 AM.",
        ),
    ],
)
def test_overlap_is_refused_and_named(employee_client, first, second, expected_message):
    put_rows(employee_client, first)

    response = put_rows(employee_client, first, second)

    assert (response.status_code, get_error(response)["detail"]) == (400, expected_message)
    assert get_rows(employee_client) == [first]


def test_row_may_start_when_another_ends(employee_client):
    rows = [build_row(SUNDAY, "06:00", "09:00"), build_row(SATURDAY, "22:00", "06:00")]

    assert put_rows(employee_client, *rows).status_code == 200


def test_row_limit_is_stated(employee_client):
    rows = [
        build_row(MONDAY, f"09:{minute:02}", f"09:{minute + 1:02}")
        for minute in range(MAX_ROW_COUNT + 1)
    ]

    assert put_rows(employee_client, *rows[:-1]).status_code == 200
    error = get_error(put_rows(employee_client, *rows))
    assert error["detail"] == "A schedule holds up to 50 sets of hours."


@pytest.mark.parametrize(
    ("field", "value"),
    [("day", 7), ("day", -1), ("start", "24:00"), ("start", 9), ("end", ""), ("state", "away")],
)
def test_invalid_field_is_named(employee_client, field, value):
    response = put_rows(employee_client, MONDAY_HOURS | {field: value})

    assert get_error(response)["attr"] == f"rows.0.{field}"
