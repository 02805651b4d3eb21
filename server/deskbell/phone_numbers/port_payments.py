"""A ported number turns active once its port is completed and its slot is paid, in either order."""

from uuid import UUID

from django.db import transaction

from deskbell.billing.errors import PaymentRequiredError
from deskbell.billing.payments import label_payments
from deskbell.billing.slots import find_free_subscription
from deskbell.core.errors import ConflictError
from deskbell.phone_numbers.models import PhoneNumber, PortRequest
from deskbell.phone_numbers.port_locks import get_locked_port_or_404
from deskbell.realtime.publishing import Resource, publish_resource_change


@transaction.atomic
def pay_for_port(*, business_id: UUID, port_id: UUID) -> PortRequest:
    """Put the port's number into a free paid slot, unless it already has one."""
    port = get_locked_port_or_404(business_id, port_id)
    if port.state == PortRequest.State.REJECTED:
        raise ConflictError("This request was rejected. Resubmit it first.", code="port_rejected")
    update_ported_number(port)
    if port.needs_payment:
        raise PaymentRequiredError
    return port


def update_ported_number(port: PortRequest) -> None:
    """Give the locked port's number a free paid slot if it needs one, and activate it when due."""
    number = port.number
    if number is None or number.state != PhoneNumber.State.PORTING:
        return
    if port.needs_payment:
        subscription = find_free_subscription(port.business_id)
        if subscription is None:
            return
        label_payments(subscription, number.e164)
        number.subscription = subscription
    if port.state == PortRequest.State.COMPLETED:
        number.state = PhoneNumber.State.ACTIVE
    number.save(update_fields=["subscription", "state"])
    publish_resource_change(port.business_id, Resource.PORTS, Resource.NUMBERS, Resource.BILLING)
