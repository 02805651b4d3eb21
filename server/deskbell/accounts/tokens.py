import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from deskbell.accounts.models import DeviceToken, User

# A token expires after this long without use.
TOKEN_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)


def create_device(*, user: User) -> tuple[DeviceToken, str]:
    """Sign `user` in on a new device. Return it and its bearer token, which is stored as a hash."""
    token = secrets.token_urlsafe(32)
    device = DeviceToken.objects.create(
        key=_hash_token(token), user=user, expires_at=timezone.now() + TOKEN_LIFETIME
    )
    return device, token


def issue_token(*, user: User) -> str:
    """Return the bearer token of a new device of `user`."""
    _device, token = create_device(user=user)
    return token


def authenticate_token(token: str) -> DeviceToken | None:
    """Return the device of an unexpired `token`, with its user, member and business loaded."""
    now = timezone.now()
    try:
        device = DeviceToken.objects.select_related("user__member__business").get(
            key=_hash_token(token), expires_at__gt=now
        )
    except DeviceToken.DoesNotExist:
        return None
    if device.expires_at < now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        DeviceToken.objects.filter(pk=device.pk).update(expires_at=now + TOKEN_LIFETIME)
    return device


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
