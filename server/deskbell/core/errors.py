from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.types import Error
from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.settings import api_settings

from deskbell.core.renderers import camelize_name


class ConflictError(APIException):
    """The request is well formed, but the current state forbids it."""

    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class CamelCaseExceptionFormatter(ExceptionFormatter):
    """Report each error's `attr` as the client spells it, or as null when it names no field."""

    def get_errors(self) -> list[Error]:
        errors = super().get_errors()
        for error in errors:
            field_path = (error.attr or "").removesuffix(api_settings.NON_FIELD_ERRORS_KEY)
            error.attr = camelize_name(field_path.rstrip(".")) or None
        return errors
