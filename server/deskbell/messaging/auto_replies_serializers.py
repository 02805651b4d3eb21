from typing import Any

from rest_framework import serializers

from deskbell.messaging.fields import MessageBodyField


class AutoReplySerializer(serializers.Serializer[Any]):
    is_enabled = serializers.BooleanField()
    body = MessageBodyField(allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["is_enabled"] and not attrs["body"]:
            raise serializers.ValidationError({"body": "Write a text."}, "blank")
        return attrs


class AutoRepliesSerializer(serializers.Serializer[Any]):
    number_id = serializers.UUIDField(source="number.id", read_only=True)
    number_label = serializers.CharField(source="number.label", read_only=True)
    number_e164 = serializers.CharField(source="number.e164", read_only=True)
    missed_call = AutoReplySerializer()
    away = AutoReplySerializer()
