from typing import Any

from rest_framework import serializers

from deskbell.core.pagination import CursorField
from deskbell.core.query_serializers import SearchQuerySerializer
from deskbell.core.search import TRIGRAM_LENGTH
from deskbell.messaging.search import MAX_CONVERSATION_COUNT
from deskbell.messaging.serializers import ConversationSerializer


class InboxSearchQuerySerializer(SearchQuerySerializer):
    number_id = serializers.UUIDField(required=False)
    cursor = CursorField(required=False)


class MessageMatchSerializer(serializers.Serializer[Any]):
    entry_id = serializers.UUIDField(source="id")
    occurred_at = serializers.DateTimeField(source="created_at")
    actor_id = serializers.UUIDField(allow_null=True, help_text="The member who sent the text.")
    body = serializers.CharField()
    conversation = ConversationSerializer()


class SearchPageSerializer(serializers.Serializer[Any]):
    conversations = ConversationSerializer(
        many=True,
        help_text=f"The newest {MAX_CONVERSATION_COUNT} whose contact or remote party matches. "
        "Empty after the first page.",
    )
    results = MessageMatchSerializer(
        many=True,
        help_text="Texts that contain every word of `query`, newest first. "
        f"Empty for fewer than {TRIGRAM_LENGTH} characters.",
    )
    next_cursor = CursorField(allow_null=True)
