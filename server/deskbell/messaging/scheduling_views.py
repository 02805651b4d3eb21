"""Every request here responds with all of the conversation's scheduled texts."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import get_member
from deskbell.core.validation import validate_input
from deskbell.messaging import scheduling
from deskbell.messaging.request_serializers import (
    CreateScheduledTextSerializer,
    UpdateScheduledTextSerializer,
)
from deskbell.messaging.serializers import ConversationScheduleSerializer
from deskbell.messaging.views import get_visible_conversation


def respond_with_schedule(request: Request, conversation_id: UUID) -> Response:
    conversation = get_visible_conversation(request, conversation_id)
    return Response(ConversationScheduleSerializer(conversation).data)


class ScheduledTextListView(APIView):
    @extend_schema(responses=ConversationScheduleSerializer)
    def get(self, request: Request, conversation_id: UUID) -> Response:
        return respond_with_schedule(request, conversation_id)

    @extend_schema(request=CreateScheduledTextSerializer, responses=ConversationScheduleSerializer)
    def post(self, request: Request, conversation_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        body = validate_input(CreateScheduledTextSerializer, request, request.data)
        scheduling.create_scheduled_text(
            conversation=conversation, member=get_member(request), text_id=body.pop("id"), **body
        )
        return respond_with_schedule(request, conversation_id)


class ScheduledTextDetailView(APIView):
    @extend_schema(request=UpdateScheduledTextSerializer, responses=ConversationScheduleSerializer)
    def put(self, request: Request, conversation_id: UUID, text_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        body = validate_input(UpdateScheduledTextSerializer, request, request.data)
        scheduling.update_scheduled_text(
            conversation=conversation, text_id=text_id, member=get_member(request), **body
        )
        return respond_with_schedule(request, conversation_id)

    @extend_schema(responses={200: ConversationScheduleSerializer})
    def delete(self, request: Request, conversation_id: UUID, text_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        scheduling.cancel_scheduled_text(conversation=conversation, text_id=text_id)
        return respond_with_schedule(request, conversation_id)


class SendNowView(APIView):
    @extend_schema(request=None, responses=ConversationScheduleSerializer)
    def post(self, request: Request, conversation_id: UUID, text_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        scheduling.send_scheduled_text_now(
            conversation=conversation, text_id=text_id, member=get_member(request)
        )
        return respond_with_schedule(request, conversation_id)
