from uuid import UUID

from django.db.models import QuerySet

from deskbell.businesses.models import Member
from deskbell.calls.selectors import list_visible_calls
from deskbell.memos.models import Memo


def list_memos(business_id: UUID) -> QuerySet[Memo]:
    return Memo.objects.filter(business_id=business_id).select_related("author")


def find_visible_memo(member: Member, memo_id: UUID) -> Memo | None:
    memo = list_memos(member.business_id).filter(pk=memo_id).first()
    if memo is None or memo.contact_id is not None:
        return memo
    return memo if list_visible_calls(member).filter(memos=memo).exists() else None
