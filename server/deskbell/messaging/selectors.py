from uuid import UUID

from django.db import models
from django.db.models import F, FilteredRelation, Q, QuerySet

from deskbell.businesses.models import Member
from deskbell.contacts.models import prefetch_contacts
from deskbell.core.pagination import Cursor, Page, get_page
from deskbell.messaging.models import IS_OPEN, NEEDS_REPLY, Conversation

MAX_BADGE_COUNT = 100


class InboxFilter(models.TextChoices):
    OPEN = "open"
    UNREAD = "unread"
    NEEDS_REPLY = "needs_reply"
    MINE = "mine"
    DONE = "done"
    SPAM = "spam"


def list_visible_conversations(member: Member) -> QuerySet[Conversation]:
    conversations = Conversation.objects.filter(business_id=member.business_id)
    if member.is_owner:
        return conversations
    return conversations.filter(number_id__in=member.assigned_number_ids)


def annotate_unread_state(
    conversations: QuerySet[Conversation], member: Member
) -> QuerySet[Conversation]:
    """Add the unread state of `member`, which ConversationSerializer reads."""
    own_state = FilteredRelation("unread_states", condition=Q(unread_states__member=member))
    return conversations.alias(unread_state=own_state).annotate(  # type: ignore[no-redef]
        read_count=F("unread_state__read_count"), first_unread_at=F("unread_state__first_unread_at")
    )


def list_conversations_with_unread_state(member: Member) -> QuerySet[Conversation]:
    return annotate_unread_state(list_visible_conversations(member), member)


def list_inbox(member: Member) -> QuerySet[Conversation]:
    return list_conversations_with_unread_state(member).filter(last_activity_at__isnull=False)


def get_filter_condition(member: Member, inbox_filter: InboxFilter) -> Q:
    return {
        InboxFilter.OPEN: IS_OPEN,
        InboxFilter.UNREAD: Q(unread_state__isnull=False, is_spam=False),
        InboxFilter.NEEDS_REPLY: NEEDS_REPLY,
        InboxFilter.MINE: IS_OPEN & Q(assignee=member),
        InboxFilter.DONE: Q(is_done=True, is_spam=False),
        InboxFilter.SPAM: Q(is_spam=True),
    }[inbox_filter]


def get_inbox_page(
    member: Member, *, inbox_filter: InboxFilter, number_id: UUID | None, cursor: Cursor | None
) -> Page[Conversation]:
    """Return the longest wait first for NEEDS_REPLY, and otherwise the newest activity first."""
    conversations = list_inbox(member).filter(get_filter_condition(member, inbox_filter))
    if number_id is not None:
        conversations = conversations.filter(number_id=number_id)
    if inbox_filter == InboxFilter.NEEDS_REPLY:
        page = get_page(conversations, key_field="waiting_since", cursor=cursor, is_ascending=True)
    else:
        page = get_page(conversations, key_field="last_activity_at", cursor=cursor)
    prefetch_contacts(page.results)
    return page


def count_unread_conversations(member: Member) -> int:
    conversations = list_inbox(member).filter(get_filter_condition(member, InboxFilter.UNREAD))
    return conversations.values("id")[:MAX_BADGE_COUNT].count()
