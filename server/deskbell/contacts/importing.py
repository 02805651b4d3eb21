"""Imports address book entries, keeping the usable part of each and reporting the rest."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import TypedDict

from django.db import models, transaction

from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import NAME_MAX_LENGTH, Member
from deskbell.contacts.models import Contact, ContactPhone, find_contacts
from deskbell.contacts.services import MAX_PHONE_COUNT, build_phones, set_names
from deskbell.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from deskbell.realtime.publishing import Resource, publish_resource_change

MAX_ENTRY_COUNT = 200
# The start of an extension, or of the digits that a phone dials after a pause or a wait.
DIAL_SUFFIX_PATTERN = re.compile(r"[,;#]|(?:extension|ext|[xpw])[.:\s]*\d", re.IGNORECASE)


class ImportEntry(TypedDict):
    name: str
    company: str
    phones: list[str]


class ImportStatus(models.TextChoices):
    IMPORTED = "imported"
    NO_NAME = "no_name"
    NO_USABLE_NUMBER = "no_usable_number"


class SkipReason(models.TextChoices):
    INVALID = "invalid"
    ALREADY_SAVED = "already_saved"
    OVER_LIMIT = "over_limit"


@dataclass(frozen=True)
class SkippedPhone:
    phone: str
    reason: SkipReason
    contact_name: str | None = None


@dataclass(frozen=True)
class ImportOutcome:
    name: str
    status: ImportStatus
    skipped_phones: list[SkippedPhone] = field(default_factory=list)


@transaction.atomic
def import_contacts(*, member: Member, entries: Sequence[ImportEntry]) -> list[ImportOutcome]:
    """Return one outcome per entry, in order. Of two entries with one number, the first gets it."""
    parsed_entries = [(entry, *_parse_phones(entry["phones"])) for entry in entries]
    lock_business(member.business_id)
    owners = find_contacts(
        member.business_id, [e164 for _, phones, _ in parsed_entries for e164 in phones]
    )
    owner_names = {e164: str(owner["name"]) for e164, owner in owners.items()}
    contacts: list[Contact] = []
    contact_phones: list[ContactPhone] = []
    outcomes: list[ImportOutcome] = []

    for entry, phones, invalid_phones in parsed_entries:
        name, company = _truncate_name(entry["name"]), _truncate_name(entry["company"])
        if not name:
            name, company = company, ""
        if not name:
            outcomes.append(ImportOutcome(name, ImportStatus.NO_NAME))
            continue

        new_phones, skipped_phones = _select_new_phones(phones, owner_names)
        status = ImportStatus.IMPORTED if new_phones else ImportStatus.NO_USABLE_NUMBER
        outcomes.append(ImportOutcome(name, status, skipped_phones + invalid_phones))
        if new_phones:
            contact = Contact(business_id=member.business_id, created_by=member)
            set_names(contact, name=name, company=company)
            contacts.append(contact)
            contact_phones += build_phones(contact, new_phones)
            owner_names |= dict.fromkeys(new_phones, name)

    if contacts:
        Contact.objects.bulk_create(contacts)
        ContactPhone.objects.bulk_create(contact_phones)
        publish_resource_change(member.business_id, Resource.CONTACTS)
    return outcomes


def _truncate_name(name: str) -> str:
    return name[:NAME_MAX_LENGTH].rstrip()


def _parse_phones(texts: Sequence[str]) -> tuple[list[str], list[SkippedPhone]]:
    """Return the distinct E.164 numbers in `texts`, and the texts that hold none."""
    phones, invalid_phones = [], []
    for text in filter(None, texts):
        try:
            phones.append(normalize_phone_number(DIAL_SUFFIX_PATTERN.split(text, maxsplit=1)[0]))
        except InvalidPhoneNumberError:
            invalid_phones.append(SkippedPhone(text, SkipReason.INVALID))
    return list(dict.fromkeys(phones)), invalid_phones


def _select_new_phones(
    phones: Sequence[str], owner_names: dict[str, str]
) -> tuple[list[str], list[SkippedPhone]]:
    new_phones: list[str] = []
    skipped_phones = []
    for e164 in phones:
        if e164 in owner_names:
            skipped_phones.append(SkippedPhone(e164, SkipReason.ALREADY_SAVED, owner_names[e164]))
        elif len(new_phones) == MAX_PHONE_COUNT:
            skipped_phones.append(SkippedPhone(e164, SkipReason.OVER_LIMIT))
        else:
            new_phones.append(e164)
    return new_phones, skipped_phones
