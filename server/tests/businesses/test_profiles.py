import pytest

from tests.support.api import get_error

INVALID_NAMES = ["", " \u200b ", "x" * 61, None]


def get_business(client):
    return client.get("/session").json()["business"]


def test_employee_changes_own_name(owner, employee_client, get_socket_payloads):
    employee_client.put("/session/profile", {"displayName": "  Theo \n Okafor "})

    [payload] = get_socket_payloads(owner, "member.updated")
    assert payload["displayName"] == "Theo Okafor"


def test_own_profile_changes_nothing_but_the_name(employee_client):
    body = {"displayName": "Theo", "extension": "555", "role": "owner"}

    member = employee_client.put("/session/profile", body).json()

    assert (member["extension"], member["role"]) == ("802", "employee")


@pytest.mark.parametrize("name", INVALID_NAMES)
def test_invalid_own_name_is_refused(employee_client, name):
    response = employee_client.put("/session/profile", {"displayName": name})

    assert get_error(response)["attr"] == "displayName"


@pytest.mark.parametrize("changes", [{"name": "Harbor Heating"}, {"timeZone": "America/Chicago"}])
def test_owner_changes_one_business_field(owner_client, employee_client, changes):
    expected = get_business(employee_client) | changes

    owner_client.patch("/business/profile", changes)

    assert get_business(employee_client) == expected


def test_business_change_is_published(employee, owner_client, get_socket_payloads):
    owner_client.patch("/business/profile", {"name": "Harbor Heating"})

    assert {"resource": "session"} in get_socket_payloads(employee, "resource.changed")


@pytest.mark.parametrize("name", INVALID_NAMES)
def test_invalid_business_name_is_refused(owner_client, name):
    assert get_error(owner_client.patch("/business/profile", {"name": name}))["attr"] == "name"


def test_unknown_time_zone_is_refused(owner_client):
    response = owner_client.patch("/business/profile", {"timeZone": "Pacific Time"})

    assert get_error(response)["detail"] == "Choose a time zone"


def test_employee_cannot_change_the_business(employee_client):
    assert employee_client.patch("/business/profile", {"name": "Theo’s"}).status_code == 403


def test_schedule_follows_the_new_time_zone(owner_client, employee_client):
    # The clock is at Monday 09:00 in Los Angeles and 11:00 in Chicago.
    row = {"day": 1, "start": "08:00", "end": "12:00", "state": "online"}
    employee_client.put("/session/schedule", {"rows": [row]})

    owner_client.patch("/business/profile", {"timeZone": "America/Chicago"})

    member = employee_client.get("/session").json()["member"]
    assert member["statusUntil"] == "2027-01-11T18:00:00Z"
