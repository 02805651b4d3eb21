from uuid import uuid4

import pytest

from deskbell.telephony.provider import (
    PortSubmission,
    Prompt,
    ProviderRefusedError,
    ProviderTimeoutError,
)
from dev.carrier import events, outside
from dev.carrier.faults import ALL_EVENTS, set_fault
from dev.carrier.inventory import search_inventory
from dev.carrier.provider import FakeTelephonyProvider
from dev.models import CarrierNumber, CarrierPort, CarrierText
from tests.calls.phones import CUSTOMER

BUSINESS = "+14155550132"

provider = FakeTelephonyProvider()


@pytest.fixture(autouse=True)
def ingested_events(worker, monkeypatch):
    ingested_events = []
    monkeypatch.setattr(events, "ingest_event", ingested_events.append)
    return ingested_events


@pytest.fixture
def leg_id(ingested_events):
    leg_id = outside.place_call(from_number=CUSTOMER, to_number=BUSINESS)
    ingested_events.clear()
    return leg_id


@pytest.mark.parametrize("query", ["514", "montreal", " MONTRÉAL, qc ", "Montr"])
def test_inventory_search_ignores_case_accents_and_punctuation(query):
    assert {number.locality for number in search_inventory(query)} == {"Montréal, QC"}


@pytest.mark.parametrize("query", ["", "--", "41", "999", "Atlantis"])
def test_inventory_search_without_a_match_is_empty(query):
    assert search_inventory(query) == []


@pytest.mark.parametrize(
    ("fault", "error_class", "is_bought"),
    [
        ("refuse", ProviderRefusedError, False),
        ("stall", ProviderTimeoutError, False),
        ("stall_after", ProviderTimeoutError, True),
    ],
)
def test_command_fault_raises(fault, error_class, is_bought):
    set_fault("buy_number", fault)

    with pytest.raises(error_class):
        provider.buy_number(e164=BUSINESS)

    assert CarrierNumber.objects.exists() == is_bought


def test_cleared_fault_has_no_effect():
    set_fault("buy_number", "refuse")
    set_fault("buy_number", None)

    provider.buy_number(e164=BUSINESS)

    assert CarrierNumber.objects.exists()


def test_fault_for_one_number_affects_only_its_legs(leg_id):
    other_leg_id = outside.place_call(from_number=CUSTOMER, to_number="+14155550177")
    set_fault("answer_leg", "refuse", phone_number=BUSINESS)

    provider.answer_leg(leg_id=other_leg_id)
    with pytest.raises(ProviderRefusedError):
        provider.answer_leg(leg_id=leg_id)


@pytest.mark.parametrize(("method", "fault"), [("buy", "refuse"), ("buy_number", "drop")])
def test_inapplicable_fault_is_rejected(method, fault):
    with pytest.raises(ValueError, match="does not apply"):
        set_fault(method, fault)


@pytest.mark.parametrize("method", ["call.dtmf", ALL_EVENTS])
@pytest.mark.parametrize(
    ("fault", "immediate_digits", "final_digits"),
    [
        (None, "123", "123"),
        ("duplicate", "112233", "112233"),
        ("reorder", "21", "213"),
        ("drop", "", ""),
        ("delay", "", "123"),
    ],
)
def test_event_fault_changes_delivery(
    worker, ingested_events, leg_id, method, fault, immediate_digits, final_digits
):
    set_fault(method, fault)

    for digit in "123":
        outside.press_key(leg_id, digit)

    assert "".join(event.digit for event in ingested_events) == immediate_digits
    worker.advance_clock(events.DELAY_SECONDS)
    assert "".join(event.digit for event in ingested_events) == final_digits


def test_playback_takes_two_queries(leg_id, django_assert_num_queries):
    with django_assert_num_queries(2):
        provider.play_audio(leg_id=leg_id, playback_id=uuid4(), source=Prompt.MENU)


def test_url_outside_media_storage_is_refused(leg_id):
    with pytest.raises(ProviderRefusedError):
        provider.play_audio(leg_id=leg_id, playback_id=uuid4(), source="http://127.0.0.1/a.mp3")


def test_spoken_audio_replaces_the_silent_recording(leg_id):
    recording_id = uuid4()
    provider.start_recording(leg_id=leg_id, recording_id=recording_id)
    outside.speak_audio(leg_id, b"speech")
    outside.hang_up(leg_id)

    assert provider.fetch_recording(recording_id=recording_id) == b"speech"


def test_repeated_text_is_sent_once():
    text = {"message_id": uuid4(), "from_number": BUSINESS, "to_number": CUSTOMER, "body": "Hi"}

    provider.send_sms(**text)
    provider.send_sms(**text)

    assert CarrierText.objects.get().body == "Hi"


def test_repeated_port_is_submitted_once():
    submission = PortSubmission(uuid4(), BUSINESS, "Bayline", "4471", "1234", "Maya Chen")

    provider.submit_port(submission=submission)
    provider.submit_port(submission=submission)

    assert CarrierPort.objects.get().e164 == BUSINESS
