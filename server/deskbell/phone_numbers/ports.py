from uuid import UUID

from cryptography.fernet import Fernet
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables
from rest_framework.exceptions import ValidationError

from deskbell.phone_numbers.models import PortRequest
from deskbell.phone_numbers.selectors import list_held_numbers, list_open_ports
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.telephony.api_errors import use_provider_in_request
from deskbell.telephony.provider import PortSubmission, ProviderRefusedError


@sensitive_variables()
def submit_port(
    *, business_id: UUID, e164: str, carrier: str, account_number: str, pin: str, holder_name: str
) -> PortRequest:
    """Submit a port. A retry after a timeout or a lost response reuses the same port id."""
    if list_held_numbers().filter(e164=e164).exists():
        raise ValidationError({"e164": "This number is already on Deskbell"}, code="number_held")
    details = {
        "carrier": carrier,
        "account_number": account_number,
        "pin_encrypted": Fernet(settings.PORT_PIN_KEY).encrypt(pin.encode()).decode(),
        "holder_name": holder_name,
    }
    port, is_new = list_open_ports().get_or_create(
        e164=e164, defaults={"business_id": business_id, **details}
    )
    submission = PortSubmission(
        port_id=port.id,
        e164=e164,
        carrier=carrier,
        account_number=account_number,
        pin=pin,
        holder_name=holder_name,
    )
    if port.business_id != business_id or (
        port.submitted_at and submission != build_submission(port)
    ):
        raise ValidationError({"e164": "This number is already being ported"}, code="port_open")
    if port.submitted_at:
        return port

    unconfirmed_port = PortRequest.objects.filter(pk=port.pk, submitted_at=None)
    if not is_new:
        unconfirmed_port.update(updated_at=timezone.now(), **details)
    with use_provider_in_request() as provider:
        try:
            provider.submit_port(submission=submission)
        except ProviderRefusedError:
            unconfirmed_port.delete()
            raise
    record_provider_response(port=port, reject_reason=None)
    return PortRequest.objects.get(pk=port.pk)


def build_submission(port: PortRequest) -> PortSubmission:
    return PortSubmission(
        port_id=port.id,
        e164=port.e164,
        carrier=port.carrier,
        account_number=port.account_number,
        pin=Fernet(settings.PORT_PIN_KEY).decrypt(port.pin_encrypted).decode(),
        holder_name=port.holder_name,
    )


@transaction.atomic
def record_provider_response(*, port: PortRequest, reject_reason: str | None) -> None:
    now = timezone.now()
    PortRequest.objects.filter(pk=port.pk, submitted_at=None).update(
        state=PortRequest.State.SUBMITTED if reject_reason is None else PortRequest.State.REJECTED,
        reject_reason=reject_reason or "",
        submitted_at=now,
        updated_at=now,
    )
    publish_resource_change(port.business_id, Resource.PORTS)
