import re
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from deskbell.businesses.permissions import get_member
from deskbell.calls.models import Call
from deskbell.contacts.serializers import ContactSummarySerializer
from deskbell.core.fields import INVALID_PHONE_NUMBER
from deskbell.core.pagination import CursorField
from deskbell.core.phone_numbers import (
    PRIVATE_CALLER,
    InvalidPhoneNumberError,
    normalize_phone_number,
    normalize_remote_party,
)
from deskbell.messaging.models import Conversation
from deskbell.messaging.provider_events import UNKNOWN_SENDER
from deskbell.spam.models import BlockReason, SpamRule

MAX_REMOTE_COUNT = 50
SHORT_CODE_PATTERN = re.compile(r"[0-9]{5,6}")
PRIVATE_CALLER_MESSAGE = "Private callers can’t be blocked, because they hide their number."


class RemoteField(serializers.CharField):
    """A phone number, a short code, or any other sender that has reached the business."""

    default_error_messages = {
        **dict.fromkeys(["invalid", "null"], INVALID_PHONE_NUMBER),
        **dict.fromkeys(["blank", "private"], PRIVATE_CALLER_MESSAGE),
    }

    def run_validation(self, data: Any = empty) -> str:
        # CharField's validators must first reject the characters that PostgreSQL cannot store.
        remote = normalize_remote_party(super().run_validation(data))
        if remote in (PRIVATE_CALLER, UNKNOWN_SENDER):
            self.fail("private")
        try:
            return normalize_phone_number(remote)
        except InvalidPhoneNumberError:
            if not (SHORT_CODE_PATTERN.fullmatch(remote) or self._has_history(remote)):
                self.fail("invalid")
            return remote

    def _has_history(self, remote: str) -> bool:
        lookup = {"business_id": get_member(self.context["request"]).business_id, "remote": remote}
        return (
            Conversation.objects.filter(**lookup).exists() or Call.objects.filter(**lookup).exists()
        )


class RemoteListSerializer(serializers.Serializer[Any]):
    remotes = serializers.ListField(
        child=RemoteField(),
        allow_empty=False,
        max_length=MAX_REMOTE_COUNT,
        error_messages={
            "empty": INVALID_PHONE_NUMBER,
            "max_length": f"Choose up to {MAX_REMOTE_COUNT} numbers at a time.",
        },
    )


class BlockQuerySerializer(serializers.Serializer[Any]):
    remote = serializers.CharField()


class BlockSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(BlockReason.choices)
    report_count = serializers.IntegerField()


class BlockStatusSerializer(serializers.Serializer[Any]):
    block = BlockSerializer(allow_null=True, help_text="It applies while `spamBlocking` is on.")


class BlockedNumberSerializer(serializers.ModelSerializer[SpamRule]):
    contact = ContactSummarySerializer(allow_null=True)
    reason = serializers.ChoiceField(BlockReason.choices, source="kind")
    report_count = serializers.IntegerField()
    marked_by_name = serializers.CharField(source="member.display_name", allow_null=True)

    class Meta:
        model = SpamRule
        fields = read_only_fields = [
            "id",
            "remote",
            "contact",
            "reason",
            "report_count",
            "marked_by_name",
        ]


class BlockedNumberPageSerializer(serializers.Serializer[Any]):
    results = BlockedNumberSerializer(many=True)
    next_cursor = CursorField(allow_null=True)
