from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile

from deskbell.receptionist.models import Greeting
from deskbell.receptionist.tasks import delete_unused_greetings
from tests.factories import GreetingFactory
from tests.support.api import get_error
from tests.support.audio import create_wav, encode_tone


def upload_greeting(client, content):
    body = {"name": "Welcome greeting", "audio": SimpleUploadedFile("greeting.m4a", content)}
    return client.post("/greetings", body, format="multipart")


def test_uploaded_greeting_is_served_as_m4a(owner_client, client):
    response = upload_greeting(owner_client, encode_tone(3, container_format="ipod", codec="aac"))

    assert (response.status_code, response.json()["durationSec"]) == (201, 3)
    assert client.get(response.json()["audioUrl"]).content[4:11] == b"ftypM4A"


def test_two_minutes_of_stereo_wav_fit_the_size_limit(owner_client):
    content = encode_tone(120, container_format="wav", codec="pcm_s16le")

    assert upload_greeting(owner_client, content).json()["durationSec"] == 120


def test_recording_a_fraction_over_the_limit_is_accepted(owner_client):
    assert upload_greeting(owner_client, create_wav(120.7)).json()["durationSec"] == 120


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(create_wav(122), "too_long", id="too long"),
        pytest.param(create_wav(0), "too_short", id="no samples"),
        pytest.param(b"", "empty", id="empty"),
        pytest.param(b"Thanks for calling", "unreadable", id="text"),
        pytest.param(bytes(26 * 2**20), "too_large", id="oversized"),
    ],
)
def test_unusable_recording_is_refused(owner_client, content, expected_code):
    response = upload_greeting(owner_client, content)

    assert response.status_code == 400
    assert (get_error(response)["attr"], get_error(response)["code"]) == ("audio", expected_code)
    assert not Greeting.objects.exists()


def test_deleting_a_greeting_deletes_its_file(owner_client, business, worker):
    greeting = GreetingFactory(business=business)

    assert owner_client.delete(f"/greetings/{greeting.id}").status_code == 204
    worker.run_jobs()

    assert not default_storage.exists(greeting.audio.name)


def test_deleting_the_business_deletes_its_greeting_files(business, menu, worker):
    business.delete()
    worker.run_jobs()

    assert not default_storage.exists(menu.greeting.audio.name)


def test_sweep_deletes_only_greetings_unused_after_a_day(business, menu, clock):
    GreetingFactory(business=business)
    clock.shift(timedelta(hours=25))
    recent_greeting = GreetingFactory(business=business)

    delete_unused_greetings()

    assert set(Greeting.objects.all()) == {menu.greeting, recent_greeting}
