"""Decides whether a business blocks a remote party."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Case, OuterRef, QuerySet, Subquery, Value, When
from django.db.models.lookups import Exact, GreaterThanOrEqual

from deskbell.businesses.models import Business
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.spam.models import MIN_REPORT_COUNT, BlockReason, SpamReport, SpamRule


@dataclass(frozen=True)
class Block:
    remote: str
    reason: BlockReason
    report_count: int


def select_report_count(remote: str | OuterRef) -> Subquery:
    return Subquery(SpamReport.objects.filter(remote=remote).values("report_count"))


def select_block_reason(business_id: UUID | OuterRef, remote: str | OuterRef) -> Case:
    """Return the SQL for a BlockReason or NULL. It ignores the business's `spam_blocking`."""
    rule_kind = Subquery(
        SpamRule.objects.filter(business_id=business_id, remote=remote).values("kind")
    )
    return Case(
        When(Exact(rule_kind, SpamRule.Kind.MARKED), then=Value(BlockReason.MARKED.value)),
        When(Exact(rule_kind, SpamRule.Kind.ALLOWED), then=None),
        When(
            GreaterThanOrEqual(select_report_count(remote), MIN_REPORT_COUNT),
            then=Value(BlockReason.REPORTED.value),
        ),
    )


def find_block(business_id: UUID, remote: str) -> Block | None:
    """Return the block that applies to `remote` while `spam_blocking` is on."""
    return _query_block(Business.objects.all(), business_id, remote)


def enforce_block(business_id: UUID, remote: str) -> Block | None:
    """Return the block in force, and add a reported `remote` to the business's blocked numbers."""
    block = _query_block(Business.objects.filter(spam_blocking=True), business_id, remote)
    if block and block.reason == BlockReason.REPORTED:
        _, is_created = SpamRule.objects.get_or_create(
            business_id=business_id, remote=remote, defaults={"kind": SpamRule.Kind.REPORTED}
        )
        if is_created:
            publish_resource_change(business_id, Resource.BLOCKED_NUMBERS)
    return block


def _query_block(businesses: QuerySet[Business], business_id: UUID, remote: str) -> Block | None:
    # Most remote parties have neither row, and this query is much faster to build than the next.
    rules = SpamRule.objects.filter(business_id=business_id, remote=remote).values("remote")
    if not rules.union(SpamReport.objects.filter(remote=remote).values("remote"), all=True):
        return None
    rows = businesses.filter(pk=business_id).values_list(
        select_block_reason(business_id, remote), select_report_count(remote)
    )
    reason, report_count = rows.first() or (None, None)
    return Block(remote, BlockReason(reason), report_count or 0) if reason else None
