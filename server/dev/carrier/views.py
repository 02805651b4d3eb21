"""The carrier's side of the app's media connection."""

from http import HTTPStatus
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.http import require_POST

from dev.carrier import outside
from dev.carrier.legs import filter_live_legs


@require_POST
def connect_leg(_request: HttpRequest, leg_id: UUID) -> HttpResponse:
    if not filter_live_legs(id=leg_id).exists():
        raise Http404
    outside.answer_leg(leg_id)
    return HttpResponse(status=HTTPStatus.NO_CONTENT)


@require_POST
def disconnect_leg(_request: HttpRequest, leg_id: UUID) -> HttpResponse:
    outside.hang_up(leg_id)
    return HttpResponse(status=HTTPStatus.NO_CONTENT)
