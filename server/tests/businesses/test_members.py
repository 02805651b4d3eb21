from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from django.core.cache import cache

from deskbell.businesses import tasks
from tests.factories import MemberFactory, PhoneNumberFactory
from tests.support.api import get_error

NEW_MEMBER = {"displayName": "June Okafor", "email": "june@harbor.example"}
MEMBER_ROUTES = [
    ("patch", "/members/{id}"),
    ("post", "/members/{id}/invitation"),
    ("delete", "/members/{id}/invitation"),
]


def test_invitation_is_pending_with_the_chosen_numbers(owner_client, number):
    member = owner_client.post("/members", {**NEW_MEMBER, "numberIds": [number.id]}).json()

    assert (member["inviteState"], member["status"]) == ("pending", "offline")
    assert member["numberIds"] == [str(number.id)]


def test_invitation_is_mailed_by_the_worker(owner_client, worker, mailoutbox):
    owner_client.post("/members", NEW_MEMBER)
    assert mailoutbox == []

    worker.run_jobs()

    (message,) = mailoutbox
    assert message.to == ["june@harbor.example"]
    assert message.subject == "Join Harbor Plumbing on Deskbell"


@pytest.mark.django_db(transaction=True)
def test_invitation_mail_is_retried(invitation, monkeypatch):
    send_mail = Mock(side_effect=[SMTPServerDisconnected, 1])
    monkeypatch.setattr(tasks, "send_mail", send_mail)

    tasks.send_invitation_mail.apply([str(invitation.id)])

    assert send_mail.call_count == 2


def test_invitation_mails_are_limited(owner_client, invitation, settings):
    settings.INVITATION_MAILS_PER_HOUR = 1

    responses = [owner_client.post(f"/members/{invitation.id}/invitation") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 429]


def test_invitation_mail_limit_ends_after_an_hour(owner_client, invitation, settings, clock):
    settings.INVITATION_MAILS_PER_HOUR = 1
    owner_client.post(f"/members/{invitation.id}/invitation")

    clock.shift(timedelta(hours=1))

    assert owner_client.post(f"/members/{invitation.id}/invitation").status_code == 204


def test_invitation_is_resent_when_the_hour_ends_during_the_request(
    owner_client, invitation, clock, monkeypatch
):
    increment_counter = cache.incr

    def increment_counter_late(key):
        clock.shift(timedelta(seconds=2))
        return increment_counter(key)

    owner_client.post(f"/members/{invitation.id}/invitation")
    clock.shift(timedelta(hours=1, seconds=-1))
    monkeypatch.setattr(cache, "incr", increment_counter_late)

    assert owner_client.post(f"/members/{invitation.id}/invitation").status_code == 204


def test_address_in_another_business_is_not_revealed(owner_client, other_business_owner):
    response = owner_client.post("/members", {**NEW_MEMBER, "email": other_business_owner.email})

    assert (response.status_code, response.json()["inviteState"]) == (201, "pending")


def test_duplicate_address_names_the_teammate(owner_client, employee):
    response = owner_client.post("/members", {**NEW_MEMBER, "email": employee.email.upper()})

    assert get_error(response)["detail"] == "Theo Brandt is already on your team with this address."


def test_number_of_another_business_is_refused(owner_client):
    response = owner_client.post("/members", {**NEW_MEMBER, "numberIds": [PhoneNumberFactory().id]})

    assert get_error(response)["attr"] == "numberIds"


def test_edit_changes_only_the_given_fields(owner_client, employee, number):
    employee.assigned_numbers.add(number)

    member = owner_client.patch(f"/members/{employee.id}", {"displayName": "Theo B."}).json()

    assert (member["displayName"], member["extension"]) == ("Theo B.", "802")
    assert member["numberIds"] == [str(number.id)]


def test_unassigned_number_leaves_the_employees_list(
    owner_client, employee, employee_client, number
):
    employee.assigned_numbers.add(number)

    owner_client.patch(f"/members/{employee.id}", {"numberIds": []})

    assert employee_client.get("/numbers").json() == []


def test_corrected_address_gets_the_invitation(owner_client, invitation, worker, mailoutbox):
    owner_client.patch(f"/members/{invitation.id}", {"email": "rosa.diaz@harbor.example"})
    worker.run_jobs()

    assert [message.to for message in mailoutbox] == [["rosa.diaz@harbor.example"]]


def test_address_of_a_joined_member_cannot_change(owner_client, employee):
    response = owner_client.patch(f"/members/{employee.id}", {"email": "new@harbor.example"})

    assert response.status_code == 409


def test_resend_mails_the_invitation(owner_client, invitation, worker, mailoutbox):
    owner_client.post(f"/members/{invitation.id}/invitation")
    worker.run_jobs()

    assert [message.to for message in mailoutbox] == [[invitation.email]]


def test_cancel_deletes_the_invitation(owner_client, invitation):
    owner_client.delete(f"/members/{invitation.id}/invitation")

    assert [member["role"] for member in owner_client.get("/members").json()] == ["owner"]


@pytest.mark.parametrize("method", ["post", "delete"])
def test_joined_member_has_no_invitation(owner_client, employee, method):
    assert getattr(owner_client, method)(f"/members/{employee.id}/invitation").status_code == 409


def test_status_change_is_manual(employee_client):
    member = employee_client.put("/session/status", {"status": "offline"}).json()

    assert (member["status"], member["statusSource"]) == ("offline", "manual")


def test_status_reaches_only_the_own_team(
    employee_client, owner, other_business_owner, get_socket_payloads
):
    member = employee_client.put("/session/status", {"status": "offline"}).json()

    assert get_socket_payloads(owner, "member.updated") == [member]
    assert get_socket_payloads(other_business_owner, "member.updated") == []


def test_list_takes_two_queries(owner_client, business, django_assert_num_queries):
    MemberFactory.create_batch(10, business=business)

    with django_assert_num_queries(2):
        owner_client.get("/members")


def test_list_omits_other_businesses(owner, other_business_owner, other_business_client):
    members = other_business_client.get("/members").json()

    assert [member["id"] for member in members] == [str(other_business_owner.id)]


@pytest.mark.parametrize(("method", "path"), MEMBER_ROUTES)
def test_member_of_another_business_is_not_found(other_business_client, invitation, method, path):
    assert getattr(other_business_client, method)(path.format(id=invitation.id)).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"), [*MEMBER_ROUTES, ("post", "/members"), ("get", "/members/next-extension")]
)
def test_employee_gets_no_owner_action(employee_client, invitation, method, path):
    assert getattr(employee_client, method)(path.format(id=invitation.id)).status_code == 403
