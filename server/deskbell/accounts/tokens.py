import hashlib
import secrets
from datetime import timedelta

from django.db.models import QuerySet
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


def list_valid_devices() -> QuerySet[DeviceToken]:
    return DeviceToken.objects.filter(expires_at__gt=timezone.now(), is_member_removed=False)


def authenticate_token(token: str) -> DeviceToken | None:
    """Return the device of a valid `token`, with its user, member and business loaded."""
    now = timezone.now()
    try:
        device = (
            list_valid_devices()
            .select_related("user__member__business")
            .get(key=_hash_token(token))
        )
    except DeviceToken.DoesNotExist:
        return None
    if device.expires_at < now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        list_valid_devices().filter(pk=device.pk).update(expires_at=now + TOKEN_LIFETIME)
    return device


def is_removed_member_token(token: str) -> bool:
    return DeviceToken.objects.filter(key=_hash_token(token), is_member_removed=True).exists()


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
