from uuid import UUID

from django.db import models
from django.db.models import Q, QuerySet, prefetch_related_objects

from deskbell.businesses.models import Member
from deskbell.calls.models import Call, Leg
from deskbell.core.pagination import PAGE_SIZE, Cursor, Page, get_page
from deskbell.phone_numbers.selectors import list_member_ids_with_access

MAX_UNSEEN_COUNT = 100
# The columns that CallSerializer and CallDetailSerializer read.
SERIALIZED_FIELDS = [
    *("business", "version", "direction", "state", "remote", "transferred_from", "transfer"),
    *("recording_started_at", "recording_count", "block_reason", "report_count"),
    *("pressed_digits", "route_name", "created_at", "answered_at", "ended_at"),
    *("number__label", "number__e164", "member__display_name"),
    *("voicemail__audio", "voicemail__duration_sec", "voicemail__heard_at"),
]


class CallFilter(models.TextChoices):
    ALL = "all"
    MISSED = "missed"
    VOICEMAIL = "voicemail"
    RECORDED = "recorded"


FILTER_CONDITIONS = {
    CallFilter.ALL: Q(),
    CallFilter.MISSED: Q(state__in=Call.UNANSWERED_STATES),
    CallFilter.VOICEMAIL: Q(state=Call.State.VOICEMAIL),
    CallFilter.RECORDED: Q(recording_count__gt=0),
}


def list_visible_calls(member: Member) -> QuerySet[Call]:
    """Return the calls that `member` may see. `list_viewer_ids` is the same rule, by call."""
    calls = Call.objects.filter(business_id=member.business_id)
    if member.is_owner:
        return calls
    is_on_assigned_number = Q(number_id__in=member.assigned_number_ids)
    return calls.filter(is_on_assigned_number | Q(participant_ids__contains=[member.id]))


def list_viewer_ids(call: Call) -> set[UUID]:
    """Return the ids of the members who may see `call`."""
    return {*list_member_ids_with_access(call.number), *call.participant_ids}


def select_serialized_fields(calls: QuerySet[Call]) -> QuerySet[Call]:
    return calls.select_related("number", "member", "voicemail").only(*SERIALIZED_FIELDS)


def get_call_page(
    calls: QuerySet[Call], *, cursor: Cursor | None, size: int = PAGE_SIZE
) -> Page[Call]:
    """Return a page of `calls`, newest first, without their `contact` loaded."""
    calls = select_serialized_fields(calls)
    page = get_page(calls, key_field="created_at", cursor=cursor, size=size)
    transferred_calls = [call for call in page.results if call.transferred_from_id]
    prefetch_related_objects(transferred_calls, "transferred_from")
    return page


def filter_calls(
    calls: QuerySet[Call], *, call_filter: CallFilter, number_id: UUID | None
) -> QuerySet[Call]:
    calls = calls.filter(FILTER_CONDITIONS[call_filter])
    return calls if number_id is None else calls.filter(number_id=number_id)


def count_unseen_calls(member: Member) -> int:
    unseen_calls = list_visible_calls(member).filter(
        state__in=Call.UNANSWERED_STATES, ended_at__gt=member.calls_seen_at
    )
    return unseen_calls.values("id")[:MAX_UNSEEN_COUNT].count()


def list_legs(member: Member) -> QuerySet[Leg]:
    return member.legs.select_related("call__number", "call__member", "call__voicemail")


def list_live_legs(member: Member) -> QuerySet[Leg]:
    return list_legs(member).exclude(state=Leg.State.ENDED).order_by("created_at")
