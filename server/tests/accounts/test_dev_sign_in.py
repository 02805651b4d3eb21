from rest_framework.test import APIClient

from tests.factories import MemberFactory


def test_recorded_code_signs_in(worker, settings):
    settings.EMAIL_BACKEND = "dev.mail.CodeRecordingEmailBackend"
    client = APIClient()
    for email in ("dana@lakeside.example", "sam@lakeside.example"):
        client.post("/auth/code", {"email": email})

    (entry,) = client.get("/dev/sign-in-codes", {"email": "Dana@lakeside.example"}).json()

    assert client.post("/auth/verify", entry).status_code == 200
    assert client.get("/dev/sign-in-codes").json()[1] == entry


def test_demo_login_signs_in(owner):
    (login,) = APIClient().get("/dev/logins").json()
    token = APIClient().post("/dev/logins", {"email": login["email"]}).json()["token"]

    session = APIClient().get("/session", HTTP_AUTHORIZATION=f"Bearer {token}").json()
    assert session["member"]["id"] == str(owner.id)


def test_demo_login_refuses_other_addresses(worker):
    member = MemberFactory(user__email="dana@lakeside.example")

    assert APIClient().post("/dev/logins", {"email": member.email}).status_code == 404
