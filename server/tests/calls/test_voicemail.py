import pytest

from dev.carrier.faults import set_fault


@pytest.fixture
def caller(call_target):
    """A caller who has just heard the beep."""
    caller = call_target(None)
    caller.wait_for_beep()
    return caller


@pytest.fixture
def voicemail_path(worker, caller):
    worker.advance_clock(5)
    caller.hang_up()
    return f"/calls/{caller.get_call().id}"


def test_voicemail_has_its_true_duration(voicemail_path, owner_client):
    call = owner_client.get(voicemail_path).json()

    assert (call["state"], call["voicemail"]["durationSec"]) == ("voicemail", 5)


def test_voicemail_is_served_from_its_signed_url(voicemail_path, owner_client, client):
    audio_url = owner_client.get(voicemail_path).json()["voicemail"]["audioUrl"]

    assert client.get(audio_url)["Content-Type"] == "audio/mp4"


def test_marking_a_voicemail_heard_reaches_the_log(
    voicemail_path, owner, owner_client, get_socket_payloads
):
    owner_client.post(f"{voicemail_path}/voicemail/heard")

    assert get_socket_payloads(owner, "call.updated")[-1]["voicemail"]["isHeard"] is True


def test_voicemail_under_one_second_is_a_missed_call(worker, caller):
    worker.advance_clock(0.5)

    caller.hang_up()

    assert caller.get_call().state == "missed"


def test_voicemail_stops_at_120_seconds(worker, caller):
    worker.advance_clock(125)

    assert caller.get_carrier_leg().state == "ended"
    assert caller.get_call().voicemail.duration_sec == 120


@pytest.mark.parametrize("fault", ["stall", "refuse"])
def test_voicemail_is_fetched_again_after_a_provider_fault(worker, caller, fault):
    worker.advance_clock(5)
    set_fault("fetch_recording", fault)
    caller.hang_up()
    set_fault("fetch_recording", None)

    worker.advance_clock(15)

    assert caller.get_call().state == "voicemail"


def test_recording_that_the_provider_never_yields_finishes_as_a_missed_call(worker, caller):
    set_fault("fetch_recording", "refuse")
    caller.hang_up()

    worker.advance_clock(90)

    assert caller.get_call().state == "missed"
    assert not hasattr(caller.get_call(), "routing")


def test_voicemail_step_replaces_the_callers_hang_up_step(voicemail_path, caller):
    assert caller.list_step_kinds() == ["called", "sent_to_voicemail", "left_voicemail"]


def test_voicemail_keeps_a_members_hang_up_step(call_target, employee, employee_phone):
    caller = call_target(employee)
    employee_phone.claim_call(caller.get_call())
    employee_phone.hang_up_call(caller.get_call())
    caller.leave_voicemail()

    assert caller.list_step_kinds()[-3:] == ["hung_up", "sent_to_voicemail", "left_voicemail"]
