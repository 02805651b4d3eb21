import mimetypes
from pathlib import Path

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.http import require_safe


@require_safe
def serve_file(_request: HttpRequest, directory: Path, file_name: str) -> HttpResponse:
    """Serve a small file whole: Django's static view streams, which logs a warning under ASGI."""
    path = (directory / file_name).resolve()
    if not (path.is_relative_to(directory.resolve()) and path.is_file()):
        raise Http404
    return HttpResponse(path.read_bytes(), content_type=mimetypes.guess_type(path)[0])
