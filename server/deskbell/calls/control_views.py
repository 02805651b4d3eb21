"""Recording and transfers."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import get_member
from deskbell.calls import recordings, transfer_services
from deskbell.calls.serializers import CallLegSerializer, StartTransferSerializer
from deskbell.calls.views import get_visible_call
from deskbell.core.validation import validate_input


class CurrentRecordingView(APIView):
    @extend_schema(request=None, responses=CallLegSerializer)
    def put(self, request: Request, call_id: UUID) -> Response:
        """Start recording, unless the call is being recorded."""
        leg = recordings.start_call_recording(
            call_id=get_visible_call(request, call_id).id, member=get_member(request)
        )
        return Response(CallLegSerializer(leg).data)

    @extend_schema(responses={200: CallLegSerializer})
    def delete(self, request: Request, call_id: UUID) -> Response:
        """Stop recording. The audio is listed on the call a moment later."""
        leg = recordings.stop_call_recording(
            call_id=get_visible_call(request, call_id).id, member=get_member(request)
        )
        return Response(CallLegSerializer(leg).data)


class RecordingDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, call_id: UUID, recording_id: UUID) -> Response:
        recordings.delete_recording(
            call_id=get_visible_call(request, call_id).id,
            recording_id=recording_id,
            member=get_member(request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class TransferView(APIView):
    @extend_schema(request=StartTransferSerializer, responses=CallLegSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        call = get_visible_call(request, call_id)
        body = validate_input(StartTransferSerializer, request, request.data)
        leg = transfer_services.transfer_call(call_id=call.id, member=get_member(request), **body)
        return Response(CallLegSerializer(leg).data)

    @extend_schema(responses={200: CallLegSerializer})
    def delete(self, request: Request, call_id: UUID) -> Response:
        """Cancel the requester's transfer, if it has not completed."""
        leg = transfer_services.cancel_call_transfer(
            call_id=get_visible_call(request, call_id).id, member=get_member(request)
        )
        return Response(CallLegSerializer(leg).data)


class CompleteTransferView(APIView):
    @extend_schema(request=None, responses=CallLegSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """Hand the caller over. The leg stays connected if the transfer has already returned."""
        leg = transfer_services.complete_call_transfer(
            call_id=get_visible_call(request, call_id).id, member=get_member(request)
        )
        return Response(CallLegSerializer(leg).data)
