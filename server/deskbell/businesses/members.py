"""The owner's changes to the team. No outcome depends on whether an address has an account."""

from collections.abc import Sequence
from uuid import UUID

from django.conf import settings
from django.core.cache import cache
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import Throttled, ValidationError

from deskbell.businesses.events import publish_member
from deskbell.businesses.extensions import check_extension, get_next_extension
from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Member
from deskbell.businesses.tasks import send_invitation_mail
from deskbell.core.errors import ConflictError
from deskbell.core.jobs import enqueue_on_commit
from deskbell.messaging.tasks import release_assignments
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.receptionist.key_clashes import check_key_clashes

SECONDS_PER_HOUR = 60 * 60
# The lists that change when a member leaves the team.
TEAM_RESOURCES = (Resource.MEMBERS, Resource.NUMBERS, Resource.MENUS, Resource.RING_GROUPS)


@transaction.atomic
def invite_member(
    *,
    business_id: UUID,
    display_name: str,
    email: str,
    extension: str | None = None,
    numbers: Sequence[PhoneNumber] = (),
) -> Member:
    lock_business(business_id)
    member = Member(
        business_id=business_id,
        role=Member.Role.EMPLOYEE,
        display_name=display_name,
        email=email,
        extension=extension or get_next_extension(business_id),
    )
    _save_member(member, numbers)
    _enqueue_invitation_mail(member)
    publish_resource_change(business_id, Resource.MEMBERS)
    return member


@transaction.atomic
def update_member(
    *,
    member: Member,
    display_name: str | None = None,
    email: str | None = None,
    extension: str | None = None,
    numbers: Sequence[PhoneNumber] | None = None,
) -> None:
    """Apply the arguments that are not None. A new `email` moves the invitation there."""
    member = lock_member(member)
    is_new_email = email not in (None, member.email)
    if is_new_email:
        _check_is_pending(member)
    member.display_name = display_name or member.display_name
    member.email = email or member.email
    member.extension = extension or member.extension
    _save_member(member, numbers)
    if is_new_email:
        _enqueue_invitation_mail(member)
    publish_member(member)


def resend_invitation(*, member: Member) -> None:
    _check_is_pending(member)
    _enqueue_invitation_mail(member)


@transaction.atomic
def cancel_invitation(*, member: Member) -> None:
    member = lock_member(member)
    _check_is_pending(member)
    member.delete()
    publish_resource_change(member.business_id, *TEAM_RESOURCES)


def lock_member(member: Member) -> Member:
    """Lock the business and the row of `member`, and return the row's current state."""
    lock_business(member.business_id)
    return get_object_or_404(Member.objects.select_for_update(no_key=True), pk=member.pk)


def _save_member(member: Member, numbers: Sequence[PhoneNumber] | None) -> None:
    _check_email(member)
    check_extension(member)
    member.save()
    check_key_clashes(member.business_id, field="extension")
    if numbers is not None:
        # An assignment to a released number stays, since it gives access to that history.
        released_numbers = member.assigned_numbers.filter(state=PhoneNumber.State.RELEASED)
        member.assigned_numbers.set([*numbers, *released_numbers])
        enqueue_on_commit(release_assignments, member.id)
        publish_resource_change(member.business_id, Resource.NUMBERS)


def _check_email(member: Member) -> None:
    other_members = Member.objects.filter(business_id=member.business_id).exclude(pk=member.pk)
    if other := other_members.filter(email=member.email).first():
        state = "invited" if other.user_id is None else "on your team"
        message = f"{other.display_name} is already {state} with this address."
        raise ValidationError({"email": message}, code="duplicate_email")


def _check_is_pending(member: Member) -> None:
    if member.user_id is not None:
        raise ConflictError(f"{member.display_name} has already joined.")


def _enqueue_invitation_mail(member: Member) -> None:
    # The key outlives its clock hour. If it expired between `add` and `incr`, `incr` would raise,
    # or Redis would recreate it without an expiry.
    counter_key = f"invitation-mail-count:{member.business_id}:{timezone.now():%Y-%m-%dT%H}"
    cache.add(counter_key, 0, 2 * SECONDS_PER_HOUR)
    if cache.incr(counter_key) > settings.INVITATION_MAILS_PER_HOUR:
        raise Throttled(detail="You’ve sent a lot of invitations. Try again in an hour.")
    enqueue_on_commit(send_invitation_mail, str(member.id))
