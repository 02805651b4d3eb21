import io
import mimetypes
import uuid
from datetime import timedelta
from pathlib import PurePosixPath

from celery import signature
from django.core.files.base import ContentFile
from django.core.files.uploadedfile import UploadedFile
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from deskbell.businesses.models import Member
from deskbell.core.jobs import enqueue_on_commit
from deskbell.messaging.models import Attachment, TimelineEntry
from deskbell.messaging.photos import (
    MAX_MEGAPIXELS,
    OversizedPhotoError,
    Photo,
    UnreadablePhotoError,
    transcode_photo,
)
from deskbell.messaging.transactions import change_conversation
from deskbell.telephony.events import Media
from deskbell.telephony.provider import ProviderError, get_telephony_provider

MAX_UPLOAD_MEGABYTES = 10
FETCH_RETRY_DELAY = timedelta(seconds=30)
FETCH_TIMEOUT = timedelta(hours=24)
# A stored file's extension decides its Content-Type. Any other is served as opaque bytes, so that
# a customer's HTML or SVG never runs on the server's origin.
SAFE_EXTENSIONS = {".pdf", ".vcf", ".ics", ".heic", ".mp4", ".mov", ".3gp", ".m4a", ".mp3", ".amr"}


def upload_photo(*, member: Member, upload: UploadedFile[bytes]) -> Attachment:
    if (upload.size or 0) > MAX_UPLOAD_MEGABYTES * 1024 * 1024:
        raise ValidationError({"photo": f"Choose a photo under {MAX_UPLOAD_MEGABYTES} MB."})
    try:
        photo = transcode_photo(upload)
    except OversizedPhotoError as error:
        message = f"Choose a photo under {MAX_MEGAPIXELS} megapixels."
        raise ValidationError({"photo": message}) from error
    except UnreadablePhotoError as error:
        message = "This isn’t a photo that Deskbell can read. Choose a JPEG, PNG, WebP or GIF."
        raise ValidationError({"photo": message}) from error
    attachment = Attachment(uploader=member, file_name="Photo.jpg")
    _set_photo(attachment, photo)
    attachment.save()
    return attachment


def prepare_inbound_attachment(media: Media) -> Attachment:
    """Return an unsaved attachment whose content a worker fetches after the commit."""
    extension = mimetypes.guess_extension(media.content_type) or ""
    attachment = Attachment(
        state=Attachment.State.PENDING,
        file_name=media.file_name or f"Attachment{extension}",
        provider_media_id=media.media_id,
        next_attempt_at=timezone.now(),
    )
    # By name, since the task's module imports this one.
    enqueue_on_commit(signature("deskbell.messaging.tasks.fetch_attachment"), attachment.id)
    return attachment


def fetch_pending_attachment(attachment_id: uuid.UUID) -> None:
    now = timezone.now()
    due_attachments = Attachment.objects.filter(pk=attachment_id, next_attempt_at__lte=now)
    if not due_attachments.update(next_attempt_at=now + FETCH_RETRY_DELAY):
        return
    attachment = Attachment.objects.get(pk=attachment_id)
    try:
        content = get_telephony_provider().fetch_media(media_id=attachment.provider_media_id)
        _set_content(attachment, content)
    except ProviderError:
        if now < attachment.created_at + FETCH_TIMEOUT:
            return
        attachment.state = Attachment.State.UNAVAILABLE
    attachment.next_attempt_at = None

    entries = TimelineEntry.objects.filter(message=attachment.message_id)
    conversation = entries.get().conversation
    with change_conversation(conversation.number, conversation.remote) as locked:
        attachment.save()
        locked.save_entry(entries.get())


def _set_content(attachment: Attachment, content: bytes) -> None:
    try:
        _set_photo(attachment, transcode_photo(io.BytesIO(content)))
    except UnreadablePhotoError:
        extension = PurePosixPath(attachment.file_name).suffix.lower()
        storage_name = f"{uuid.uuid4()}{extension if extension in SAFE_EXTENSIONS else '.bin'}"
        attachment.state = Attachment.State.FILE
        attachment.file = ContentFile(content, name=storage_name)
        attachment.size_bytes = len(content)


def _set_photo(attachment: Attachment, photo: Photo) -> None:
    attachment.state = Attachment.State.PHOTO
    attachment.file, attachment.thumbnail = photo.file, photo.thumbnail
    attachment.width, attachment.height = photo.width, photo.height
    attachment.size_bytes = photo.file.size
