"""The two ways in which a user becomes a member: creating a business, or joining one."""

from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from deskbell.accounts.models import User
from deskbell.accounts.selectors import list_invitations
from deskbell.businesses.events import publish_member
from deskbell.businesses.extensions import FIRST_EXTENSION
from deskbell.businesses.members import cancel_invitation
from deskbell.businesses.models import Business, Member
from deskbell.core.errors import ConflictError

ALREADY_MEMBER = "You already belong to a business."
INVITATION_NOT_FOUND = "This invitation is no longer open."


@transaction.atomic
def create_business(*, user: User, owner_name: str, name: str, time_zone: str) -> Member:
    """Return the owner of a new business. A repeated request returns the first one's owner."""
    if member := _lock_membership(user):
        if member.is_owner and member.business.name == name:
            return member
        raise ConflictError(ALREADY_MEMBER)
    return Member.objects.create(
        business=Business.objects.create(name=name, time_zone=time_zone),
        user=user,
        role=Member.Role.OWNER,
        display_name=owner_name,
        email=user.email,
        extension=str(FIRST_EXTENSION),
        status=Member.Status.ONLINE,
    )


@transaction.atomic
def accept_invitation(*, user: User, invitation_id: UUID) -> Member:
    """Make `user` an online member. A repeated request returns the same member."""
    if member := _lock_membership(user):
        if member.id == invitation_id:
            return member
        raise ConflictError(ALREADY_MEMBER)
    invitation = list_invitations(user).filter(pk=invitation_id)
    if not invitation.update(user=user, status=Member.Status.ONLINE):
        raise NotFound(INVITATION_NOT_FOUND)
    member = Member.objects.get(pk=invitation_id)
    publish_member(member)
    return member


def decline_invitation(*, user: User, invitation_id: UUID) -> None:
    invitation = list_invitations(user).filter(pk=invitation_id).first()
    if invitation is None:
        raise NotFound(INVITATION_NOT_FOUND)
    cancel_invitation(member=invitation)


def _lock_membership(user: User) -> Member | None:
    """Serialize the membership changes of `user`, and return the member that `user` is now."""
    User.objects.select_for_update(no_key=True).get(pk=user.pk)
    return Member.objects.filter(user=user).first()
