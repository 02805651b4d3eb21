from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from deskbell.accounts.models import DeviceToken, User
from deskbell.accounts.tokens import authenticate_token, is_removed_member_token


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device = authenticate_token(key)
        if device is not None:
            return device.user, device
        if is_removed_member_token(key):
            raise AuthenticationFailed("You’ve been removed from the team.", "member_removed")
        raise AuthenticationFailed("You’ve been signed out. Sign in again.")


def get_device(request: Request) -> DeviceToken:
    """Return the device of an authenticated `request`."""
    return cast(DeviceToken, request.auth)
