import logging
from uuid import UUID

from celery import shared_task

from deskbell.messaging.models import Conversation
from deskbell.spam.services import refresh_spam_states, replace_reports
from deskbell.telephony.provider import ProviderError, get_telephony_provider

logger = logging.getLogger(__name__)


@shared_task
def sync_spam_reports() -> None:
    try:
        replace_reports(get_telephony_provider().list_spam_reports())
    except ProviderError as error:
        logger.warning("list_spam_reports failed, so the stored reports are kept: %s", error)
    refresh_spam_states(Conversation.objects.all())


@shared_task
def refresh_business_spam_states(business_id: UUID) -> None:
    refresh_spam_states(Conversation.objects.filter(business_id=business_id))
