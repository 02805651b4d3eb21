"""The behaviour that routing relies on from any TelephonyProvider."""

import io
from uuid import uuid4

import pytest

from deskbell.core.audio import transcode_audio
from deskbell.core.media import sign_media_url
from deskbell.telephony.provider import LegEndedError, Prompt, ProviderRefusedError
from tests.calls.phones import CUSTOMER
from tests.factories import GreetingFactory
from tests.telephony.contract import BUSINESS, list_events


def list_event_legs(event_type):
    return [event.leg_id for event in list_events(event_type)]


def search_e164s(provider):
    return [number.e164 for number in provider.search_numbers(query="415", limit=5)]


@pytest.fixture
def leg_id(provider, far_end):
    """An answered incoming leg."""
    leg_id = far_end.place_call(from_number=CUSTOMER, to_number=BUSINESS)
    provider.answer_leg(leg_id=leg_id)
    return leg_id


@pytest.fixture
def app_leg_id(provider, far_end):
    leg_id = uuid4()
    provider.dial_leg(leg_id=leg_id, from_number=BUSINESS, to_number=None)
    far_end.answer_leg(leg_id)
    return leg_id


@pytest.mark.parametrize("query", ["415", "San Francisco"])
def test_search_finds_at_most_limit_numbers(provider, query):
    numbers = provider.search_numbers(query=query, limit=3)

    assert [number.locality for number in numbers] == ["San Francisco, CA"] * 3


def test_bought_number_leaves_the_search_and_can_be_bought_again(provider):
    e164 = search_e164s(provider)[0]

    provider.buy_number(e164=e164)
    provider.buy_number(e164=e164)

    assert e164 not in search_e164s(provider)


def test_released_number_is_for_sale_and_can_be_released_again(provider):
    e164 = search_e164s(provider)[0]
    provider.buy_number(e164=e164)

    provider.release_number(e164=e164)
    provider.release_number(e164=e164)

    assert e164 in search_e164s(provider)


def test_number_that_is_not_for_sale_is_refused(provider):
    with pytest.raises(ProviderRefusedError):
        provider.buy_number(e164="+19075550100")


def test_incoming_call_is_reported_with_both_numbers(leg_id):
    (event,) = list_events("call.incoming")

    assert (event.leg_id, event.from_number, event.to_number) == (leg_id, CUSTOMER, BUSINESS)


def test_key_presses_are_numbered_from_one(far_end, leg_id):
    for digit in "8#":
        far_end.press_key(leg_id, digit)

    assert {event.sequence: event.digit for event in list_events("call.dtmf")} == {1: "8", 2: "#"}


@pytest.mark.parametrize("to_number", [CUSTOMER, None])
def test_dialed_leg_is_reported_once_when_it_is_answered(provider, far_end, to_number):
    leg_id = uuid4()
    provider.dial_leg(leg_id=leg_id, from_number=BUSINESS, to_number=to_number)
    assert list_events("call.answered") == []

    far_end.answer_leg(leg_id)
    far_end.answer_leg(leg_id)

    assert list_event_legs("call.answered") == [leg_id]


def test_repeated_dial_does_not_revive_an_ended_leg(provider, app_leg_id):
    provider.hang_up_leg(leg_id=app_leg_id)

    provider.dial_leg(leg_id=app_leg_id, from_number=BUSINESS, to_number=None)

    assert provider.list_active_legs() == set()


def test_repeated_hang_up_is_reported_once(provider, leg_id):
    provider.hang_up_leg(leg_id=leg_id)
    provider.hang_up_leg(leg_id=leg_id)

    assert list_event_legs("call.ended") == [leg_id]


def test_bridge_connects_both_legs(provider, far_end, leg_id, app_leg_id):
    provider.bridge_legs(leg_id=app_leg_id, peer_leg_id=leg_id)

    assert far_end.get_leg(leg_id).peer_id == app_leg_id
    assert far_end.get_leg(app_leg_id).peer_id == leg_id


def test_unbridge_separates_both_legs(provider, far_end, leg_id, app_leg_id):
    provider.bridge_legs(leg_id=app_leg_id, peer_leg_id=leg_id)

    provider.unbridge_leg(leg_id=leg_id)

    assert [far_end.get_leg(id_).peer_id for id_ in (leg_id, app_leg_id)] == [None, None]


