from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import IsOwner, get_member
from deskbell.core.validation import validate_input
from deskbell.phone_numbers.port_payments import pay_for_port
from deskbell.phone_numbers.port_serializers import (
    PortResubmissionSerializer,
    PortSerializer,
    PortSubmissionSerializer,
)
from deskbell.phone_numbers.ports import PortDetails, delete_port, resubmit_port, submit_port
from deskbell.phone_numbers.selectors import list_submitted_ports


class PortListView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=PortSerializer(many=True))
    def get(self, request: Request) -> Response:
        ports = list_submitted_ports(get_member(request).business_id).order_by("created_at")
        ports = ports.select_related("number__subscription").prefetch_related("timeline")
        return Response(PortSerializer(ports, many=True).data)

    @extend_schema(request=PortSubmissionSerializer, responses={201: PortSerializer})
    def post(self, request: Request) -> Response:
        body = validate_input(PortSubmissionSerializer, request, request.data)
        port = submit_port(business_id=get_member(request).business_id, details=PortDetails(**body))
        return Response(PortSerializer(port).data, status=status.HTTP_201_CREATED)


class PortDetailView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=PortSerializer)
    def get(self, request: Request, port_id: UUID) -> Response:
        port = get_object_or_404(list_submitted_ports(get_member(request).business_id), pk=port_id)
        return Response(PortSerializer(port).data)

    @extend_schema(request=PortResubmissionSerializer, responses=PortSerializer)
    def put(self, request: Request, port_id: UUID) -> Response:
        """Resubmit a rejected port."""
        body = validate_input(PortResubmissionSerializer, request, request.data)
        port = resubmit_port(
            business_id=get_member(request).business_id,
            port_id=port_id,
            details=PortDetails(**body),
        )
        return Response(PortSerializer(port).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, port_id: UUID) -> Response:
        """Remove a rejected port."""
        delete_port(business_id=get_member(request).business_id, port_id=port_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PortPaymentView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=None, responses=PortSerializer)
    def post(self, request: Request, port_id: UUID) -> Response:
        """Put the port's number into a free paid slot. Without one, the response is a 402."""
        port = pay_for_port(business_id=get_member(request).business_id, port_id=port_id)
        return Response(PortSerializer(port).data)
