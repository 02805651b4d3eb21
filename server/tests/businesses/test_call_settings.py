from datetime import UTC, datetime

import pytest

from deskbell.calls.models import Call
from deskbell.receptionist.models import Greeting
from deskbell.receptionist.tasks import UNUSED_GREETING_LIFETIME, delete_unused_greetings
from dev.carrier.faults import set_fault
from tests.calls.phones import Caller
from tests.factories import GreetingFactory
from tests.support.api import get_error

SWITCH_NAMES = ["spamBlocking", "announceRecording"]


@pytest.fixture
def greeting(business, owner_client):
    greeting = GreetingFactory(business=business)
    owner_client.patch("/business", {"voicemailGreetingId": greeting.id})
    return greeting


@pytest.fixture
def call_voicemail(worker, number):
    number.target = None
    number.save()
    return lambda: Caller(worker, number)


@pytest.mark.parametrize("name", SWITCH_NAMES)
def test_owner_changes_one_switch(owner_client, employee_client, name):
    owner_client.patch("/business", {name: False})

    settings = employee_client.get("/business").json()

    assert [key for key in SWITCH_NAMES if not settings[key]] == [name]


def test_employee_cannot_change_settings(employee_client):
    assert employee_client.patch("/business", {"spamBlocking": False}).status_code == 403


def test_change_does_not_affect_another_business(owner_client, other_business_client):
    owner_client.patch("/business", {"spamBlocking": False})

    assert other_business_client.get("/business").json()["spamBlocking"]


def test_change_is_published(owner, owner_client, get_socket_payloads):
    owner_client.patch("/business", {"announceRecording": False})

    assert {"resource": "business"} in get_socket_payloads(owner, "resource.changed")


def test_blocked_call_count_starts_with_the_local_month(business, number, owner_client):
    business.time_zone = "America/Los_Angeles"
    business.save()
    for utc_hour, state in [(7, "blocked"), (8, "blocked"), (9, "missed")]:
        created_at = datetime(2027, 1, 1, utc_hour, tzinfo=UTC)
        Call.objects.create(business=business, number=number, state=state, created_at=created_at)

    assert owner_client.get("/business").json()["blockedCallCount"] == 1


def test_greeting_of_another_business_is_refused(greeting, other_business_client):
    response = other_business_client.patch("/business", {"voicemailGreetingId": greeting.id})

    assert get_error(response)["attr"] == "voicemailGreetingId"


@pytest.mark.usefixtures("greeting")
def test_caller_hears_the_greeting_then_the_beep_and_is_recorded(worker, call_voicemail):
    caller = call_voicemail()
    assert "/media/" in caller.get_carrier_leg().playback_source

    worker.advance_clock(4.1)
    assert caller.get_carrier_leg().playback_source == "beep"
    worker.advance_clock(1)
    assert caller.get_carrier_leg().is_recording


def test_deadline_after_a_lost_event_fits_a_long_greeting(worker, greeting, call_voicemail):
    greeting.duration_sec = 60
    greeting.save()
    set_fault("playback.ended", "drop")
    caller = call_voicemail()

    worker.advance_clock(60)
    assert caller.get_call().routing.phase == "voicemail_greeting"
    worker.advance_clock(3.1)
    assert caller.get_carrier_leg().playback_source == "beep"


@pytest.mark.usefixtures("greeting")
def test_null_restores_the_standard_greeting(owner_client, call_voicemail):
    owner_client.patch("/business", {"voicemailGreetingId": None})

    assert call_voicemail().get_carrier_leg().playback_source == "voicemail"


def test_voicemail_greeting_cannot_be_deleted(greeting, owner_client):
    assert "Voicemail" in get_error(owner_client.delete(f"/greetings/{greeting.id}"))["detail"]


def test_voicemail_greeting_is_not_deleted_as_unused(greeting, clock):
    clock.shift(2 * UNUSED_GREETING_LIFETIME)

    delete_unused_greetings()

    assert Greeting.objects.get() == greeting
