import pytest
from rest_framework.test import APIClient

from tests.factories import MemberFactory


@pytest.fixture
def request_codes(worker, settings):
    settings.EMAIL_BACKEND = "dev.mail.CodeRecordingEmailBackend"
    for email in ("dana@lakeside.example", "sam@lakeside.example"):
        APIClient().post("/auth/code", {"email": email})


@pytest.mark.usefixtures("request_codes")
def test_recorded_code_signs_in():
    (entry,) = APIClient().get("/dev/sign-in-codes", {"email": "Dana@lakeside.example"}).json()

    assert APIClient().post("/auth/verify", entry).status_code == 200


@pytest.mark.usefixtures("request_codes")
def test_recorded_codes_are_listed_newest_first():
    emails = [entry["email"] for entry in APIClient().get("/dev/sign-in-codes").json()]

    assert emails == ["sam@lakeside.example", "dana@lakeside.example"]


def test_demo_login_signs_in(owner):
    (login,) = APIClient().get("/dev/logins").json()
    token = APIClient().post("/dev/logins", {"email": login["email"]}).json()["token"]

    session = APIClient().get("/session", HTTP_AUTHORIZATION=f"Bearer {token}").json()
    assert session["member"]["id"] == str(owner.id)


def test_demo_login_refuses_other_addresses(worker):
    member = MemberFactory(user__email="dana@lakeside.example")

    assert APIClient().post("/dev/logins", {"email": member.email}).status_code == 404
