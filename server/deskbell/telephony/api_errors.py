from collections.abc import Iterator
from contextlib import contextmanager

from rest_framework import status
from rest_framework.exceptions import APIException

from deskbell.core.database import release_connection
from deskbell.core.errors import ConflictError
from deskbell.telephony.provider import (
    LegEndedError,
    ProviderRefusedError,
    ProviderTimeoutError,
    TelephonyProvider,
    get_telephony_provider,
)


class GatewayTimeoutError(APIException):
    status_code = status.HTTP_504_GATEWAY_TIMEOUT
    default_code = "provider_timeout"
    default_detail = "The phone network took too long to respond. Try again."


@contextmanager
def use_provider_in_request() -> Iterator[TelephonyProvider]:
    """Yield the provider with no database connection held, and turn its errors into responses."""
    release_connection()
    try:
        yield get_telephony_provider()
    except ProviderRefusedError as error:
        raise ConflictError(error.reason, code="provider_refused") from error
    except ProviderTimeoutError as error:
        raise GatewayTimeoutError from error
    except LegEndedError as error:
        raise ConflictError("This call has ended.", code="call_ended") from error
