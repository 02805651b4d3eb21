"""The carrier's side of the app's media connection, and its spam list."""

from http import HTTPStatus
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.http import require_POST

from deskbell.spam.tasks import sync_spam_reports
from dev.carrier import outside
from dev.carrier.legs import filter_live_legs
from dev.carrier.spam import set_report_count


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


@require_POST
def report_spam(_request: HttpRequest, caller_id: str, report_count: int) -> HttpResponse:
    """Set the `report_count` of `caller_id`, and sync without waiting for the scheduled task."""
    set_report_count(caller_id, report_count)
    sync_spam_reports()
    return HttpResponse(status=HTTPStatus.NO_CONTENT)
