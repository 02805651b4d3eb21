"""Done, assignment and the typing indicator."""

from uuid import UUID, uuid4

from django.db.models import Exists, OuterRef, QuerySet
from rest_framework.exceptions import ValidationError

from deskbell.businesses.models import Member
from deskbell.messaging.messages import get_next_entry_time
from deskbell.messaging.models import Conversation, TimelineEntry
from deskbell.messaging.pushes import PushType, send_conversation_push
from deskbell.messaging.transactions import LockedConversation, change_conversation
from deskbell.messaging.unread import make_unread
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.selectors import list_member_ids_with_access
from deskbell.realtime.publishing import get_member_room, publish_event


def mark_done(*, conversation: Conversation, member: Member, activity_count: int) -> None:
    """Close the conversation, unless the customer has been active since `activity_count`."""
    with change_conversation(conversation.number, conversation.remote) as locked:
        if not locked.conversation.is_done and activity_count >= locked.conversation.activity_count:
            locked.conversation.is_done = True
            conversation.unread_states.filter(member=member).delete()
            _add_entry(locked, TimelineEntry.Kind.MARKED_DONE, actor=member)


def reopen_conversation(*, conversation: Conversation, member: Member) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        reopen_if_done(locked, actor=member)


def reopen_if_done(locked: LockedConversation, *, actor: Member | None) -> None:
    if locked.conversation.is_done:
        locked.conversation.is_done = False
        _add_entry(locked, TimelineEntry.Kind.REOPENED, actor=actor)


def count_customer_activity(locked: LockedConversation) -> None:
    """Record a new text, missed call or voicemail, each of which reopens the conversation."""
    locked.conversation.activity_count += 1
    reopen_if_done(locked, actor=None)


def assign_conversation(
    *, conversation: Conversation, member: Member, assignee: Member | None
) -> None:
    with change_conversation(conversation.number, conversation.remote) as locked:
        if assignee is not None and assignee.id not in locked.member_ids:
            message = f"{assignee.display_name} doesn’t have access to {conversation.number.label}."
            raise ValidationError({"assignee_id": message}, code="no_access")
        if locked.conversation.assignee_id == (assignee.id if assignee else None):
            return
        locked.conversation.assignee = assignee
        kind = TimelineEntry.Kind.ASSIGNED if assignee else TimelineEntry.Kind.UNASSIGNED
        _add_entry(locked, kind, actor=member, assignee=assignee)
        if assignee and assignee != member:
            reopen_if_done(locked, actor=member)
            make_unread(locked, member_id=assignee.id)
            body = f"{member.display_name} assigned this conversation to you"
            send_conversation_push(locked, PushType.ASSIGNED, body=body, member_ids=[assignee.id])


def unassign_inaccessible_conversations(member_id: UUID) -> None:
    """Release the conversations on numbers that the employee no longer has."""
    access = PhoneNumber.objects.filter(pk=OuterRef("number"), assigned_members=member_id)
    conversations = Conversation.objects.filter(
        ~Exists(access), assignee=member_id, assignee__role=Member.Role.EMPLOYEE
    )
    _unassign_conversations(conversations)


def unassign_removed_members() -> None:
    _unassign_conversations(Conversation.objects.filter(assignee__removed_at__isnull=False))


def _unassign_conversations(conversations: QuerySet[Conversation]) -> None:
    for conversation in conversations.select_related("number"):
        with change_conversation(conversation.number, conversation.remote) as locked:
            # A teammate may have taken the conversation since the query.
            if locked.conversation.assignee_id == conversation.assignee_id:
                locked.conversation.assignee = None
                _add_entry(locked, TimelineEntry.Kind.UNASSIGNED, actor=None)


def publish_typing(*, conversation: Conversation, member: Member) -> None:
    teammate_ids = list_member_ids_with_access(conversation.number) - {member.id}
    publish_event(
        "conversation.typing",
        {"conversation_id": conversation.id, "member_id": member.id},
        rooms=map(get_member_room, teammate_ids),
    )


def _add_entry(
    locked: LockedConversation,
    kind: TimelineEntry.Kind,
    *,
    actor: Member | None,
    assignee: Member | None = None,
) -> None:
    locked.save_entry(
        TimelineEntry(
            id=uuid4(),
            kind=kind,
            occurred_at=get_next_entry_time(locked),
            actor=actor,
            assignee=assignee,
        )
    )
