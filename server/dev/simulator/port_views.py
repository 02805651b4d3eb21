from http import HTTPStatus
from uuid import UUID

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from deskbell.core.phone_numbers import format_remote_party
from deskbell.core.validation import validate_input
from dev.carrier.ports import advance_port, list_open_ports, reject_port
from dev.simulator.views import SimulatorView


class RejectionSerializer(serializers.Serializer[None]):
    reason = serializers.CharField(
        max_length=300,
        error_messages={
            "blank": "Enter a reason",
            "max_length": "A reason has at most {max_length} characters",
        },
    )


class PortListView(SimulatorView):
    def get(self, request: Request) -> Response:
        ports = list_open_ports().values("id", "e164", "carrier", "holder_name", "state")
        return Response(
            [{**port, "number_label": format_remote_party(port["e164"])} for port in ports]
        )


class AdvanceView(SimulatorView):
    def post(self, request: Request, port_id: UUID) -> Response:
        advance_port(port_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class RejectView(SimulatorView):
    def post(self, request: Request, port_id: UUID) -> Response:
        reject_port(port_id, **validate_input(RejectionSerializer, request, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
