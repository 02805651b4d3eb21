"""What an owner does with a port: submit it, resubmit it after a rejection, or remove it."""

from dataclasses import dataclass, field, replace
from uuid import UUID, uuid4

from cryptography.fernet import Fernet
from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables
from rest_framework.exceptions import ValidationError

from deskbell.businesses.locks import lock_business
from deskbell.core.errors import ConflictError
from deskbell.phone_numbers.models import NumberOrder, PortRequest
from deskbell.phone_numbers.port_locks import find_locked_port, get_locked_port_or_404
from deskbell.phone_numbers.port_numbers import delete_port_number
from deskbell.phone_numbers.port_states import advance_port, confirm_port, start_port
from deskbell.phone_numbers.selectors import list_held_numbers, list_open_ports
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.telephony.api_errors import use_provider_in_request
from deskbell.telephony.provider import PortSubmission, ProviderRefusedError


@dataclass(frozen=True)
class PortDetails:
    e164: str
    carrier: str
    account_number: str
    holder_name: str
    # In a resubmission, empty means the stored PIN.
    pin: str = field(default="", repr=False)


@sensitive_variables()
def submit_port(*, business_id: UUID, details: PortDetails) -> PortRequest:
    """Submit a port. A retry after a timeout or a lost response reuses the same submission id."""
    with transaction.atomic():
        lock_business(business_id)
        port = list_open_ports().filter(business_id=business_id, e164=details.e164).first()
        is_retry = port is not None
        if port is None or (port.submitted_at and _read_details(port) != details):
            _check_portable(details.e164)
            port = PortRequest(business_id=business_id)
        if port.submitted_at is None:
            _write_details(port, details)
            port.save()
    return _send_submission(port, is_retry=is_retry)


@sensitive_variables()
def resubmit_port(*, business_id: UUID, port_id: UUID, details: PortDetails) -> PortRequest:
    """Submit a rejected port under a new submission id. A retry has no further effect."""
    with transaction.atomic():
        port = get_locked_port_or_404(business_id, port_id)
        is_retry = port.state != PortRequest.State.REJECTED
        if port.state == PortRequest.State.COMPLETED:
            raise ConflictError("This number has already moved.", code="port_not_rejected")
        stored_details = _read_details(port)
        details = replace(details, pin=details.pin or stored_details.pin)
        if not is_retry:
            _check_portable(details.e164)
            _write_details(port, details)
            port.submission_id = uuid4()
            port.is_confirmed = False
            start_port(port)
        elif details != stored_details:
            message = "This request is already with your carrier, so it can’t be changed."
            raise ConflictError(message, code="port_not_rejected")
    return _send_submission(port, is_retry=is_retry)


@transaction.atomic
def delete_port(*, business_id: UUID, port_id: UUID) -> None:
    port = get_locked_port_or_404(business_id, port_id)
    if port.state != PortRequest.State.REJECTED:
        raise ConflictError("Only a rejected request can be removed.", code="port_not_rejected")
    delete_port_number(port)
    port.delete()
    publish_resource_change(business_id, Resource.PORTS)


@sensitive_variables()
def build_submission(port: PortRequest) -> PortSubmission:
    return PortSubmission(port_id=port.submission_id, **vars(_read_details(port)))


@transaction.atomic
def record_acceptance(submission_id: UUID) -> None:
    if port := find_locked_port(submission_id):
        confirm_port(port)


@transaction.atomic
def record_refusal(submission_id: UUID, *, reason: str) -> None:
    port = find_locked_port(submission_id)
    if port and not port.is_confirmed:
        advance_port(
            port, state=PortRequest.State.REJECTED, occurred_at=timezone.now(), reject_reason=reason
        )


@sensitive_variables()
def _send_submission(port: PortRequest, *, is_retry: bool) -> PortRequest:
    if port.is_confirmed:
        return port
    with use_provider_in_request() as provider:
        try:
            provider.submit_port(submission=build_submission(port))
        except ProviderRefusedError as error:
            # The provider may hold an earlier attempt that timed out, which the sweep settles.
            if not (is_retry and error.is_temporary):
                PortRequest.objects.filter(pk=port.pk, submitted_at=None).delete()
                record_refusal(port.submission_id, reason=error.reason)
            raise
    record_acceptance(port.submission_id)
    return get_object_or_404(PortRequest, pk=port.pk)


def _check_portable(e164: str) -> None:
    """Refuse a number that is in use, and keep others from taking it until the transaction ends."""
    # A purchase or port of `e164` waits on this insert, even after the row is deleted.
    order, is_unreserved = NumberOrder.objects.get_or_create(
        e164=e164, defaults={"expires_at": timezone.now()}
    )
    if list_open_ports().filter(e164=e164).exists():
        raise ValidationError({"e164": "This number is already being ported"}, code="port_open")
    if not is_unreserved or list_held_numbers().filter(e164=e164).exists():
        raise ValidationError({"e164": "This number is already on Deskbell"}, code="number_held")
    order.delete()


def _read_details(port: PortRequest) -> PortDetails:
    return PortDetails(
        e164=port.e164,
        carrier=port.carrier,
        account_number=port.account_number,
        holder_name=port.holder_name,
        pin=Fernet(settings.PORT_PIN_KEY).decrypt(port.pin_encrypted).decode(),
    )


def _write_details(port: PortRequest, details: PortDetails) -> None:
    port.e164 = details.e164
    port.carrier = details.carrier
    port.account_number = details.account_number
    port.holder_name = details.holder_name
    port.pin_encrypted = Fernet(settings.PORT_PIN_KEY).encrypt(details.pin.encode()).decode()
