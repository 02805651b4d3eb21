from uuid import uuid4

import pytest
from django.urls import is_valid_path
from rest_framework.test import APIClient

from dev.carrier import outside
from dev.carrier.provider import FakeTelephonyProvider
from tests.support.api import get_error

client = APIClient()


@pytest.fixture
def app_leg_id(worker):
    leg_id = uuid4()
    FakeTelephonyProvider().dial_leg(leg_id=leg_id, from_number="+14155550132", to_number=None)
    return leg_id


def test_call_to_a_typed_number_shows_who_is_ringing(worker, number):
    body = {"fromNumber": "anonymous", "toNumber": "(415) 555-0132"}
    call_id = client.post("/dev/calls", body).json()["id"]
    worker.run_jobs()

    call = client.get(f"/dev/calls/{call_id}").json()

    assert call["ringingNames"] == ["Maya Chen"]
    assert call["outsideNumberLabel"] == "Private caller"


def test_empty_caller_id_is_rejected(number):
    response = client.post("/dev/calls", {"fromNumber": " ", "toNumber": number.e164})

    assert get_error(response)["detail"] == "Enter a caller ID"


def test_event_fault_on_a_command_is_rejected(worker):
    response = client.put("/dev/faults", {"method": "buy_number", "fault": "drop"})

    assert get_error(response)["attr"] == "fault"


@pytest.mark.parametrize(("action", "state"), [("connect", "answered"), ("disconnect", "ended")])
def test_media_connection_changes_the_leg(app_leg_id, action, state):
    client.post(f"/dev/legs/{app_leg_id}/{action}")

    assert outside.get_leg(app_leg_id).state == state


def test_connecting_an_ended_leg_is_not_found(app_leg_id):
    outside.hang_up(app_leg_id)

    assert client.post(f"/dev/legs/{app_leg_id}/connect").status_code == 404


def test_file_outside_the_static_directory_is_not_found():
    assert client.get("/simulator/static/../views.py").status_code == 404


@pytest.mark.parametrize("path", ["/simulator", "/dev/calls", "/dev/faults"])
def test_production_has_no_simulator_route(path):
    assert is_valid_path(path, "dev.urls")
    assert not is_valid_path(path, "config.urls")
