import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from deskbell.messaging.attachments import FETCH_RETRY_DELAY, FETCH_TIMEOUT
from deskbell.messaging.models import Attachment, Message
from deskbell.messaging.tasks import UNSENT_UPLOAD_LIFETIME, delete_unsent_uploads, sweep_messages
from dev.carrier.faults import set_fault
from dev.carrier.texts import Outcome, TextFile, send_customer_text, set_outcome
from tests.calls.phones import CUSTOMER
from tests.messaging.images import create_jpeg, encode_image
from tests.support.api import get_error

PHOTO_FILE = TextFile("leak.jpg", "image/jpeg", create_jpeg())
PHOTO_LIMIT_BYTES = 10 * 1024 * 1024


def post_photo(client, content=PHOTO_FILE.content):
    upload = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.post("/attachments", {"photo": upload}, format="multipart")


def upload_photos(client, count=1):
    return [post_photo(client).json()["id"] for _ in range(count)]


def list_attachments(messenger):
    (message,) = messenger.list_messages()
    return message["attachments"]


def list_storage_names():
    return list(Attachment.objects.values_list("file", "thumbnail").get())


@pytest.fixture
def receive_file(worker, number):
    def deliver_file(file):
        send_customer_text(from_number=CUSTOMER, to_number=number.e164, body="", files=[file])
        worker.run_jobs()

    return deliver_file


@pytest.fixture
def run_sweep_after(worker):
    def run_sweep(delay):
        worker.advance_clock(delay.total_seconds())
        sweep_messages()
        worker.run_jobs()

    return run_sweep


def test_photos_are_sent_in_the_chosen_order(owner_messenger):
    attachment_ids = upload_photos(owner_messenger.client, 5)[::-1]

    owner_messenger.send_text("", attachmentIds=attachment_ids)

    assert [item["id"] for item in list_attachments(owner_messenger)] == attachment_ids


def test_sixth_photo_is_refused(owner_messenger):
    response = owner_messenger.send_text("", attachmentIds=upload_photos(owner_messenger.client, 6))

    assert get_error(response)["detail"] == "Send up to 5 photos at a time."


@pytest.mark.parametrize(
    ("content", "expected_detail"),
    [
        (b"", "This photo is empty"),
        (b"%PDF-1.7", "Choose a JPEG, PNG, WebP or GIF"),
        (PHOTO_FILE.content.ljust(PHOTO_LIMIT_BYTES + 1), "under 10 MB"),
        (encode_image(Image.new("1", (10_000, 5001)), "PNG"), "under 50 megapixels"),
    ],
    ids=["empty", "pdf", "bytes", "pixels"],
)
def test_refused_upload_names_the_cause(owner_client, content, expected_detail):
    response = post_photo(owner_client, content)

    assert expected_detail in get_error(response)["detail"]
    assert not Attachment.objects.exists()


@pytest.mark.parametrize("uploader_client", ["employee_client", "other_business_client"])
def test_another_members_upload_is_refused(request, owner_messenger, uploader_client):
    attachment_ids = upload_photos(request.getfixturevalue(uploader_client))

    response = owner_messenger.send_text("Look", attachmentIds=attachment_ids)

    assert get_error(response)["code"] == "attachment_missing"
    assert not Message.objects.exists()


def test_inbound_photo_with_no_text_is_served(client, receive_file, owner_messenger):
    receive_file(PHOTO_FILE)

    (attachment,) = list_attachments(owner_messenger)

    assert (attachment["state"], attachment["width"], attachment["height"]) == ("photo", 40, 30)
    assert client.get(attachment["thumbnailUrl"])["Content-Type"] == "image/jpeg"


@pytest.mark.parametrize(
    ("file_name", "content_type", "expected_name", "expected_type"),
    [
        ("Quote.PDF", "application/pdf", "Quote.PDF", "application/pdf"),
        ("", "application/pdf", "Attachment.pdf", "application/pdf"),
        ("page.html", "text/html", "page.html", "application/octet-stream"),
        ("logo.svg", "image/svg+xml", "logo.svg", "application/octet-stream"),
        ("../broken.jpg", "image/jpeg", "../broken.jpg", "application/octet-stream"),
    ],
)
def test_inbound_non_image_is_a_named_file_that_is_never_html(
    client, receive_file, owner_messenger, file_name, content_type, expected_name, expected_type
):
    receive_file(TextFile(file_name, content_type, b"<html></html>"))

    (attachment,) = list_attachments(owner_messenger)
    response = client.get(attachment["url"])

    assert (attachment["state"], attachment["fileName"]) == ("file", expected_name)
    assert (response.content, response["Content-Type"]) == (b"<html></html>", expected_type)
    assert response["X-Content-Type-Options"] == "nosniff"


def test_failed_fetch_is_retried(receive_file, run_sweep_after, owner_messenger):
    set_fault("fetch_media", "refuse_temporarily")
    receive_file(PHOTO_FILE)
    assert list_attachments(owner_messenger)[0]["state"] == "pending"
    set_fault("fetch_media", None)

    run_sweep_after(FETCH_RETRY_DELAY)

    assert list_attachments(owner_messenger)[0]["state"] == "photo"


def test_attachment_is_unavailable_after_the_timeout(
    receive_file, run_sweep_after, owner_messenger
):
    set_fault("fetch_media", "refuse_temporarily")
    receive_file(PHOTO_FILE)

    run_sweep_after(FETCH_TIMEOUT)

    (attachment,) = list_attachments(owner_messenger)
    assert (attachment["state"], attachment["url"]) == ("unavailable", None)


def test_deleting_a_failed_text_deletes_its_files(worker, owner_messenger):
    set_outcome(CUSTOMER, Outcome.LANDLINE)
    response = owner_messenger.send_text("", attachmentIds=upload_photos(owner_messenger.client))
    storage_names = list_storage_names()

    owner_messenger.client.delete(f"{owner_messenger.path}/messages/{response.json()['id']}")
    worker.run_jobs()

    assert not any(map(default_storage.exists, storage_names))


def test_retrying_a_failed_text_keeps_its_photo(client, owner_messenger):
    set_outcome(CUSTOMER, Outcome.LANDLINE)
    response = owner_messenger.send_text("", attachmentIds=upload_photos(owner_messenger.client))

    owner_messenger.post_request(f"/messages/{response.json()['id']}/retry")

    assert client.get(list_attachments(owner_messenger)[0]["url"]).status_code == 200


def test_unsent_upload_is_deleted_with_its_files(worker, owner_client):
    upload_photos(owner_client)
    storage_names = list_storage_names()
    worker.advance_clock(UNSENT_UPLOAD_LIFETIME.total_seconds() + 1)

    delete_unsent_uploads()
    worker.run_jobs()

    assert not any(map(default_storage.exists, storage_names))
