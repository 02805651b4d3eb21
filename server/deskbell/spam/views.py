from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import get_member
from deskbell.core.query_serializers import PageQuerySerializer
from deskbell.core.serialization import serialize_instance
from deskbell.core.validation import validate_input
from deskbell.spam.blocking import find_block
from deskbell.spam.selectors import get_blocked_number_page
from deskbell.spam.serializers import (
    BlockedNumberPageSerializer,
    BlockQuerySerializer,
    BlockStatusSerializer,
    RemoteListSerializer,
)
from deskbell.spam.services import mark_spam, unblock_remotes


class BlockedNumberListView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=BlockedNumberPageSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request, request.query_params)
        page = get_blocked_number_page(get_member(request).business_id, query.get("cursor"))
        return Response(serialize_instance(BlockedNumberPageSerializer, page))

    @extend_schema(request=RemoteListSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mark `remotes` as spam for the whole business."""
        body = validate_input(RemoteListSerializer, request, request.data)
        mark_spam(member=get_member(request), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class UnblockView(APIView):
    @extend_schema(request=RemoteListSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = validate_input(RemoteListSerializer, request, request.data)
        unblock_remotes(member=get_member(request), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BlockStatusView(APIView):
    @extend_schema(parameters=[BlockQuerySerializer], responses=BlockStatusSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(BlockQuerySerializer, request, request.query_params)
        block = find_block(get_member(request).business_id, query["remote"])
        return Response(serialize_instance(BlockStatusSerializer, {"block": block}))
