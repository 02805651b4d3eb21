from typing import Any

from rest_framework import serializers

from deskbell.core.fields import PhoneNumberField
from dev.carrier.faults import FAULTS_BY_METHOD
from dev.carrier.texts import Outcome

MAX_FILE_COUNT = 10


class PlaceCallSerializer(serializers.Serializer[None]):
    # Carriers pass any caller ID through, so this one is not a PhoneNumberField.
    from_number = serializers.CharField(
        max_length=40,
        error_messages={
            "blank": "Enter a caller ID",
            "max_length": "A caller ID has at most {max_length} characters",
        },
    )
    to_number = PhoneNumberField()


class PressKeysSerializer(serializers.Serializer[None]):
    digits = serializers.RegexField(r"^[0-9*#]+$", max_length=20)


class SpeechSerializer(serializers.Serializer[None]):
    audio = serializers.FileField()


class FaultSerializer(serializers.Serializer[Any]):
    method = serializers.ChoiceField(list(FAULTS_BY_METHOD))
    fault = serializers.CharField(allow_null=True)
    phone_number = serializers.CharField(allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["fault"] not in (None, *FAULTS_BY_METHOD[attrs["method"]]):
            raise serializers.ValidationError({"fault": "This step can’t fail in that way."})
        return attrs


class SenderSerializer(serializers.Serializer[None]):
    # A sender is a phone number, a short code or a name, so this is not a PhoneNumberField.
    sender = serializers.CharField(
        max_length=40,
        error_messages={
            "blank": "Enter a number, a short code or a name",
            "max_length": "A sender has at most {max_length} characters",
        },
    )


class OutcomeSerializer(SenderSerializer):
    outcome = serializers.ChoiceField(Outcome.choices)


class ThreadSerializer(SenderSerializer):
    business_number = PhoneNumberField()


class SendTextSerializer(ThreadSerializer):
    body = serializers.CharField(allow_blank=True, trim_whitespace=False, default="")
    files = serializers.ListField(
        child=serializers.FileField(allow_empty_file=True),
        default=list,
        max_length=MAX_FILE_COUNT,
        error_messages={"max_length": "Attach at most {max_length} files"},
    )

    def validate_body(self, body: str) -> str:
        # Multipart encoding turns each line break into CRLF.
        return body.replace("\r\n", "\n")


class FillThreadSerializer(ThreadSerializer):
    count = serializers.IntegerField(min_value=1, max_value=1000)
