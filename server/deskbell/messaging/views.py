from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import get_member
from deskbell.core.serialization import serialize_instance
from deskbell.core.validation import validate_input
from deskbell.messaging import request_serializers as requests
from deskbell.messaging import selectors, serializers, services
from deskbell.messaging.attachments import upload_photo
from deskbell.messaging.consent_changes import opt_out_customer
from deskbell.messaging.models import Conversation
from deskbell.messaging.timeline_pages import get_timeline_page
from deskbell.messaging.unread import mark_read, mark_unread
from deskbell.phone_numbers.selectors import list_accessible_numbers


def get_visible_conversation(request: Request, conversation_id: UUID) -> Conversation:
    conversations = selectors.list_visible_conversations(get_member(request))
    return get_object_or_404(conversations, pk=conversation_id)


def respond_with_conversation(request: Request, conversation_id: UUID) -> Response:
    conversations = selectors.list_conversations_with_unread_state(get_member(request))
    conversation = get_object_or_404(conversations, pk=conversation_id)
    return Response(serialize_instance(serializers.ConversationSerializer, conversation))


class ConversationListView(APIView):
    @extend_schema(
        operation_id="conversations_list",
        parameters=[requests.InboxQuerySerializer],
        responses=serializers.ConversationPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(requests.InboxQuerySerializer, request, request.query_params)
        page = selectors.get_inbox_page(
            get_member(request),
            inbox_filter=query["filter"],
            number_id=query.get("number_id"),
            cursor=query.get("cursor"),
        )
        return Response(serialize_instance(serializers.ConversationPageSerializer, page))

    @extend_schema(
        request=requests.OpenConversationSerializer, responses=serializers.ConversationSerializer
    )
    def post(self, request: Request) -> Response:
        """Return the conversation between a business number and `to`, creating it if needed."""
        body = validate_input(requests.OpenConversationSerializer, request, request.data)
        numbers = list_accessible_numbers(get_member(request))
        conversation_id = services.open_conversation(
            number=get_object_or_404(numbers, pk=body["number_id"]), remote=body["to"]
        )
        return respond_with_conversation(request, conversation_id)


class InboxSummaryView(APIView):
    @extend_schema(responses=serializers.InboxSummarySerializer)
    def get(self, request: Request) -> Response:
        unread_count = selectors.count_unread_conversations(get_member(request))
        return Response(
            serialize_instance(serializers.InboxSummarySerializer, {"unread_count": unread_count})
        )


class ConversationDetailView(APIView):
    @extend_schema(responses=serializers.ConversationSerializer)
    def get(self, request: Request, conversation_id: UUID) -> Response:
        return respond_with_conversation(request, conversation_id)


class TimelineView(APIView):
    @extend_schema(
        parameters=[requests.TimelineQuerySerializer], responses=serializers.TimelinePageSerializer
    )
    def get(self, request: Request, conversation_id: UUID) -> Response:
        conversations = selectors.list_visible_conversations(get_member(request))
        get_object_or_404(conversations.only("id"), pk=conversation_id)
        query = validate_input(requests.TimelineQuerySerializer, request, request.query_params)
        page = get_timeline_page(conversation_id, **query)
        return Response(serialize_instance(serializers.TimelinePageSerializer, page))


class ReadView(APIView):
    @extend_schema(
        request=requests.MarkReadSerializer, responses=serializers.ConversationSerializer
    )
    def post(self, request: Request, conversation_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        body = validate_input(requests.MarkReadSerializer, request, request.data)
        mark_read(conversation=conversation, member=get_member(request), **body)
        return respond_with_conversation(request, conversation_id)


class UnreadView(APIView):
    @extend_schema(request=None, responses=serializers.ConversationSerializer)
    def post(self, request: Request, conversation_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        mark_unread(conversation=conversation, member=get_member(request))
        return respond_with_conversation(request, conversation_id)


class OptOutView(APIView):
    @extend_schema(request=None, responses=serializers.ConversationSerializer)
    def post(self, request: Request, conversation_id: UUID) -> Response:
        """Opt the customer out. Only the customer can opt back in."""
        conversation = get_visible_conversation(request, conversation_id)
        opt_out_customer(conversation=conversation, member=get_member(request))
        return respond_with_conversation(request, conversation_id)


class MessageListView(APIView):
    @extend_schema(
        request=requests.SendMessageSerializer,
        responses={201: serializers.TimelineEntrySerializer},
    )
    def post(self, request: Request, conversation_id: UUID) -> Response:
        conversation = get_visible_conversation(request, conversation_id)
        body = validate_input(requests.SendMessageSerializer, request, request.data)
        entry = services.send_message(
            message_id=body["id"],
            conversation=conversation,
            member=get_member(request),
            body=body["body"],
            attachment_ids=body["attachment_ids"],
        )
        return Response(
            serialize_instance(serializers.TimelineEntrySerializer, entry), status.HTTP_201_CREATED
        )


class MessageDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, conversation_id: UUID, message_id: UUID) -> Response:
        """Delete a failed text."""
        conversation = get_visible_conversation(request, conversation_id)
        services.delete_failed_message(conversation=conversation, message_id=message_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RetryMessageView(APIView):
    @extend_schema(request=None, responses=serializers.TimelineEntrySerializer)
    def post(self, request: Request, conversation_id: UUID, message_id: UUID) -> Response:
        """Remove a failed text, and return the new one that replaces it."""
        entry = services.retry_message(
            conversation=get_visible_conversation(request, conversation_id),
            message_id=message_id,
            member=get_member(request),
        )
        return Response(serialize_instance(serializers.TimelineEntrySerializer, entry))


class AttachmentListView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        request=requests.UploadPhotoSerializer, responses={201: serializers.AttachmentSerializer}
    )
    def post(self, request: Request) -> Response:
        """Upload a photo, to be sent within a day by its id."""
        body = validate_input(requests.UploadPhotoSerializer, request, request.data)
        attachment = upload_photo(member=get_member(request), upload=body["photo"])
        return Response(
            serialize_instance(serializers.AttachmentSerializer, attachment),
            status.HTTP_201_CREATED,
        )
