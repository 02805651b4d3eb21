from itertools import chain
from uuid import UUID

from django.db.models import F, Q, QuerySet

from deskbell.calls.models import Call
from deskbell.contacts.selectors import list_contacts, list_matching_remotes
from deskbell.core.search import build_word_condition, extract_search_digits, normalize_search_text

MAX_INLINE_CONTACT_COUNT = 500


def search_calls(calls: QuerySet[Call], *, business_id: UUID, query: str) -> QuerySet[Call]:
    """Match every word of `query` in the contact's name or company, or its digits in `remote`."""
    if not normalize_search_text(query):
        return calls
    contacts = list_contacts(business_id).filter(build_word_condition(query))
    all_number_lists = contacts.values_list(F("e164_numbers"), flat=True)
    number_lists = all_number_lists[: MAX_INLINE_CONTACT_COUNT + 1]
    # Literal values let PostgreSQL look up a few remotes by index. With more of them, a scan in
    # log order fills a page sooner.
    if len(number_lists) <= MAX_INLINE_CONTACT_COUNT:
        condition = Q(remote__in=list(chain.from_iterable(number_lists)))
    else:
        condition = Q(remote__in=list_matching_remotes(business_id, query))
    if digits := extract_search_digits(query):
        condition |= Q(remote__icontains=digits)
    return calls.filter(condition)
