from http import HTTPStatus

from django.core.exceptions import SuspiciousOperation
from django.http import JsonResponse
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import Error
from rest_framework import status
from rest_framework.exceptions import APIException, ParseError
from rest_framework.settings import api_settings

from deskbell.core.renderers import camelize_name


class ConflictError(APIException):
    """The request is well formed, but the current state forbids it."""

    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class RequestExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        # Django raises these for too many or too large form fields. They would become a 500.
        if isinstance(exc, SuspiciousOperation):
            return ParseError("The request has too many or too large fields.")
        return super().convert_known_exceptions(exc)


class CamelCaseExceptionFormatter(ExceptionFormatter):
    """Report each error's `attr` as the client spells it, or as null when it names no field."""

    def get_errors(self) -> list[Error]:
        errors = super().get_errors()
        for error in errors:
            field_path = (error.attr or "").removesuffix(api_settings.NON_FIELD_ERRORS_KEY)
            error.attr = camelize_name(field_path.rstrip(".")) or None
        return errors


def build_error_response(status_code: HTTPStatus, code: str, detail: str) -> JsonResponse:
    """Return the API's error envelope, for an error outside a DRF view."""
    error_type = "server_error" if status.is_server_error(status_code) else "client_error"
    error = {"code": code, "detail": detail, "attr": None}
    return JsonResponse({"type": error_type, "errors": [error]}, status=status_code)
