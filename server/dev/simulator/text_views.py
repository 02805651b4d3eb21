from http import HTTPStatus
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.views.decorators.http import require_safe
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from deskbell.core.phone_numbers import normalize_remote_party
from deskbell.core.validation import validate_input
from deskbell.phone_numbers.selectors import list_held_numbers
from dev.carrier.texts import TextFile, set_outcome
from dev.demo.texts import fill_conversation
from dev.models import CustomerFile
from dev.simulator import serializers
from dev.simulator.threads import describe_thread, send_text
from dev.simulator.views import SimulatorView


class ThreadView(SimulatorView):
    parser_classes = [CamelCaseMultiPartParser]

    def get(self, request: Request) -> Response:
        fields = validate_input(serializers.ThreadSerializer, request, request.query_params)
        return Response(describe_thread(**fields))

    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.SendTextSerializer, request, request.data)
        files = [
            TextFile(file.name, file.content_type, file.read()) for file in fields.pop("files")
        ]
        send_text(**fields, files=files)
        return Response(status=HTTPStatus.NO_CONTENT)


class OutcomeView(SimulatorView):
    def put(self, request: Request) -> Response:
        fields = validate_input(serializers.OutcomeSerializer, request, request.data)
        set_outcome(normalize_remote_party(fields["sender"]), fields["outcome"])
        return Response(status=HTTPStatus.NO_CONTENT)


class HistoryView(SimulatorView):
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.FillThreadSerializer, request, request.data)
        number = get_object_or_404(list_held_numbers(), e164=fields["business_number"])
        fill_conversation(number, normalize_remote_party(fields["sender"]), count=fields["count"])
        return Response(status=HTTPStatus.NO_CONTENT)


@require_safe
def serve_customer_file(_request: HttpRequest, file_id: UUID) -> HttpResponse:
    """Serve the file as a download, so that an uploaded page never runs on the API's origin."""
    file = get_object_or_404(CustomerFile, id=file_id)
    response = HttpResponse(bytes(file.content), content_type=file.content_type)
    response["Content-Disposition"] = "attachment"
    return response
