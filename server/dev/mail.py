"""Stands in for SMTP: logs each mail, and keeps sign-in codes in the cache for any process."""

import logging
import re
from collections.abc import Sequence

from django.core.cache import cache
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_GET

from deskbell.accounts.models import CODE_LENGTH
from deskbell.accounts.sign_in import CODE_LIFETIME_MINUTES

logger = logging.getLogger(__name__)
logger.setLevel(logging.INFO)

MAX_LISTED_CODES = 10
ALL_RECIPIENTS = ""


class CodeRecordingEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            (email,) = message.to
            logger.info("Mail to %s: %s", email, message.subject)
            if code_match := re.match(rf"\d{{{CODE_LENGTH}}}", str(message.subject)):
                _record_code(email, code_match.group())
        return len(email_messages)


@require_GET
def list_sign_in_codes(request: HttpRequest) -> JsonResponse:
    """List the recent codes of `?email=`, or of everyone without it, newest first."""
    email = request.GET.get("email", ALL_RECIPIENTS).strip().lower()
    return JsonResponse(cache.get(_get_cache_key(email), []), safe=False)


def _record_code(email: str, code: str) -> None:
    for key in map(_get_cache_key, [email, ALL_RECIPIENTS]):
        entries = [{"email": email, "code": code}, *cache.get(key, [])]
        cache.set(key, entries[:MAX_LISTED_CODES], CODE_LIFETIME_MINUTES * 60)


def _get_cache_key(email: str) -> str:
    return f"sign-in-codes:{email}"
