"""Responses and socket payloads."""

from typing import Any

from rest_framework import serializers

from deskbell.calls.models import Call
from deskbell.calls.serializers import VoicemailSerializer
from deskbell.contacts.serializers import ContactSummarySerializer
from deskbell.core.fields import MediaUrlField
from deskbell.core.pagination import CursorField
from deskbell.messaging.models import (
    Attachment,
    Conversation,
    Message,
    ScheduledText,
    TeamNote,
    TimelineEntry,
)
from deskbell.messaging.summaries import PreviewKind


class PreviewSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(PreviewKind.choices)
    text = serializers.CharField()
    attachment_count = serializers.IntegerField()
    is_failed = serializers.BooleanField()
    author_id = serializers.UUIDField(allow_null=True, help_text="Null when it came in.")
    duration_sec = serializers.IntegerField()


class ConversationSerializer(serializers.ModelSerializer[Conversation]):
    number_id = serializers.UUIDField()
    contact = ContactSummarySerializer(allow_null=True)
    assignee_id = serializers.UUIDField(allow_null=True)
    preview = PreviewSerializer(allow_null=True)
    first_unread_at = serializers.DateTimeField(allow_null=True)

    class Meta:
        model = Conversation
        fields = read_only_fields = [
            "id",
            "version",
            "number_id",
            "remote",
            "contact",
            "can_reply",
            "is_opted_out",
            "last_activity_at",
            "preview",
            "inbound_count",
            "unread_count",
            "first_unread_at",
            "activity_count",
            "is_done",
            "is_spam",
            "assignee_id",
            "waiting_since",
            "next_scheduled_at",
            "has_text_to_review",
        ]


class ConversationPageSerializer(serializers.Serializer[Any]):
    results = ConversationSerializer(many=True)
    next_cursor = CursorField(allow_null=True)


class InboxSummarySerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField(help_text="Unread conversations, up to 100.")


class AttachmentSerializer(serializers.ModelSerializer[Attachment]):
    url = MediaUrlField(source="file", allow_null=True)
    thumbnail_url = MediaUrlField(source="thumbnail", allow_null=True)

    class Meta:
        model = Attachment
        fields = read_only_fields = [
            "id",
            "state",
            "file_name",
            "size_bytes",
            "width",
            "height",
            "url",
            "thumbnail_url",
        ]


class MessageSerializer(serializers.ModelSerializer[Message]):
    direction = serializers.ChoiceField(Message.Direction.choices)
    attachments = AttachmentSerializer(source="attachment_list", many=True)

    class Meta:
        model = Message
        fields = read_only_fields = [
            "direction",
            "origin",
            "body",
            "attachments",
            "state",
            "failure_reason",
            "is_possible_opt_out",
        ]


class TimelineCallSerializer(serializers.ModelSerializer[Call]):
    is_answered = serializers.SerializerMethodField()
    voicemail = VoicemailSerializer(allow_null=True)

    class Meta:
        model = Call
        fields = read_only_fields = [
            "direction",
            "state",
            "is_answered",
            "duration_sec",
            "voicemail",
        ]

    def get_is_answered(self, call: Call) -> bool:
        return call.answered_at is not None


class TeamNoteSerializer(serializers.ModelSerializer[TeamNote]):
    class Meta:
        model = TeamNote
        fields = read_only_fields = ["body", "mentioned_ids"]


class TimelineEntrySerializer(serializers.ModelSerializer[TimelineEntry]):
    """`id` is also the id of the entry's message, call or note."""

    conversation_id = serializers.UUIDField()
    actor_id = serializers.UUIDField(allow_null=True, help_text="The member behind the entry.")
    actor_name = serializers.CharField(source="actor.display_name", allow_null=True)
    message = MessageSerializer(allow_null=True)
    call = TimelineCallSerializer(allow_null=True)
    note = TeamNoteSerializer(allow_null=True)
    assignee_id = serializers.UUIDField(allow_null=True)
    assignee_name = serializers.CharField(source="assignee.display_name", allow_null=True)

    class Meta:
        model = TimelineEntry
        fields = read_only_fields = [
            "id",
            "conversation_id",
            "version",
            "kind",
            "occurred_at",
            "actor_id",
            "actor_name",
            "message",
            "call",
            "note",
            "assignee_id",
            "assignee_name",
        ]


class TimelinePageSerializer(serializers.Serializer[Any]):
    results = TimelineEntrySerializer(many=True)
    next_cursor = CursorField(allow_null=True, help_text="Pass as `cursor` for older entries.")
    previous_cursor = CursorField(allow_null=True, help_text="Pass as `after` for newer entries.")


class TimelineRemovalSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()


class TypingSerializer(serializers.Serializer[Any]):
    conversation_id = serializers.UUIDField()
    member_id = serializers.UUIDField()


class ScheduledTextSerializer(serializers.ModelSerializer[ScheduledText]):
    author_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = ScheduledText
        fields = read_only_fields = [
            "id",
            "author_id",
            "body",
            "send_at",
            "sends_regardless",
            "state",
            "review_reason",
        ]


class ConversationScheduleSerializer(serializers.Serializer[Conversation]):
    conversation_id = serializers.UUIDField(source="id")
    version = serializers.IntegerField()
    texts = ScheduledTextSerializer(source="scheduled_texts", many=True)
