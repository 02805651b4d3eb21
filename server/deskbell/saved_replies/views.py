from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import get_member
from deskbell.core.validation import validate_input
from deskbell.saved_replies.models import SavedReply
from deskbell.saved_replies.serializers import SavedReplySerializer
from deskbell.saved_replies.services import delete_reply, save_reply


def list_replies(request: Request) -> QuerySet[SavedReply]:
    return SavedReply.objects.filter(business_id=get_member(request).business_id)


class SavedReplyListView(APIView):
    @extend_schema(responses=SavedReplySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(list(list_replies(request).values("id", "title", "body")))

    @extend_schema(request=SavedReplySerializer, responses={201: SavedReplySerializer})
    def post(self, request: Request) -> Response:
        reply = SavedReply(business_id=get_member(request).business_id)
        save_reply(reply=reply, **validate_input(SavedReplySerializer, request, request.data))
        return Response(SavedReplySerializer(reply).data, status=status.HTTP_201_CREATED)


class SavedReplyDetailView(APIView):
    @extend_schema(request=SavedReplySerializer, responses=SavedReplySerializer)
    def put(self, request: Request, reply_id: UUID) -> Response:
        reply = get_object_or_404(list_replies(request), pk=reply_id)
        save_reply(reply=reply, **validate_input(SavedReplySerializer, request, request.data))
        return Response(SavedReplySerializer(reply).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, reply_id: UUID) -> Response:
        delete_reply(reply=get_object_or_404(list_replies(request), pk=reply_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
