from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet, Subquery

from deskbell.contacts.models import Contact, ContactPhone
from deskbell.core.search import build_word_condition, extract_search_digits

MAX_INDEXED_MATCH_COUNT = 1000
# Built once, since resolving a subquery takes longer than PostgreSQL takes to run it.
CONTACTS_WITH_NUMBERS = Contact.objects.annotate(  # type: ignore[no-redef]
    e164_numbers=ArraySubquery(
        ContactPhone.objects.filter(contact=OuterRef("pk")).order_by("id").values("e164")
    )
)


def list_contacts(business_id: UUID) -> QuerySet[Contact]:
    """Return the contacts of `business_id`, each with its `e164_numbers`."""
    return CONTACTS_WITH_NUMBERS.filter(business_id=business_id)


def list_matching_remotes(business_id: UUID, query: str) -> QuerySet[Contact, str]:
    """Return the numbers of the contacts whose name or company has every word of `query`."""
    contacts = Contact.objects.filter(
        build_word_condition(query), business_id=business_id, phones__business_id=business_id
    )
    return contacts.values_list("phones__e164", flat=True)


def search_contacts(business_id: UUID, query: str) -> QuerySet[Contact]:
    """Match every word of `query` in the name or company, or its digits in a number."""
    contacts = list_contacts(business_id)
    has_words = build_word_condition(query)
    digits = extract_search_digits(query)
    if not digits:
        return contacts.filter(has_words)
    phone_matches = ContactPhone.objects.filter(
        business_id=business_id, e164__icontains=digits
    ).order_by()
    if phone_matches[MAX_INDEXED_MATCH_COUNT:].exists():
        # So many numbers match that a scan in list order fills a page soonest.
        # Unlike EXISTS, which PostgreSQL hashes, this subquery runs only for the rows scanned.
        phone_id = Subquery(phone_matches.filter(contact=OuterRef("pk")).values("id")[:1])
        return contacts.alias(phone_id=phone_id).filter(has_words | Q(phone_id__isnull=False))
    # A union lets each side use its trigram index, which an OR across two tables would not.
    name_matches = Contact.objects.filter(has_words, business_id=business_id).values("id")
    return contacts.filter(pk__in=name_matches.union(phone_matches.values("contact_id")))
