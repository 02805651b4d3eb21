from typing import Any

from rest_framework import serializers

from deskbell.businesses.fields import INPUT_ERROR_CODES, NameField
from deskbell.core.pagination import CursorField
from deskbell.memos.models import TEXT_MAX_LENGTH, Memo


class MemoSerializer(serializers.Serializer[Memo]):
    id = serializers.UUIDField()
    contact_id = serializers.UUIDField(allow_null=True)
    call_id = serializers.UUIDField(allow_null=True)
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField(source="author.display_name", allow_null=True)
    text = serializers.CharField()
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)


class MemoPageSerializer(serializers.Serializer[Any]):
    results = MemoSerializer(many=True)
    next_cursor = CursorField(allow_null=True)


class MemoResultSerializer(serializers.Serializer[Any]):
    memo = MemoSerializer(allow_null=True, help_text="Null on a replay after its deletion.")


class MemoOperationSerializer(serializers.Serializer[Any]):
    operation_id = serializers.UUIDField(help_text="The idempotency key.")


class MemoUpdateSerializer(MemoOperationSerializer):
    text = serializers.CharField(
        max_length=TEXT_MAX_LENGTH,
        error_messages={
            **dict.fromkeys(INPUT_ERROR_CODES, "Enter a memo"),
            "max_length": f"Use {TEXT_MAX_LENGTH:,} characters or fewer",
        },
    )


class MemoCreateSerializer(MemoUpdateSerializer):
    id = serializers.UUIDField(source="memo_id")
    contact_id = serializers.UUIDField(required=False)
    call_id = serializers.UUIDField(required=False)
    contact_name = NameField(
        allow_blank=True, default="", help_text="Names the contact created for an unknown number."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("contact_id" in attrs) == ("call_id" in attrs):
            raise serializers.ValidationError("Choose either a contact or a call.")
        return attrs
