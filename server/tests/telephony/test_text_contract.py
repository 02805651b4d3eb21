"""The behaviour that texting relies on from any TelephonyProvider."""

from uuid import uuid4

import pytest

from deskbell.telephony.provider import ProviderRefusedError
from dev.carrier.texts import TextFile
from tests.calls.phones import CUSTOMER
from tests.telephony.contract import BUSINESS, list_events


def send_text(provider, message_id, **fields):
    provider.send_sms(
        message_id=message_id, from_number=BUSINESS, to_number=CUSTOMER, body="Hi 👋", **fields
    )


def test_text_reaches_the_customer_with_its_media(provider, text_far_end):
    send_text(provider, uuid4(), media_urls=["https://deskbell.example/photo.jpg"])

    (text,) = text_far_end.list_received_texts(from_number=BUSINESS, to_number=CUSTOMER)
    assert (text.body, text.media_urls) == ("Hi 👋", ["https://deskbell.example/photo.jpg"])


def test_delivery_is_reported_under_the_message_id(provider):
    message_id = uuid4()

    send_text(provider, message_id)

    event = list_events("sms.status")[-1]
    assert (event.message_id, event.state) == (message_id, "delivered")


def test_repeated_message_id_sends_one_text(provider, text_far_end):
    message_id = uuid4()

    send_text(provider, message_id)
    send_text(provider, message_id)

    assert len(text_far_end.list_received_texts(from_number=BUSINESS, to_number=CUSTOMER)) == 1


@pytest.mark.parametrize("reason", ["landline", "carrier_blocked", "unreachable"])
def test_failure_is_reported_with_its_reason(provider, text_far_end, reason):
    text_far_end.set_outcome(CUSTOMER, reason)

    send_text(provider, uuid4())

    event = list_events("sms.status")[-1]
    assert (event.state, event.failure_reason) == ("failed", reason)
    assert text_far_end.list_received_texts(from_number=BUSINESS, to_number=CUSTOMER) == []


def test_media_of_a_received_text_can_be_fetched(provider, text_far_end):
    file = TextFile("quote.pdf", "application/pdf", b"%PDF\0")
    text_far_end.send_customer_text(from_number=CUSTOMER, to_number=BUSINESS, body="", files=[file])

    (media,) = list_events("sms.received")[0].media

    assert (media.file_name, media.content_type) == ("quote.pdf", "application/pdf")
    assert provider.fetch_media(media_id=media.media_id) == file.content


def test_unknown_media_is_refused(provider):
    with pytest.raises(ProviderRefusedError):
        provider.fetch_media(media_id=str(uuid4()))
