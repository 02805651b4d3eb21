import socket
from functools import partial

import pytest
from django.core import mail
from hypothesis import given
from hypothesis import strategies as st
from rest_framework.test import APIClient

from deskbell.accounts.fields import SignInCodeField
from deskbell.accounts.models import SignInCode, User
from tests.support.api import get_error
from tests.support.concurrency import run_concurrently

EMAIL = "dana@lakeside.example"


def request_code(email=EMAIL, **extra):
    return APIClient(raise_request_exception=False).post("/auth/code", {"email": email}, **extra)


def receive_code(email=EMAIL):
    assert request_code(email).status_code == 204
    return mail.outbox[-1].subject[:6]


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def stall_smtp(settings):
    """Return a function that points mail at a loopback socket that never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:

        def use_stalled_server():
            settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
            settings.EMAIL_HOST, settings.EMAIL_PORT = server.getsockname()
            settings.EMAIL_TIMEOUT = 0.05

        yield use_stalled_server


def test_code_signs_up_a_new_user(worker):
    body = verify_code(receive_code()).json()

    session = APIClient().get("/session", HTTP_AUTHORIZATION=f"Bearer {body['token']}").json()
    assert session == body["session"]
    assert (session["email"], session["member"]) == (EMAIL, None)


def test_code_signs_in_an_existing_member(owner):
    response = verify_code(receive_code(owner.email), owner.email)

    assert response.json()["session"]["member"]["id"] == str(owner.id)


def test_requesting_a_code_creates_no_user(worker):
    receive_code()

    assert not User.objects.exists()


def test_known_and_unknown_addresses_get_the_same_response(owner):
    responses = [request_code(owner.email), request_code(EMAIL)]

    assert {(response.status_code, response.content) for response in responses} == {(204, b"")}


@pytest.mark.parametrize("text", [" Dana@Lakeside.EXAMPLE ", f"\u200b{EMAIL}", f"mailto:{EMAIL}"])
def test_address_is_normalized(worker, text):
    assert verify_code(receive_code(text), EMAIL).status_code == 200


@pytest.mark.parametrize("text", ["dana", "dana@", f"{EMAIL}\nBcc: x@y.example", "a" * 250 + EMAIL])
def test_invalid_address_is_refused(worker, text):
    assert get_error(request_code(text))["detail"] == "Enter a valid email address"


def test_domain_with_no_idna_encoding_is_refused(worker):
    response = request_code(f"maya@{'é' * 60}.example")

    assert get_error(response)["detail"] == "Enter a valid email address"


@given(
    code=st.from_regex(r"[0-9]{6}", fullmatch=True),
    separator=st.sampled_from([" ", "-", "–", "\u00a0", "\u200e", " - "]),
    index=st.integers(0, 6),
)
def test_separators_in_a_code_are_ignored(code, separator, index):
    assert SignInCodeField().run_validation(code[:index] + separator + code[index:]) == code


def test_stored_hash_depends_on_the_secret_key(worker, settings):
    code = receive_code()
    settings.SECRET_KEY = "another-key"

    assert verify_code(code).status_code == 401


def test_wrong_code_is_unauthorized(worker):
    response = verify_code(get_wrong_code(receive_code()))

    assert (response.status_code, get_error(response)["code"]) == (401, "code_wrong")


def test_code_of_another_address_is_unauthorized(worker):
    assert verify_code(receive_code(), "sam@lakeside.example").status_code == 401


def test_code_works_once(worker):
    code = receive_code()

    assert [verify_code(code).status_code for _ in range(2)] == [200, 401]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(worker, age_seconds, expected_status):
    code = receive_code()
    worker.advance_clock(age_seconds)

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_five_wrong_attempts(worker, wrong_attempt_count, expected_status):
    code = receive_code()
    for _ in range(wrong_attempt_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_attempts_are_all_counted():
    send_wrong_code = partial(verify_code, get_wrong_code(receive_code()))

    responses = run_concurrently(*[send_wrong_code] * 8)

    assert [get_error(response)["code"] for response in responses].count("code_wrong") == 4
    assert SignInCode.objects.get().wrong_attempt_count == 5


def test_resend_replaces_the_earlier_code(worker):
    first_code = receive_code()
    worker.advance_clock(30)
    second_code = receive_code()

    assert [verify_code(code).status_code for code in (first_code, second_code)] == [401, 200]


def test_stalled_smtp_is_service_unavailable(worker, stall_smtp):
    stall_smtp()

    assert request_code().status_code == 503


def test_failed_resend_keeps_the_earlier_code(worker, stall_smtp):
    code = receive_code()
    worker.advance_clock(30)
    stall_smtp()
    request_code()

    assert verify_code(code).status_code == 200


def test_failed_requests_do_not_count_to_the_limit(worker, settings, stall_smtp):
    settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 1
    stall_smtp()

    assert [request_code().status_code for _ in range(2)] == [503, 503]


def test_limit_per_address_names_the_delay(worker, settings):
    settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 1
    request_code()
    worker.advance_clock(20 * 60)

    response = request_code(REMOTE_ADDR="127.0.0.2")

    assert response.status_code == 429
    assert get_error(response)["detail"].endswith("Try again in 40 minutes.")


def test_limit_ends_after_an_hour(worker, settings):
    settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 1
    request_code()
    worker.advance_clock(60 * 60)

    assert request_code().status_code == 204


def test_limit_per_client_ignores_forwarded_for(worker, settings):
    settings.SIGN_IN_CODES_PER_IP_PER_HOUR = 1
    request_code()

    response = request_code("sam@lakeside.example", HTTP_X_FORWARDED_FOR="127.0.0.9")

    assert response.status_code == 429
