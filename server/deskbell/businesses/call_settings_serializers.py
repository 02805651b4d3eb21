from typing import Any

from rest_framework import serializers

from deskbell.businesses.fields import BusinessRelatedField
from deskbell.businesses.models import Business
from deskbell.receptionist.models import Greeting
from deskbell.receptionist.serializers import GreetingSerializer
from deskbell.spam.selectors import count_blocked_calls

SWITCH_ERROR_MESSAGES: dict[str, Any] = dict.fromkeys(["invalid", "null"], "Choose on or off")


class CallSettingsSerializer(serializers.ModelSerializer[Business]):
    voicemail_greeting = GreetingSerializer(allow_null=True, help_text="Null is the standard one.")
    blocked_call_count = serializers.SerializerMethodField(help_text="In the current month.")

    class Meta:
        model = Business
        fields = read_only_fields = [
            "spam_blocking",
            "announce_recording",
            "voicemail_greeting",
            "blocked_call_count",
        ]

    def get_blocked_call_count(self, business: Business) -> int:
        return count_blocked_calls(business)


class CallSettingsChangesSerializer(serializers.Serializer[Any]):
    spam_blocking = serializers.BooleanField(required=False, error_messages=SWITCH_ERROR_MESSAGES)
    announce_recording = serializers.BooleanField(
        required=False, error_messages=SWITCH_ERROR_MESSAGES
    )
    voicemail_greeting_id = BusinessRelatedField(
        source="voicemail_greeting",
        queryset=Greeting.objects.all(),
        required=False,
        allow_null=True,
    )
