from http import HTTPStatus
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.core.validation import validate_input
from dev.carrier import outside
from dev.carrier.faults import FAULTS_BY_METHOD, set_fault
from dev.carrier.legs import filter_live_legs
from dev.models import CarrierFault, CarrierLeg
from dev.simulator import serializers
from dev.simulator.payloads import describe_call, list_numbers, list_pushes


class SimulatorView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class OverviewView(SimulatorView):
    def get(self, request: Request) -> Response:
        outbound_legs = filter_live_legs(kind=CarrierLeg.Kind.OUTBOUND)
        faults = CarrierFault.objects.order_by("id")
        return Response(
            {
                "numbers": list_numbers(),
                "outbound_calls": [describe_call(leg) for leg in outbound_legs],
                "pushes": list_pushes(),
                "faults": serializers.FaultSerializer(faults, many=True).data,
                "fault_options": [
                    {"method": method, "faults": names}
                    for method, names in FAULTS_BY_METHOD.items()
                ],
            }
        )


class CallListView(SimulatorView):
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.PlaceCallSerializer, request, request.data)
        return _respond_with_call(outside.place_call(**fields))


class CallView(SimulatorView):
    def get(self, request: Request, leg_id: UUID) -> Response:
        return _respond_with_call(leg_id)


class KeysView(SimulatorView):
    def post(self, request: Request, leg_id: UUID) -> Response:
        fields = validate_input(serializers.PressKeysSerializer, request, request.data)
        for digit in fields["digits"]:
            outside.press_key(leg_id, digit)
        return _respond_with_call(leg_id)


class AnswerView(SimulatorView):
    def post(self, request: Request, leg_id: UUID) -> Response:
        outside.answer_leg(leg_id)
        return _respond_with_call(leg_id)


class HangUpView(SimulatorView):
    def post(self, request: Request, leg_id: UUID) -> Response:
        outside.hang_up(leg_id)
        return _respond_with_call(leg_id)


class SpeechView(SimulatorView):
    parser_classes = [MultiPartParser]

    def post(self, request: Request, leg_id: UUID) -> Response:
        fields = validate_input(serializers.SpeechSerializer, request, request.data)
        leg = get_object_or_404(CarrierLeg, id=leg_id)
        outside.speak_audio(leg.id, fields["audio"].read())
        return _respond_with_call(leg_id)


class FaultView(SimulatorView):
    def put(self, request: Request) -> Response:
        set_fault(**validate_input(serializers.FaultSerializer, request, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


def _respond_with_call(leg_id: UUID) -> Response:
    return Response(describe_call(get_object_or_404(CarrierLeg, id=leg_id)))
