from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import get_member
from deskbell.core.validation import validate_input
from deskbell.messaging import notes, teamwork
from deskbell.messaging.request_serializers import (
    AddNoteSerializer,
    AssignSerializer,
    MarkDoneSerializer,
)
from deskbell.messaging.serializers import ConversationSerializer, TimelineEntrySerializer
from deskbell.messaging.views import get_visible_conversation, respond_with_conversation


class DoneView(APIView):
    @extend_schema(request=MarkDoneSerializer, responses=ConversationSerializer)
    def post(self, request: Request, conversation_id: UUID) -> Response:
        """Mark done. `isDone` stays false if the customer has been active in the meantime."""
        conversation = get_visible_conversation(request, conversation_id)
        body = validate_input(MarkDoneSerializer, request, request.data)
        teamwork.mark_done(conversation=conversation, member=get_member(request), **body)
        return respond_with_conversation(request, conversation_id)


class ReopenView(APIView):
    @extend_schema(request=None, responses=ConversationSerializer)
    def post(self, request: Request, conversation_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        teamwork.reopen_conversation(conversation=conversation, member=get_member(request))
        return respond_with_conversation(request, conversation_id)


class AssigneeView(APIView):
    @extend_schema(request=AssignSerializer, responses=ConversationSerializer)
    def put(self, request: Request, conversation_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        body = validate_input(AssignSerializer, request, request.data)
        teamwork.assign_conversation(conversation=conversation, member=get_member(request), **body)
        return respond_with_conversation(request, conversation_id)


class TypingView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, conversation_id: UUID) -> Response:
        """Tell teammates that the requester is replying. Their indicators expire by themselves."""
        conversation = get_visible_conversation(request, conversation_id)
        teamwork.publish_typing(conversation=conversation, member=get_member(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class NoteListView(APIView):
    @extend_schema(request=AddNoteSerializer, responses={201: TimelineEntrySerializer})
    def post(self, request: Request, conversation_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        body = validate_input(AddNoteSerializer, request, request.data)
        entry = notes.add_note(
            note_id=body.pop("id"), conversation=conversation, member=get_member(request), **body
        )
        return Response(TimelineEntrySerializer(entry).data, status.HTTP_201_CREATED)


class NoteDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, conversation_id: UUID, note_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        notes.delete_note(conversation=conversation, note_id=note_id, member=get_member(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
