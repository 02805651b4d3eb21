import mimetypes
from http import HTTPStatus

from django.core import signing
from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.http import require_safe
from werkzeug.http import parse_range_header

from deskbell.core.errors import build_error_response
from deskbell.core.media import EXPIRY_STEP_SECONDS, read_media_token
from deskbell.core.readiness import list_failed_checks

mimetypes.add_type("audio/mp4", ".m4a")


@require_safe
def get_health(_request: HttpRequest) -> HttpResponse:
    return JsonResponse({"status": "ok"})


@require_safe
def get_readiness(_request: HttpRequest) -> HttpResponse:
    if failed_checks := list_failed_checks():
        body = {"status": "unavailable", "failedChecks": failed_checks}
        return JsonResponse(body, status=HTTPStatus.SERVICE_UNAVAILABLE)
    return JsonResponse({"status": "ok"})


def respond_bad_request(_request: HttpRequest, exception: Exception) -> HttpResponse:
    detail = "The request has an unknown host, or too many query parameters."
    return build_error_response(HTTPStatus.BAD_REQUEST, "bad_request", detail)


def respond_not_found(_request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(HTTPStatus.NOT_FOUND, "not_found", "Not found.")


@require_safe
def serve_media(request: HttpRequest, token: str, file_name: str) -> HttpResponse:
    """Serve the file that `token` names. FileResponse ignores Range, which iOS playback needs."""
    try:
        storage_name = read_media_token(token)
        size = default_storage.size(storage_name)
    except (signing.BadSignature, FileNotFoundError) as error:
        raise Http404 from error

    response = HttpResponse(
        content_type=mimetypes.guess_type(storage_name)[0] or "application/octet-stream",
        headers={
            "Accept-Ranges": "bytes",
            "Cache-Control": f"private, max-age={EXPIRY_STEP_SECONDS}",
        },
    )
    start, stop = 0, size
    if requested_range := parse_range_header(request.headers.get("Range")):
        bounds = requested_range.range_for_length(size)
        if bounds is None:
            return HttpResponse(
                status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
                headers={"Content-Range": f"bytes */{size}"},
            )
        start, stop = bounds
        response.status_code = HTTPStatus.PARTIAL_CONTENT
        response["Content-Range"] = f"bytes {start}-{stop - 1}/{size}"

    with default_storage.open(storage_name) as file:
        file.seek(start)
        response.content = file.read(stop - start)
    response["Content-Length"] = stop - start
    return response
