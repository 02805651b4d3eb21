from uuid import UUID

from django.db.models import Q, QuerySet

from deskbell.calls.models import Call
from deskbell.contacts.models import Contact, ContactPhone
from deskbell.core.search import build_word_condition, extract_search_digits, normalize_search_text

MAX_INLINE_REMOTE_COUNT = 500


def search_calls(calls: QuerySet[Call], *, business_id: UUID, query: str) -> QuerySet[Call]:
    """Match every word of `query` in the contact's name or company, or its digits in `remote`."""
    if not normalize_search_text(query):
        return calls
    contacts = Contact.objects.filter(build_word_condition(query), business_id=business_id)
    phones = ContactPhone.objects.filter(business_id=business_id, contact__in=contacts)
    remotes = phones.order_by().values_list("e164", flat=True)
    first_remotes = list(remotes[: MAX_INLINE_REMOTE_COUNT + 1])
    # Literal values let PostgreSQL look up a few remotes by index. With more of them, a scan in
    # log order fills a page sooner.
    is_inline = len(first_remotes) <= MAX_INLINE_REMOTE_COUNT
    condition = Q(remote__in=first_remotes if is_inline else remotes)
    if digits := extract_search_digits(query):
        condition |= Q(remote__icontains=digits)
    return calls.filter(condition)
