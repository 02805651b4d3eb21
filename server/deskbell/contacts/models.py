from collections.abc import Sequence
from functools import cached_property
from uuid import UUID

from django.contrib.postgres.indexes import GinIndex
from django.db import models

from deskbell.businesses.models import NAME_MAX_LENGTH, Business, Member
from deskbell.core.models import BaseModel
from deskbell.core.phone_numbers import format_remote_party
from deskbell.core.search import NonAsciiCharacters, build_substring_index


class Contact(BaseModel):
    """Shared by the whole business. Write it through `services`, which derives its keys."""

    business = models.ForeignKey(Business, models.CASCADE, related_name="contacts", db_index=False)
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    company = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    created_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    search_text = models.TextField(default="")
    # Its first character is the list section. Code point order keeps each section contiguous.
    sort_key = models.TextField(default="#", db_collation="C")

    # Annotated by `list_contacts`.
    e164_numbers: list[str]

    class Meta:
        indexes = [
            models.Index(fields=["business", "sort_key", "id"], name="contact_list"),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="contact_search"),
            GinIndex(NonAsciiCharacters("search_text"), name="contact_search_characters"),
        ]

    @property
    def section(self) -> str:
        return self.sort_key[0].upper()


class ContactPhone(models.Model):
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="phones")
    business = models.ForeignKey(Business, models.CASCADE, related_name="+", db_index=False)
    e164 = models.CharField(max_length=16)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(fields=["business", "e164"], name="contactphone_one_contact")
        ]
        indexes = [build_substring_index("e164", name="contactphone_search")]


class RemotePartyMixin:
    """For a row about a remote party. Its contact is looked up, so a new name shows at once."""

    business_id: UUID
    remote: str

    @cached_property
    def contact(self) -> dict[str, object] | None:
        return find_contacts(self.business_id, [self.remote]).get(self.remote)

    def get_remote_name(self) -> str:
        return str(self.contact["name"]) if self.contact else format_remote_party(self.remote)


def prefetch_contacts(rows: Sequence[RemotePartyMixin]) -> None:
    """Load the `contact` of `rows`, which belong to one business, with one query."""
    if rows:
        contacts = find_contacts(rows[0].business_id, [row.remote for row in rows])
        for row in rows:
            row.contact = contacts.get(row.remote)


def find_contacts(business_id: UUID, remotes: Sequence[str]) -> dict[str, dict[str, object]]:
    phones = ContactPhone.objects.filter(business_id=business_id, e164__in=remotes).order_by()
    return {
        e164: {"id": contact_id, "name": name, "company": company}
        for e164, contact_id, name, company in phones.values_list(
            "e164", "contact_id", "contact__name", "contact__company"
        )
    }
