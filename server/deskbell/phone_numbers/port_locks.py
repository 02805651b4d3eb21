"""Every change to a port holds its business's lock, which also covers the number and the slots."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from deskbell.businesses.locks import lock_business
from deskbell.phone_numbers.models import PortRequest
from deskbell.phone_numbers.selectors import list_submitted_ports


def get_locked_port_or_404(business_id: UUID, port_id: UUID) -> PortRequest:
    lock_business(business_id)
    return get_object_or_404(list_submitted_ports(business_id), pk=port_id)


def find_locked_port(submission_id: UUID) -> PortRequest | None:
    """Return None when the port was deleted, or a resubmission has replaced `submission_id`."""
    ports = PortRequest.objects.filter(submission_id=submission_id)
    if business_id := ports.values_list("business_id", flat=True).first():
        lock_business(business_id)
        return ports.first()
    return None
