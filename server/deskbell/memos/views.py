from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.models import Member
from deskbell.businesses.permissions import get_member
from deskbell.calls.selectors import list_visible_calls
from deskbell.contacts.models import Contact
from deskbell.core.pagination import get_page
from deskbell.core.query_serializers import PageQuerySerializer
from deskbell.core.serialization import serialize_instance
from deskbell.core.validation import validate_input
from deskbell.memos import selectors, services
from deskbell.memos.models import Memo
from deskbell.memos.serializers import (
    MemoCreateSerializer,
    MemoOperationSerializer,
    MemoPageSerializer,
    MemoResultSerializer,
    MemoUpdateSerializer,
)


def _build_page_response(request: Request, memos: QuerySet[Memo]) -> Response:
    query = validate_input(PageQuerySerializer, request, request.query_params)
    page = get_page(memos, key_field="created_at", cursor=query.get("cursor"))
    return Response(serialize_instance(MemoPageSerializer, page))


def _build_result_response(member: Member, memo_id: UUID) -> Response:
    memo = selectors.find_visible_memo(member, memo_id)
    return Response(serialize_instance(MemoResultSerializer, {"memo": memo}))


class ContactMemoListView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=MemoPageSerializer)
    def get(self, request: Request, contact_id: UUID) -> Response:
        """List a contact's memos, newest first."""
        business_id = get_member(request).business_id
        get_object_or_404(Contact, business_id=business_id, pk=contact_id)
        memos = selectors.list_memos(business_id).filter(contact_id=contact_id)
        return _build_page_response(request, memos)


class CallMemoListView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=MemoPageSerializer)
    def get(self, request: Request, call_id: UUID) -> Response:
        """List a call's memos, newest first."""
        member = get_member(request)
        get_object_or_404(list_visible_calls(member).only("id"), pk=call_id)
        memos = selectors.list_memos(member.business_id).filter(call_id=call_id)
        return _build_page_response(request, memos)


class MemoCreateView(APIView):
    @extend_schema(request=MemoCreateSerializer, responses=MemoResultSerializer)
    def post(self, request: Request) -> Response:
        """Add a memo to a contact or a call. A call with an unknown number gains a contact."""
        body = validate_input(MemoCreateSerializer, request, request.data)
        member = get_member(request)
        services.create_memo(member=member, **body)
        return _build_result_response(member, body["memo_id"])


class MemoDetailView(APIView):
    @extend_schema(request=MemoUpdateSerializer, responses=MemoResultSerializer)
    def put(self, request: Request, memo_id: UUID) -> Response:
        body = validate_input(MemoUpdateSerializer, request, request.data)
        member = get_member(request)
        services.update_memo(member=member, memo_id=memo_id, **body)
        return _build_result_response(member, memo_id)

    @extend_schema(parameters=[MemoOperationSerializer], responses={204: None})
    def delete(self, request: Request, memo_id: UUID) -> Response:
        query = validate_input(MemoOperationSerializer, request, request.query_params)
        services.delete_memo(member=get_member(request), memo_id=memo_id, **query)
        return Response(status=status.HTTP_204_NO_CONTENT)
