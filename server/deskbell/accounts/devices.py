from uuid import UUID

from django.db import transaction
from django.utils import timezone

from deskbell.accounts.models import DeviceToken
from deskbell.realtime.publishing import disconnect_device


def sign_out_device(*, device: DeviceToken) -> None:
    """Revoke the bearer token and push token of `device`, and close its sockets."""
    device.delete()
    disconnect_device(device.device_id)


def revoke_removed_member_devices(*, user_id: UUID) -> None:
    """Expire every bearer token of `user_id`, drop its push tokens and close its sockets."""
    devices = DeviceToken.objects.filter(user_id=user_id)
    devices.update(expires_at=timezone.now(), push_token=None, is_member_removed=True)
    for device_id in devices.values_list("device_id", flat=True):
        disconnect_device(device_id)


@transaction.atomic
def set_push_token(*, device: DeviceToken, push_token: str | None) -> None:
    """Store `push_token` on `device` alone, so a phone's previous user gets no push there."""
    if push_token is not None:
        DeviceToken.objects.filter(push_token=push_token).update(push_token=None)
    DeviceToken.objects.filter(pk=device.pk).update(push_token=push_token)
