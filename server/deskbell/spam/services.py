from collections import Counter
from collections.abc import Sequence

from django.db import transaction
from django.db.models import OuterRef, Q, QuerySet
from django.utils import timezone

from deskbell.businesses.models import Member
from deskbell.core.phone_numbers import PRIVATE_CALLER, normalize_remote_party
from deskbell.messaging.models import Conversation
from deskbell.messaging.transactions import change_conversation
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.spam.blocking import select_block_reason
from deskbell.spam.models import MIN_REPORT_COUNT, SpamReport, SpamRule
from deskbell.telephony.provider import ReportedNumber

BATCH_SIZE = 5000


def mark_spam(*, member: Member, remotes: Sequence[str]) -> None:
    for remote in remotes:
        _save_rule(member, remote, SpamRule.Kind.MARKED)
    _apply_rule_changes(member, remotes)


def unblock_remotes(*, member: Member, remotes: Sequence[str]) -> None:
    """Remove the marks of `remotes`, and put those with enough reports on the allow list."""
    for remote in remotes:
        if _list_blocking_reports().filter(remote=remote).exists():
            _save_rule(member, remote, SpamRule.Kind.ALLOWED)
        else:
            rules = SpamRule.objects.filter(business_id=member.business_id, remote=remote)
            rules.exclude(kind=SpamRule.Kind.ALLOWED).delete()
    _apply_rule_changes(member, remotes)


@transaction.atomic
def replace_reports(reported_numbers: Sequence[ReportedNumber]) -> None:
    report_counts: Counter[str] = Counter()
    for number in reported_numbers:
        report_counts[normalize_remote_party(number.caller_id)] += number.report_count
    del report_counts[PRIVATE_CALLER]

    stored_counts = dict(SpamReport.objects.values_list("remote", "report_count"))
    SpamReport.objects.filter(remote__in=stored_counts.keys() - report_counts.keys()).delete()
    SpamReport.objects.bulk_create(
        (
            SpamReport(remote=remote, report_count=report_count)
            for remote, report_count in report_counts.items()
            if stored_counts.get(remote) != report_count
        ),
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["remote"],
        update_fields=["report_count"],
    )

    expired_rules = SpamRule.objects.filter(kind=SpamRule.Kind.REPORTED).exclude(
        remote__in=_list_blocking_reports().values("remote")
    )
    for business_id in set(expired_rules.values_list("business_id", flat=True)):
        publish_resource_change(business_id, Resource.BLOCKED_NUMBERS)
    expired_rules.delete()


def refresh_spam_states(conversations: QuerySet[Conversation]) -> None:
    """Move those of `conversations` whose `is_spam` is stale into or out of the Spam filter."""
    is_blocked = Q(business__spam_blocking=True, block_reason__isnull=False)
    stale_conversations = conversations.alias(
        block_reason=select_block_reason(OuterRef("business_id"), OuterRef("remote"))
    ).filter((is_blocked & Q(is_spam=False)) | (~is_blocked & Q(is_spam=True)))
    for conversation in stale_conversations.select_related("number"):
        with change_conversation(conversation.number, conversation.remote) as locked:
            locked.refresh_spam_state()


def _list_blocking_reports() -> QuerySet[SpamReport]:
    return SpamReport.objects.filter(report_count__gte=MIN_REPORT_COUNT)


def _save_rule(member: Member, remote: str, kind: SpamRule.Kind) -> None:
    SpamRule.objects.update_or_create(
        business_id=member.business_id,
        remote=remote,
        defaults={"kind": kind, "member": member, "created_at": timezone.now()},
    )


def _apply_rule_changes(member: Member, remotes: Sequence[str]) -> None:
    publish_resource_change(member.business_id, Resource.BLOCKED_NUMBERS)
    refresh_spam_states(
        Conversation.objects.filter(business_id=member.business_id, remote__in=remotes)
    )
