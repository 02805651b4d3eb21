"""Signed media URLs. Audio players cannot send an Authorization header on every platform."""

import time

from django.conf import settings
from django.core import signing
from django.db.models.fields.files import FieldFile
from django.urls import reverse

SIGNING_SALT = "deskbell.media"
EXPIRY_STEP_SECONDS = 60 * 60


def sign_media_url(file: FieldFile) -> str:
    """Return a URL valid for 1 to 2 hours. It is constant within an hour, so clients cache it."""
    expires_at = (int(time.time()) // EXPIRY_STEP_SECONDS + 2) * EXPIRY_STEP_SECONDS
    token = signing.Signer(salt=SIGNING_SALT, sep=".").sign_object([file.name, expires_at])
    # iOS picks its decoder by the extension of the last path segment.
    file_name = str(file.name).rpartition("/")[2]
    return settings.PUBLIC_URL + reverse("media", args=[token, file_name])


def read_media_token(token: str) -> str:
    """Return the storage name in `token`, or raise BadSignature when it is forged or expired."""
    storage_name, expires_at = signing.Signer(salt=SIGNING_SALT, sep=".").unsign_object(token)
    if time.time() > expires_at:
        raise signing.SignatureExpired(f"Media token expired at expires_at={expires_at}")
    return str(storage_name)
