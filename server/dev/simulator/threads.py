"""The texts between one sender and one business number, as the sender's phone keeps them."""

from collections.abc import Sequence
from operator import itemgetter

from django.db import transaction
from django.db.models import Prefetch

from deskbell.core.phone_numbers import normalize_remote_party
from dev.carrier.texts import TextFile, get_outcome, list_received_texts, send_customer_text
from dev.models import CarrierText, CustomerFile, CustomerText
from dev.simulator.payloads import Payload

IMAGE_CONTENT_TYPES = ("image/jpeg", "image/png", "image/gif", "image/webp")


def send_text(*, sender: str, business_number: str, body: str, files: Sequence[TextFile]) -> None:
    remote = normalize_remote_party(sender)
    save_customer_text(
        CustomerText(from_number=remote, to_number=business_number, body=body), files
    )
    send_customer_text(from_number=sender, to_number=business_number, body=body, files=files)


@transaction.atomic
def save_customer_text(text: CustomerText, files: Sequence[TextFile]) -> None:
    text.save()
    for file in files:
        text.files.create(
            file_name=file.file_name, content_type=file.content_type, content=file.content
        )


def describe_thread(*, sender: str, business_number: str) -> Payload:
    remote = normalize_remote_party(sender)
    sent_texts = CustomerText.objects.filter(
        from_number=remote, to_number=business_number
    ).prefetch_related(Prefetch("files", CustomerFile.objects.defer("content")))
    received_texts = list_received_texts(from_number=business_number, to_number=remote)
    texts = [*map(_describe_sent_text, sent_texts), *map(_describe_received_text, received_texts)]
    return {
        "outcome": get_outcome(remote),
        "texts": sorted(texts, key=itemgetter("sent_at")),
    }


def _describe_sent_text(text: CustomerText) -> Payload:
    files = [
        {
            "url": f"/dev/texts/files/{file.id}",
            "name": file.file_name,
            "is_image": file.content_type in IMAGE_CONTENT_TYPES,
        }
        for file in text.files.all()
    ]
    return _describe_text(text, direction="sent", files=files)


def _describe_received_text(text: CarrierText) -> Payload:
    files = [{"url": url, "name": "Photo", "is_image": True} for url in text.media_urls]
    return _describe_text(text, direction="received", files=files)


def _describe_text(
    text: CarrierText | CustomerText, *, direction: str, files: list[Payload]
) -> Payload:
    return {
        "id": text.id,
        "direction": direction,
        "body": text.body,
        "files": files,
        "sent_at": text.created_at,
    }
