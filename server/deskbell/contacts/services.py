from collections.abc import Sequence

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from deskbell.businesses.locks import lock_business
from deskbell.contacts.models import Contact, ContactPhone, find_contacts
from deskbell.core.search import normalize_search_text
from deskbell.realtime.publishing import Resource, publish_resource_change

MAX_PHONE_COUNT = 10


@transaction.atomic
def save_contact(*, contact: Contact, name: str, company: str, phones: Sequence[str]) -> None:
    """Create or update `contact`. The business lock serializes claims on a number."""
    lock_business(contact.business_id)
    if not contact._state.adding:
        # Saving would recreate a contact that was deleted while this request awaited the lock.
        get_object_or_404(Contact, pk=contact.pk)
    _check_phones_available(contact, phones)
    set_names(contact, name=name, company=company)
    contact.save()
    contact.phones.all().delete()
    ContactPhone.objects.bulk_create(build_phones(contact, phones))
    publish_resource_change(contact.business_id, Resource.CONTACTS)


@transaction.atomic
def delete_contact(*, contact: Contact) -> None:
    lock_business(contact.business_id)
    contact.delete()
    publish_resource_change(contact.business_id, Resource.CONTACTS)


def set_names(contact: Contact, *, name: str, company: str) -> None:
    """Set `name`, `company` and the search and sort keys that derive from them."""
    contact.name, contact.company = name, company
    contact.search_text = normalize_search_text(f"{name} {company}")
    sort_key = normalize_search_text(name)
    # Digits, symbols and scripts without letter case share the "#" section.
    contact.sort_key = sort_key if sort_key[:1].islower() else f"#{sort_key}"


def build_phones(contact: Contact, phones: Sequence[str]) -> list[ContactPhone]:
    return [
        ContactPhone(contact=contact, business_id=contact.business_id, e164=e164)
        for e164 in dict.fromkeys(phones)
    ]


def _check_phones_available(contact: Contact, phones: Sequence[str]) -> None:
    owners = find_contacts(contact.business_id, phones)
    errors = {
        str(index): [f"Already saved as {owners[e164]['name']}"]
        for index, e164 in enumerate(phones)
        if e164 in owners and owners[e164]["id"] != contact.id
    }
    if errors:
        raise ValidationError({"phones": errors}, code="duplicate_phone")
