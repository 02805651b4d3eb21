from functools import partial

import pytest

from deskbell.businesses.models import Business, Member
from tests.factories import UserFactory
from tests.support.api import create_client, get_error
from tests.support.concurrency import run_concurrently

NEW_BUSINESS = {"ownerName": "Dana Fox", "name": "Fox Bikes", "timeZone": "America/Chicago"}


@pytest.fixture
def new_client(worker):
    return create_client(UserFactory())


@pytest.fixture
def invited_client(invitation):
    return create_client(UserFactory(email=invitation.email))


def test_creator_is_the_online_owner_with_extension_801(new_client):
    member = new_client.post("/businesses", NEW_BUSINESS).json()["member"]

    assert (member["role"], member["extension"], member["status"]) == ("owner", "801", "online")


def test_name_is_stored_on_one_line(new_client):
    response = new_client.post("/businesses", {**NEW_BUSINESS, "name": " Fox\n Bikes "})

    assert response.json()["business"]["name"] == "Fox Bikes"


@pytest.mark.parametrize(
    ("field", "value", "expected_detail"),
    [
        ("ownerName", " ", "Enter your name"),
        ("name", "x" * 61, "Use 60 characters or fewer"),
        ("timeZone", "Mars/Olympus", "Choose a time zone"),
        ("timeZone", "localtime", "Choose a time zone"),
    ],
)
def test_invalid_business_is_refused(new_client, field, value, expected_detail):
    error = get_error(new_client.post("/businesses", {**NEW_BUSINESS, field: value}))

    assert (error["attr"], error["detail"]) == (field, expected_detail)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_business():
    user = UserFactory()
    requests = [partial(create_client(user).post, "/businesses", NEW_BUSINESS) for _ in range(4)]

    statuses = [response.status_code for response in run_concurrently(*requests)]

    assert (statuses, Business.objects.count()) == ([201] * 4, 1)


def test_member_cannot_create_a_second_business(employee_client):
    assert employee_client.post("/businesses", NEW_BUSINESS).status_code == 409


def test_session_lists_the_invitation(invited_client):
    (invitation,) = invited_client.get("/session").json()["invitations"]

    assert invitation["businessName"] == "Harbor Plumbing"


def test_accepting_joins_online(invited_client, invitation):
    member = invited_client.post(f"/invitations/{invitation.id}/accept").json()["member"]

    assert (member["inviteState"], member["status"]) == ("accepted", "online")


def test_accepting_is_published(invited_client, invitation, owner, get_socket_payloads):
    member = invited_client.post(f"/invitations/{invitation.id}/accept").json()["member"]

    assert get_socket_payloads(owner, "member.updated") == [member]


def test_accepting_twice_succeeds(invited_client, invitation):
    invited_client.post(f"/invitations/{invitation.id}/accept")

    assert invited_client.post(f"/invitations/{invitation.id}/accept").status_code == 200


def test_declining_deletes_the_invitation(invited_client, invitation):
    session = invited_client.post(f"/invitations/{invitation.id}/decline").json()

    assert session["invitations"] == []
    assert not Member.objects.filter(pk=invitation.pk).exists()


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_invitation_of_another_address_is_not_found(new_client, invitation, action):
    assert new_client.post(f"/invitations/{invitation.id}/{action}").status_code == 404


def test_member_of_another_business_cannot_accept(invited_client, invitation):
    invited_client.post("/businesses", NEW_BUSINESS)

    assert invited_client.post(f"/invitations/{invitation.id}/accept").status_code == 409
