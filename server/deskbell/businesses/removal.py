"""Takes an employee off the team. Their row stays, so that history keeps their name."""

from dataclasses import dataclass

from django.db import transaction
from django.db.models import Count
from django.utils import timezone

from deskbell.accounts.devices import revoke_removed_member_devices
from deskbell.businesses.members import TEAM_RESOURCES, lock_member
from deskbell.businesses.models import Member
from deskbell.calls.tasks import end_removed_member_legs
from deskbell.core.errors import ConflictError
from deskbell.core.jobs import enqueue_on_commit
from deskbell.messaging.models import Conversation, ScheduledText
from deskbell.messaging.tasks import release_removed_member_conversations
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.realtime.publishing import publish_resource_change
from deskbell.receptionist.deletion import describe_routes
from deskbell.receptionist.models import Menu, MenuOption, RingGroup


@dataclass(frozen=True)
class RemovalPreview:
    routes: list[str]
    emptied_group_names: list[str]
    conversation_count: int
    scheduled_text_count: int


def preview_removal(member: Member) -> RemovalPreview:
    """Return what `remove_member` would change for the rest of the team."""
    groups = RingGroup.objects.filter(pk__in=member.ring_groups.all()).order_by("created_at")
    emptied_groups = groups.annotate(member_count=Count("members")).filter(member_count=1)
    return RemovalPreview(
        routes=describe_routes(member),
        emptied_group_names=[group.name for group in emptied_groups],
        conversation_count=Conversation.objects.filter(assignee=member, is_done=False).count(),
        scheduled_text_count=ScheduledText.objects.filter(
            author=member, state=ScheduledText.State.SCHEDULED
        ).count(),
    )


@transaction.atomic
def remove_member(*, member: Member) -> None:
    """Revoke the access of `member`, and send the routes to them to voicemail.

    Tasks end their call legs and release their conversations, each under its own lock.
    """
    member = lock_member(member)
    if member.is_owner:
        raise ConflictError("The owner can’t be removed.", code="owner_not_removable")
    deactivate_member(member)
    member.assigned_numbers.clear()
    member.ring_groups.clear()
    for model in (PhoneNumber, MenuOption, Menu, RingGroup):
        model.objects.filter(target_member=member).update(target_member=None)
    enqueue_on_commit(end_removed_member_legs)
    enqueue_on_commit(release_removed_member_conversations)
    publish_resource_change(member.business_id, *TEAM_RESOURCES)


def deactivate_member(member: Member) -> None:
    """Sign `member` out everywhere, and free their account, address and extension."""
    if member.user_id is not None:
        revoke_removed_member_devices(user_id=member.user_id)
    Member.objects.filter(pk=member.pk).update(
        removed_at=timezone.now(),
        user=None,
        email="",
        status=Member.Status.OFFLINE,
        next_boundary_at=None,
        status_until=None,
    )
    member.schedule_rows.all().delete()
