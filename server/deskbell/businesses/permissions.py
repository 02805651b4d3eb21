from typing import TYPE_CHECKING

from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request

from deskbell.accounts.authentication import get_device
from deskbell.businesses.models import Member

if TYPE_CHECKING:
    from rest_framework.views import APIView


def get_member(request: Request) -> Member:
    """Return the member behind a `request` that passed IsMember. It costs no query."""
    return get_device(request).user.member


class IsMember(BasePermission):
    message = "Create or join a business first."

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return hasattr(request.user, "member")


class IsOwner(IsMember):
    message = "Only the owner can do this."

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return super().has_permission(request, view) and get_member(request).is_owner


class IsOwnerOrReadOnly(IsOwner):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if request.method in SAFE_METHODS:
            return IsMember().has_permission(request, view)
        return super().has_permission(request, view)
