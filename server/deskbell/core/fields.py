from typing import Any

from django.db.models.fields.files import FieldFile
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from deskbell.core.media import sign_media_url
from deskbell.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number

INVALID_PHONE_NUMBER = "Enter a valid phone number"


class PhoneNumberField(serializers.CharField):
    """Accepts a phone number as people type or paste it, and yields E.164."""

    default_error_messages = {"invalid": INVALID_PHONE_NUMBER, "blank": INVALID_PHONE_NUMBER}

    def to_internal_value(self, data: Any) -> str:
        try:
            return normalize_phone_number(super().to_internal_value(data))
        except InvalidPhoneNumberError:
            self.fail("invalid")


@extend_schema_field(OpenApiTypes.URI)
class MediaUrlField(serializers.ReadOnlyField):
    """Represents a stored file as a signed, short-lived URL."""

    def to_representation(self, value: FieldFile) -> str | None:
        return sign_media_url(value) if value else None
