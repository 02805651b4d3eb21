from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from deskbell.accounts.models import DeviceToken
from deskbell.accounts.tokens import issue_token
from tests.factories import UserFactory
from tests.support.api import create_client

PUSH_TOKEN = "ExponentPushToken[phone]"


def list_push_recipients():
    return [device.user for device in DeviceToken.objects.filter(push_token=PUSH_TOKEN)]


@pytest.mark.parametrize("authorization", ["", "Bearer unknown"])
def test_session_requires_a_token(worker, authorization):
    assert APIClient().get("/session", HTTP_AUTHORIZATION=authorization).status_code == 401


def test_token_is_not_stored_in_plain_text(owner):
    assert issue_token(user=owner.user) != DeviceToken.objects.get().key


def test_unused_token_expires(owner_client, clock):
    clock.shift(timedelta(days=90))

    assert owner_client.get("/session").status_code == 401


def test_use_renews_a_token(owner_client, clock):
    clock.shift(timedelta(days=60))
    owner_client.get("/session")
    clock.shift(timedelta(days=60))

    assert owner_client.get("/session").status_code == 200


def test_session_describes_the_member_and_business(employee_client):
    session = employee_client.get("/session").json()

    assert session["member"]["displayName"] == "Theo Brandt"
    assert session["business"]["name"] == "Harbor Plumbing"


def test_user_without_a_business_cannot_list_members(worker):
    assert create_client(UserFactory()).get("/members").status_code == 403


def test_sign_out_revokes_only_that_device(owner, owner_client):
    second_client = create_client(owner.user)

    owner_client.post("/auth/sign-out")

    assert owner_client.get("/session").status_code == 401
    assert second_client.get("/session").status_code == 200


def test_sign_out_revokes_the_push_token(owner_client):
    owner_client.put("/session/push-token", {"pushToken": PUSH_TOKEN})

    owner_client.post("/auth/sign-out")

    assert list_push_recipients() == []


def test_push_token_moves_to_the_newest_user_of_a_phone(owner_client, employee, employee_client):
    owner_client.put("/session/push-token", {"pushToken": PUSH_TOKEN})

    employee_client.put("/session/push-token", {"pushToken": PUSH_TOKEN})

    assert list_push_recipients() == [employee.user]


def test_null_clears_the_push_token(owner_client):
    owner_client.put("/session/push-token", {"pushToken": PUSH_TOKEN})

    owner_client.put("/session/push-token", {"pushToken": None})

    assert list_push_recipients() == []
