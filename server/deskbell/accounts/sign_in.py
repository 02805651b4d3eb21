"""Passwordless sign-in. Until a code is verified, nothing depends on whether its user exists."""

import logging
import math
import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework import status
from rest_framework.exceptions import APIException, Throttled

from deskbell.accounts.models import CODE_LENGTH, SignInCode, User
from deskbell.core.database import release_connection

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_WRONG_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


class MailUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "mail_unavailable"
    default_detail = "We couldn’t send your code. Try again in a moment."


class CodeRejectedError(APIException):
    # DRF turns AuthenticationFailed into a 403 in a view that has no authenticator.
    status_code = status.HTTP_401_UNAUTHORIZED


def send_code(*, email: str, client_address: str) -> None:
    """Mail a new code to `email`. A request that fails changes no code and counts to no limit."""
    list_outdated_codes().delete()
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    # The row is committed before the count, so concurrent requests cannot exceed a limit.
    sign_in_code = SignInCode.objects.create(
        email=email, client_address=client_address, code_hash=_hash_code(email, code)
    )
    try:
        _check_rate_limit(
            SignInCode.objects.filter(email=email), settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR
        )
        _check_rate_limit(
            SignInCode.objects.filter(client_address=client_address),
            settings.SIGN_IN_CODES_PER_IP_PER_HOUR,
        )
        _mail_code(email, code)
    except APIException:
        sign_in_code.delete()
        raise
    SignInCode.objects.filter(pk=sign_in_code.pk).update(is_sent=True)


def verify_code(*, email: str, code: str) -> User:
    """Consume `code` and return the user of `email`, who is created on the first sign-in."""
    with transaction.atomic():
        sent_codes = SignInCode.objects.filter(email=email, is_sent=True)
        sign_in_code = sent_codes.select_for_update().order_by("created_at").last()
        if sign_in_code is None or sign_in_code.is_used or _is_expired(sign_in_code):
            raise CodeRejectedError("That code has expired. Ask for a new one.", "code_expired")
        if sign_in_code.wrong_attempt_count < MAX_WRONG_ATTEMPTS:
            if constant_time_compare(sign_in_code.code_hash, _hash_code(email, code)):
                sign_in_code.is_used = True
                sign_in_code.save(update_fields=["is_used"])
                user, _is_new = User.objects.get_or_create(email=email)
                return user
            sign_in_code.wrong_attempt_count += 1
            sign_in_code.save(update_fields=["wrong_attempt_count"])
    # Raised after the commit, because an exception would roll back `wrong_attempt_count`.
    if sign_in_code.wrong_attempt_count >= MAX_WRONG_ATTEMPTS:
        raise CodeRejectedError("Too many wrong tries. Ask for a new code.", "code_void")
    raise CodeRejectedError("That code isn’t right. Check the newest email.", "code_wrong")


def list_outdated_codes() -> QuerySet[SignInCode]:
    """Return the codes that have expired and no longer count to a rate limit."""
    return SignInCode.objects.filter(created_at__lte=timezone.now() - RATE_LIMIT_WINDOW)


def _is_expired(sign_in_code: SignInCode) -> bool:
    return timezone.now() - sign_in_code.created_at >= timedelta(minutes=CODE_LIFETIME_MINUTES)


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("deskbell.sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _check_rate_limit(codes: QuerySet[SignInCode], limit: int) -> None:
    """Raise Throttled if `codes`, which include the one being requested, exceed `limit`."""
    oldest_blocking_code = codes.order_by("-created_at")[limit:].first()
    if oldest_blocking_code is None:
        return
    delay = oldest_blocking_code.created_at + RATE_LIMIT_WINDOW - timezone.now()
    minute_count = max(1, math.ceil(delay / timedelta(minutes=1)))
    unit = "minute" if minute_count == 1 else "minutes"
    raise Throttled(detail=f"Too many codes were requested. Try again in {minute_count} {unit}.")


def _mail_code(email: str, code: str) -> None:
    body = (
        f"Your Deskbell sign-in code is:\n\n{code}\n\n"
        f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. Never share it.\n\n"
        "If you didn’t ask for this code, you can ignore this email.\n"
    )
    release_connection()
    try:
        send_mail(f"{code} is your Deskbell code", body, None, [email])
    except OSError as error:  # Includes SMTPException and socket timeouts.
        logger.warning("Sending a sign-in code failed with %s.", type(error).__name__)
        raise MailUnavailableError from error
