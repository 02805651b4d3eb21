import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from deskbell.phone_numbers.models import PhoneNumber, PortRequest
from deskbell.phone_numbers.port_events import apply_pending_port_event
from deskbell.phone_numbers.port_locks import find_locked_port
from deskbell.phone_numbers.port_payments import update_ported_number
from deskbell.phone_numbers.ports import build_submission, record_acceptance, record_refusal
from deskbell.telephony.provider import ProviderError, ProviderRefusedError, get_telephony_provider
from deskbell.telephony.retries import back_off_on_failure

logger = logging.getLogger(__name__)

PORT_RESEND_DELAY = timedelta(minutes=2)


@shared_task
def apply_port_event(event_id: str) -> None:
    with back_off_on_failure(event_id):
        apply_pending_port_event(event_id)


@shared_task
def resend_unconfirmed_ports() -> None:
    """Settle the ports whose submission had an unknown outcome and was not retried."""
    cutoff = timezone.now() - PORT_RESEND_DELAY
    for port in PortRequest.objects.filter(is_confirmed=False, updated_at__lte=cutoff):
        try:
            get_telephony_provider().submit_port(submission=build_submission(port))
        except ProviderError as error:
            if isinstance(error, ProviderRefusedError) and not error.is_temporary:
                record_refusal(port.submission_id, reason=error.reason)
            else:
                logger.warning("Could not resend port_id=%s: %s", port.id, type(error).__name__)
        else:
            record_acceptance(port.submission_id)


@shared_task
def activate_paid_ports() -> None:
    """Activate the completed ports for which a paid slot has become available."""
    waiting_ports = PortRequest.objects.filter(
        state=PortRequest.State.COMPLETED, number__state=PhoneNumber.State.PORTING
    )
    for submission_id in waiting_ports.values_list("submission_id", flat=True):
        with transaction.atomic():
            if port := find_locked_port(submission_id):
                update_ported_number(port)
