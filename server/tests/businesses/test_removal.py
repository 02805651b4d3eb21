import pytest
from django.core import mail

from deskbell.accounts.devices import set_push_token
from deskbell.businesses.removal import remove_member
from deskbell.notifications.messages import PushChannel, PushMessage
from deskbell.notifications.services import send_push
from dev.models import SentPush
from tests.factories import CallFactory, MenuFactory, MenuOptionFactory, RingGroupFactory
from tests.support.api import create_client, get_error

VOICEMAIL = {"type": "voicemail", "id": None}


@pytest.fixture
def routes(business, owner, employee, number):
    """One route of each kind to `employee`, who is alone in Sales and with the owner in Support."""
    number.target = employee
    number.save()
    number.assigned_members.add(employee)
    MenuOptionFactory(menu=MenuFactory(business=business, target=employee), target=employee)
    RingGroupFactory(business=business, name="Sales", members=[employee], target=employee)
    RingGroupFactory(business=business, name="Support", members=[owner, employee])


def reinvite_member(owner_client, employee):
    body = {"displayName": "Theo", "email": employee.email, "extension": employee.extension}
    return owner_client.post("/members", body)


def test_removed_employee_leaves_the_team_list(owner_client, employee):
    assert owner_client.delete(f"/members/{employee.id}").status_code == 204

    assert [member["displayName"] for member in owner_client.get("/members").json()] == [
        "Maya Chen"
    ]


def test_team_is_told_to_refetch(owner, employee, get_socket_payloads):
    remove_member(member=employee)

    resources = {payload["resource"] for payload in get_socket_payloads(owner, "resource.changed")}
    assert resources == {"members", "numbers", "menus", "ring-groups"}


def test_owner_cannot_be_removed(owner, owner_client):
    response = owner_client.delete(f"/members/{owner.id}")

    assert (response.status_code, get_error(response)["code"]) == (409, "owner_not_removable")


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("GET", "/removal")])
class TestAccess:
    def test_employee_is_refused(self, employee_client, invitation, method, suffix):
        response = employee_client.generic(method, f"/members/{invitation.id}{suffix}")

        assert response.status_code == 403

    def test_other_business_gets_a_404(self, other_business_client, employee, method, suffix):
        response = other_business_client.generic(method, f"/members/{employee.id}{suffix}")

        assert response.status_code == 404


def test_each_device_is_told_why_it_is_signed_out(employee):
    clients = [create_client(employee.user), create_client(employee.user)]

    remove_member(member=employee)

    responses = [client.get("/session") for client in clients]
    outcomes = {(response.status_code, get_error(response)["code"]) for response in responses}
    assert outcomes == {(401, "member_removed")}


@pytest.mark.usefixtures("employee_client")
def test_push_queued_before_the_removal_is_not_delivered(worker, employee):
    set_push_token(device=employee.user.device_tokens.get(), push_token="theo-phone")
    message = PushMessage(title="Dana", body="Hi", data={}, channel=PushChannel.MESSAGES)
    send_push(member_ids=[employee.id], message=message)

    remove_member(member=employee)
    worker.run_jobs()

    assert not SentPush.objects.exists()


@pytest.mark.usefixtures("routes")
def test_preview_lists_the_routes_and_emptied_groups(owner_client, employee):
    assert owner_client.get(f"/members/{employee.id}/removal").json() == {
        "routes": [
            "Main line, (415) 555-0132",
            "Key 1 in Main menu",
            "Main menu, when no key is pressed",
            "Sales, when nobody answers",
        ],
        "emptiedGroupNames": ["Sales"],
        "conversationCount": 0,
        "scheduledTextCount": 0,
    }


@pytest.mark.usefixtures("routes")
def test_routes_go_to_voicemail(owner_client, employee):
    remove_member(member=employee)

    (number,) = owner_client.get("/numbers").json()
    (menu,) = owner_client.get("/menus").json()
    groups = owner_client.get("/ring-groups").json()
    assert number["route"] == menu["timeoutAction"] == menu["options"][0]["target"] == VOICEMAIL
    assert [group["noAnswerTarget"] for group in groups] == [VOICEMAIL, VOICEMAIL]


@pytest.mark.usefixtures("routes")
def test_assignments_and_group_memberships_are_deleted(employee):
    remove_member(member=employee)

    assert (employee.assigned_numbers.count(), employee.ring_groups.count()) == (0, 0)


def test_calls_keep_the_name(owner, owner_client, employee, number):
    CallFactory(number=number, member=employee)
    CallFactory(number=number, member=owner, transferred_from=employee)

    remove_member(member=employee)

    calls = owner_client.get("/calls").json()["results"]
    assert {(call["memberName"], call["transferredFromName"]) for call in calls} == {
        ("Theo Brandt", None),
        ("Maya Chen", "Theo Brandt"),
    }


def test_only_the_own_business_reads_the_removed_names(
    owner_client, other_business_client, employee
):
    remove_member(member=employee)

    expected = [{"id": str(employee.id), "displayName": "Theo Brandt"}]
    assert owner_client.get("/members/removed").json() == expected
    assert other_business_client.get("/members/removed").json() == []


@pytest.mark.usefixtures("owner")
def test_removed_member_is_no_invitation(employee):
    remove_member(member=employee)

    client = create_client(employee.user)
    assert client.get("/session").json()["invitations"] == []
    assert client.post(f"/invitations/{employee.id}/accept").status_code == 404


def test_removed_member_cannot_be_edited_or_mailed(worker, owner_client, employee):
    remove_member(member=employee)

    path = f"/members/{employee.id}"
    assert owner_client.patch(path, {"email": "theo@harbor.example"}).status_code == 404
    assert owner_client.post(f"{path}/invitation").status_code == 404
    worker.run_jobs()
    assert mail.outbox == []


def test_address_and_extension_can_be_invited_again(owner_client, employee):
    remove_member(member=employee)

    invitation = reinvite_member(owner_client, employee).json()

    session = create_client(employee.user).post(f"/invitations/{invitation['id']}/accept").json()
    assert session["member"]["extension"] == employee.extension


def test_old_token_stays_revoked_after_joining_again(owner_client, employee, employee_client):
    remove_member(member=employee)
    invitation = reinvite_member(owner_client, employee).json()

    create_client(employee.user).post(f"/invitations/{invitation['id']}/accept")

    assert employee_client.get("/session").status_code == 401


def test_same_extension_can_be_removed_twice(owner_client, employee):
    remove_member(member=employee)
    invitation = reinvite_member(owner_client, employee).json()

    assert owner_client.delete(f"/members/{invitation['id']}").status_code == 204


def test_removed_employee_can_start_a_business(employee):
    remove_member(member=employee)

    body = {"ownerName": "Theo", "name": "Brandt Heating", "timeZone": "America/Chicago"}
    assert create_client(employee.user).post("/businesses", body).status_code == 201