def test_transfer_replaces_the_former_peer(provider, far_end, leg_id, app_leg_id):
    provider.bridge_legs(leg_id=app_leg_id, peer_leg_id=leg_id)
    target_leg_id = uuid4()
    provider.dial_leg(leg_id=target_leg_id, from_number=BUSINESS, to_number=None)
    far_end.answer_leg(target_leg_id)

    provider.transfer_call(leg_id=leg_id, to_leg_id=target_leg_id)

    assert [far_end.get_leg(id_).peer_id for id_ in (leg_id, app_leg_id)] == [target_leg_id, None]


def test_leg_stays_up_when_its_peer_hangs_up(provider, far_end, leg_id, app_leg_id):
    provider.bridge_legs(leg_id=app_leg_id, peer_leg_id=leg_id)

    far_end.hang_up(leg_id)

    assert provider.list_active_legs() == {app_leg_id}


def test_each_tone_reaches_the_party(provider, far_end, leg_id):
    for digit in "11*":
        provider.send_dtmf(leg_id=leg_id, digit=digit)

    assert far_end.get_leg(leg_id).received_digits == "11*"


@pytest.mark.parametrize(
    ("method", "arguments"),
    [
        ("answer_leg", {}),
        ("bridge_legs", {"peer_leg_id": uuid4()}),
        ("send_dtmf", {"digit": "1"}),
        ("play_audio", {"playback_id": uuid4(), "source": Prompt.MENU}),
        ("start_recording", {"recording_id": uuid4()}),
    ],
)
def test_command_on_an_ended_leg_raises(provider, far_end, leg_id, method, arguments):
    far_end.hang_up(leg_id)

    with pytest.raises(LegEndedError):
        getattr(provider, method)(leg_id=leg_id, **arguments)


def test_playback_ends_after_the_length_of_the_audio(provider, worker, leg_id):
    greeting, playback_id = GreetingFactory(), uuid4()
    url = sign_media_url(greeting.audio)
    provider.play_audio(leg_id=leg_id, playback_id=playback_id, source=url)

    worker.advance_clock(greeting.duration_sec - 0.1)
    assert list_events("playback.ended") == []
    worker.advance_clock(0.2)
    assert [event.playback_id for event in list_events("playback.ended")] == [playback_id]


def test_repeated_play_does_not_restart_a_finished_playback(provider, worker, leg_id):
    playback_id = uuid4()

    for _ in range(2):
        provider.play_audio(leg_id=leg_id, playback_id=playback_id, source=Prompt.VOICEMAIL)
        worker.advance_clock(10)

    assert list_event_legs("playback.ended") == [leg_id]


def test_stopped_playback_is_not_reported(provider, worker, leg_id):
    playback_id = uuid4()
    provider.play_audio(leg_id=leg_id, playback_id=playback_id, source=Prompt.MENU)

    provider.stop_playback(leg_id=leg_id, playback_id=playback_id)
    worker.advance_clock(60)

    assert list_events("playback.ended") == []


def test_ringback_repeats_until_its_own_id_is_stopped(provider, far_end, worker, leg_id):
    provider.play_audio(leg_id=leg_id, playback_id=uuid4(), source=Prompt.RINGBACK)

    provider.stop_playback(leg_id=leg_id, playback_id=uuid4())
    worker.advance_clock(60)

    assert far_end.get_leg(leg_id).playback_source == Prompt.RINGBACK


def test_recording_lasts_until_the_leg_ends(provider, far_end, worker, leg_id):
    provider.start_recording(leg_id=leg_id, recording_id=uuid4())
    worker.advance_clock(7)
    far_end.hang_up(leg_id)

    (event,) = list_events("recording.ready")
    content = provider.fetch_recording(recording_id=event.recording_id)

    audio = transcode_audio(io.BytesIO(content), max_seconds=60)
    assert audio.duration_seconds == pytest.approx(7, abs=0.1)


def test_repeated_stop_reports_the_recording_once(provider, leg_id):
    recording_id = uuid4()
    provider.start_recording(leg_id=leg_id, recording_id=recording_id)

    provider.stop_recording(leg_id=leg_id, recording_id=recording_id)
    provider.stop_recording(leg_id=leg_id, recording_id=recording_id)

    assert list_event_legs("recording.ready") == [leg_id]


def test_unfinished_recording_is_refused(provider, leg_id):
    recording_id = uuid4()
    provider.start_recording(leg_id=leg_id, recording_id=recording_id)

    with pytest.raises(ProviderRefusedError):
        provider.fetch_recording(recording_id=recording_id)


def test_spam_list_has_a_caller_id_and_reports_for_each_number(provider):
    numbers = provider.list_spam_reports()

    assert numbers
    assert all(number.caller_id and number.report_count > 0 for number in numbers)
