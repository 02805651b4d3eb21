from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import OuterRef
from django.db.models.functions import Coalesce
from django.utils import timezone

from deskbell.businesses.models import Business
from deskbell.calls.models import Call
from deskbell.contacts.models import prefetch_contacts
from deskbell.core.pagination import Cursor, Page, get_page
from deskbell.spam.blocking import select_report_count
from deskbell.spam.models import SpamRule


def get_blocked_number_page(business_id: UUID, cursor: Cursor | None) -> Page[SpamRule]:
    rules = (
        SpamRule.objects.filter(business_id=business_id)
        .exclude(kind=SpamRule.Kind.ALLOWED)
        .select_related("member")
        .annotate(report_count=Coalesce(select_report_count(OuterRef("remote")), 0))
    )
    page: Page[SpamRule] = get_page(rules, key_field="created_at", cursor=cursor)
    prefetch_contacts(page.results)
    return page


def count_blocked_calls(business: Business) -> int:
    """Count the calls blocked in the current month of the business's time zone."""
    local_now = timezone.now().astimezone(ZoneInfo(business.time_zone))
    month_start = local_now.replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    return business.calls.filter(state=Call.State.BLOCKED, created_at__gte=month_start).count()
