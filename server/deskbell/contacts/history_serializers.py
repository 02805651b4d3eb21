from typing import Any

from rest_framework import serializers

from deskbell.calls.serializers import CallSerializer
from deskbell.core.pagination import CursorField
from deskbell.messaging.models import Message


class HistoryTextSerializer(serializers.Serializer[Any]):
    conversation_id = serializers.UUIDField()
    number_label = serializers.CharField()
    direction = serializers.ChoiceField(Message.Direction.choices, source="message.direction")
    state = serializers.ChoiceField(Message.State.choices, source="message.state")
    body = serializers.CharField(source="message.body")
    attachment_count = serializers.IntegerField(source="message.attachment_count")
    member_name = serializers.CharField(allow_null=True)


class HistoryItemSerializer(serializers.Serializer[Any]):
    """A call or a text. `id` is also the id of its timeline entry."""

    id = serializers.UUIDField()
    occurred_at = serializers.DateTimeField()
    call = CallSerializer(allow_null=True)
    text = HistoryTextSerializer(allow_null=True)


class HistoryPageSerializer(serializers.Serializer[Any]):
    results = HistoryItemSerializer(many=True)
    next_cursor = CursorField(allow_null=True)
