from typing import Any

from drf_spectacular.generators import SchemaGenerator
from rest_framework import serializers

from deskbell.businesses.serializers import MemberSerializer
from deskbell.calls.serializers import CallLegSerializer, CallSerializer
from deskbell.core.schema import register_component
from deskbell.messaging.serializers import (
    ConversationScheduleSerializer,
    ConversationSerializer,
    TimelineEntrySerializer,
    TimelineRemovalSerializer,
    TypingSerializer,
)
from deskbell.realtime.publishing import Resource


class ResourceChangeSerializer(serializers.Serializer[Any]):
    resource = serializers.ChoiceField(Resource.choices)


class SocketEventsSerializer(serializers.Serializer[Any]):
    """The payload of each socket.io event, by event name."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {
            "call.updated": CallSerializer(),
            "conversation.typing": TypingSerializer(),
            "conversation.updated": ConversationSerializer(),
            "leg.updated": CallLegSerializer(),
            "member.updated": MemberSerializer(),
            "resource.changed": ResourceChangeSerializer(),
            "resync": serializers.DictField(help_text="Events were missed. Refetch everything."),
            "scheduled-texts.updated": ConversationScheduleSerializer(),
            "timeline.removed": TimelineRemovalSerializer(),
            "timeline.updated": TimelineEntrySerializer(),
        }


def add_socket_events(
    result: dict[str, Any], generator: SchemaGenerator, **_kwargs: object
) -> dict[str, Any]:
    register_component(result, generator, SocketEventsSerializer())
    return result
