import unicodedata
from typing import Any

from rest_framework import serializers

from deskbell.businesses.fields import NameField
from deskbell.businesses.models import NAME_MAX_LENGTH
from deskbell.contacts.importing import MAX_ENTRY_COUNT, ImportStatus, SkipReason
from deskbell.contacts.services import MAX_PHONE_COUNT
from deskbell.core.fields import PhoneNumberField
from deskbell.core.pagination import TextCursorField
from deskbell.core.query_serializers import SearchQuerySerializer

MAX_ENTRY_PHONE_COUNT = 100


class ContactSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    company = serializers.CharField()


class ContactSerializer(ContactSummarySerializer):
    phones = serializers.ListField(source="e164_numbers", child=serializers.CharField())
    section = serializers.CharField(help_text='The letter that it is listed under, or "#".')


class ContactPageSerializer(serializers.Serializer[Any]):
    results = ContactSerializer(many=True)
    next_cursor = TextCursorField(allow_null=True)


class ContactQuerySerializer(SearchQuerySerializer):
    cursor = TextCursorField(required=False)


class ContactInputSerializer(serializers.Serializer[Any]):
    name = NameField()
    company = NameField(
        allow_blank=True, default="", blank_message="Enter a company, or clear this"
    )
    phones = serializers.ListField(
        child=PhoneNumberField(),
        allow_empty=False,
        max_length=MAX_PHONE_COUNT,
        error_messages={
            **dict.fromkeys(["required", "null", "empty"], "Enter a phone number"),
            "max_length": "A contact can have up to {max_length} numbers",
        },
    )


class AddressBookTextField(serializers.CharField):
    """Text on one line. What cannot be stored or seen is dropped, so it fails no import."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        characters = (
            " " if unicodedata.category(character) in {"Cc", "Cs"} else character
            for character in super().to_internal_value(data)
        )
        text = " ".join("".join(characters).split())
        return text if any(character.isprintable() for character in text.replace(" ", "")) else ""


class ImportEntrySerializer(serializers.Serializer[Any]):
    name = AddressBookTextField(help_text=f"Cut to {NAME_MAX_LENGTH} characters.")
    company = AddressBookTextField(help_text="Becomes the name when `name` is blank.")
    phones = serializers.ListField(
        child=AddressBookTextField(),
        max_length=MAX_ENTRY_PHONE_COUNT,
        error_messages={"max_length": "Leave out the contact with over {max_length} numbers."},
    )


class ImportSerializer(serializers.Serializer[Any]):
    entries = serializers.ListField(
        child=ImportEntrySerializer(),
        max_length=MAX_ENTRY_COUNT,
        error_messages={"max_length": "Import up to {max_length} contacts at a time."},
    )


class SkippedPhoneSerializer(serializers.Serializer[Any]):
    phone = serializers.CharField(help_text="E.164, or the given text when it is invalid.")
    reason = serializers.ChoiceField(SkipReason.choices)
    contact_name = serializers.CharField(allow_null=True, help_text="Who already has the number.")


class ImportOutcomeSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    status = serializers.ChoiceField(ImportStatus.choices)
    skipped_phones = SkippedPhoneSerializer(many=True)
