from functools import partial
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from deskbell.messaging.models import Conversation, Message
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.provider import ProviderRefusedError
from dev.carrier.faults import set_fault
from dev.carrier.provider import FakeTelephonyProvider
from dev.models import CarrierText
from tests.calls.phones import CUSTOMER
from tests.support.api import get_error
from tests.support.concurrency import run_concurrently

client = APIClient()


def post_text(number, sender=CUSTOMER, **fields):
    body = {"sender": sender, "businessNumber": number.e164, **fields}
    return client.post("/dev/texts", body, format="multipart")


def get_thread(number, sender=CUSTOMER):
    return client.get("/dev/texts", {"sender": sender, "businessNumber": number.e164}).json()


def send_business_text(message_id):
    FakeTelephonyProvider().send_sms(
        message_id=message_id, from_number="+14155550132", to_number=CUSTOMER, body="Hello"
    )


def test_thread_lists_both_directions_for_a_typed_sender(worker, number):
    post_text(number, "(202) 555-0143", body="HELP")
    worker.run_jobs()

    texts = get_thread(number, "202.555.0143")["texts"]

    assert [text["direction"] for text in texts] == ["sent", "received"]


def test_line_breaks_arrive_as_typed(worker, number):
    post_text(number, body="One\r\nTwo")
    worker.run_jobs()

    assert Message.objects.get().body == "One\nTwo"


def test_empty_sender_is_rejected(number):
    response = post_text(number, " ", body="Hello")

    assert get_error(response)["detail"] == "Enter a number, a short code or a name"


def test_sent_file_is_served_as_a_download(worker, number):
    post_text(number, files=[SimpleUploadedFile("page.html", b"<p>Hi</p>", "text/html")])
    (file,) = get_thread(number)["texts"][0]["files"]

    response = client.get(file["url"])

    assert (response.content, response["Content-Disposition"]) == (b"<p>Hi</p>", "attachment")


def test_outcome_applies_to_the_normalized_sender(number):
    client.put("/dev/texts/outcome", {"sender": "(202) 555-0143", "outcome": "landline"})

    assert get_thread(number)["outcome"] == "landline"


def test_history_is_stored_oldest_first(worker, number):
    body = {"sender": CUSTOMER, "businessNumber": number.e164, "count": 3}

    client.post("/dev/texts/history", body)

    bodies = Message.objects.order_by("created_at").values_list("body", flat=True)
    assert list(bodies) == ["Text 1", "Text 2", "Text 3"]
    assert Conversation.objects.get().preview["text"] == "Text 3"


def test_temporary_refusal_sends_nothing(worker):
    set_fault("send_sms", "refuse_temporarily")

    with pytest.raises(ProviderRefusedError) as error_info:
        send_business_text(uuid4())

    assert error_info.value.is_temporary
    assert not CarrierText.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_sends_of_one_id_deliver_one_text():
    send_text = partial(send_business_text, uuid4())

    run_concurrently(send_text, send_text, send_text)

    assert (CarrierText.objects.count(), ProviderEvent.objects.count()) == (1, 1)
