from rest_framework import serializers

from deskbell.businesses.fields import INPUT_ERROR_CODES, NameField
from deskbell.messaging.fields import MessageBodyField
from deskbell.saved_replies.models import SavedReply


class SavedReplySerializer(serializers.Serializer[SavedReply]):
    id = serializers.UUIDField(read_only=True)
    title = NameField(blank_message="Enter a title")
    body = MessageBodyField(error_messages=dict.fromkeys(INPUT_ERROR_CODES, "Enter a message"))
