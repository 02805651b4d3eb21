from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from deskbell.accounts.models import DeviceToken, User
from deskbell.businesses.models import Business, Member
from deskbell.businesses.selectors import reload_member


@dataclass(frozen=True)
class Session:
    user_id: UUID
    email: str
    device_id: UUID
    member: Member | None
    business: Business | None
    invitations: list[Member]


def get_session(device: DeviceToken) -> Session:
    user = device.user
    if not hasattr(user, "member"):
        invitations = list(list_invitations(user))
        return Session(user.id, user.email, device.device_id, None, None, invitations)
    member = reload_member(user.member)
    return Session(user.id, user.email, device.device_id, member, user.member.business, [])


def list_invitations(user: User) -> QuerySet[Member]:
    invitations = Member.objects.filter(email=user.email, user=None)
    return invitations.select_related("business").order_by("-created_at")
