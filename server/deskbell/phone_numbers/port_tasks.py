import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from deskbell.phone_numbers.models import PortRequest
from deskbell.phone_numbers.ports import build_submission, record_provider_response
from deskbell.telephony.provider import (
    ProviderRefusedError,
    ProviderTimeoutError,
    get_telephony_provider,
)

logger = logging.getLogger(__name__)

PORT_RESEND_DELAY = timedelta(minutes=2)


@shared_task
def resend_unconfirmed_ports() -> None:
    """Settle the ports whose submission had an unknown outcome and was not retried."""
    cutoff = timezone.now() - PORT_RESEND_DELAY
    for port in PortRequest.objects.filter(submitted_at=None, updated_at__lte=cutoff):
        try:
            get_telephony_provider().submit_port(submission=build_submission(port))
        except ProviderRefusedError as error:
            record_provider_response(port=port, reject_reason=error.reason)
        except ProviderTimeoutError:
            logger.warning("Resending port_id=%s timed out", port.id)
        else:
            record_provider_response(port=port, reject_reason=None)
