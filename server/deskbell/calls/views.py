from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.accounts.authentication import get_device
from deskbell.businesses.permissions import get_member
from deskbell.calls import selectors, services
from deskbell.calls.models import Call
from deskbell.calls.search import search_calls
from deskbell.calls.serializers import (
    CallDetailSerializer,
    CallLegSerializer,
    CallPageSerializer,
    CallQuerySerializer,
    CallSummarySerializer,
    DtmfSerializer,
    PlaceCallSerializer,
)
from deskbell.calls.voicemails import mark_voicemail_heard
from deskbell.contacts.models import prefetch_contacts
from deskbell.core.serialization import serialize_instance
from deskbell.core.validation import validate_input
from deskbell.phone_numbers.selectors import list_accessible_numbers

SNAPSHOT_SIZE = 200


def get_visible_call(request: Request, call_id: UUID) -> Call:
    return get_object_or_404(selectors.list_visible_calls(get_member(request)), pk=call_id)


class CallListView(APIView):
    @extend_schema(
        operation_id="calls_list", parameters=[CallQuerySerializer], responses=CallPageSerializer
    )
    def get(self, request: Request) -> Response:
        query = validate_input(CallQuerySerializer, request, request.query_params)
        member = get_member(request)
        calls = selectors.filter_calls(
            selectors.list_visible_calls(member),
            call_filter=query["filter"],
            number_id=query.get("number_id"),
        )
        calls = search_calls(calls, business_id=member.business_id, query=query["query"])
        page = selectors.get_call_page(calls, cursor=query.get("cursor"))
        prefetch_contacts(page.results)
        return Response(serialize_instance(CallPageSerializer, page))

    @extend_schema(request=PlaceCallSerializer, responses={201: CallLegSerializer})
    def post(self, request: Request) -> Response:
        body = validate_input(PlaceCallSerializer, request, request.data)
        member = get_member(request)
        leg = services.place_call(
            call_id=body["id"],
            member=member,
            device_id=get_device(request).device_id,
            number=get_object_or_404(list_accessible_numbers(member), pk=body["number_id"]),
            remote=body["to"],
        )
        return Response(serialize_instance(CallLegSerializer, leg), status=status.HTTP_201_CREATED)


class CallSnapshotView(APIView):
    @extend_schema(responses=CallPageSerializer)
    def get(self, request: Request) -> Response:
        """List the newest 200 calls, for offline use. `nextCursor` is null if that is all."""
        calls = selectors.list_visible_calls(get_member(request))
        page = selectors.get_call_page(calls, cursor=None, size=SNAPSHOT_SIZE)
        prefetch_contacts(page.results)
        return Response(serialize_instance(CallPageSerializer, page))


class LiveCallsView(APIView):
    @extend_schema(responses=CallLegSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the requester's ringing and connected legs, oldest first."""
        legs = selectors.list_live_legs(get_member(request))
        return Response(CallLegSerializer(legs, many=True).data)


class CallSummaryView(APIView):
    @extend_schema(responses=CallSummarySerializer)
    def get(self, request: Request) -> Response:
        unseen_count = selectors.count_unseen_calls(get_member(request))
        return Response(serialize_instance(CallSummarySerializer, {"unseen_count": unseen_count}))


class CallsSeenView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.mark_calls_seen(member=get_member(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CallDetailView(APIView):
    @extend_schema(responses=CallDetailSerializer)
    def get(self, request: Request, call_id: UUID) -> Response:
        calls = selectors.list_visible_calls(get_member(request))
        call = get_object_or_404(selectors.select_serialized_fields(calls), pk=call_id)
        return Response(serialize_instance(CallDetailSerializer, call))


class AnswerCallView(APIView):
    @extend_schema(request=None, responses=CallLegSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """Claim a ringing call. The leg is `connecting` for the one winner, and else `ended`."""
        leg = services.answer_call(
            call_id=get_visible_call(request, call_id).id,
            member=get_member(request),
            device_id=get_device(request).device_id,
        )
        return Response(serialize_instance(CallLegSerializer, leg))


class HangUpCallView(APIView):
    @extend_schema(request=None, responses=CallLegSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """End the requester's leg."""
        leg = services.hang_up_call(
            call_id=get_visible_call(request, call_id).id, member=get_member(request)
        )
        return Response(serialize_instance(CallLegSerializer, leg))


class DeclineCallView(APIView):
    @extend_schema(request=None, responses=CallLegSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """End the requester's leg, unless one of their devices has answered it."""
        leg = services.decline_call(
            call_id=get_visible_call(request, call_id).id, member=get_member(request)
        )
        return Response(serialize_instance(CallLegSerializer, leg))


class DtmfView(APIView):
    @extend_schema(request=DtmfSerializer, responses={204: None})
    def post(self, request: Request, call_id: UUID) -> Response:
        call = get_visible_call(request, call_id)
        body = validate_input(DtmfSerializer, request, request.data)
        services.send_dtmf(call=call, member=get_member(request), digit=body["digit"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class VoicemailHeardView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, call_id: UUID) -> Response:
        mark_voicemail_heard(call_id=get_visible_call(request, call_id).id)
        return Response(status=status.HTTP_204_NO_CONTENT)
