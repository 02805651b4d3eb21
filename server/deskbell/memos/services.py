"""Each write takes effect once per `operation_id`, so that a client may replay it."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound, PermissionDenied

from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Member
from deskbell.calls.selectors import list_visible_calls
from deskbell.contacts.models import Contact
from deskbell.contacts.services import save_contact
from deskbell.core.errors import ConflictError
from deskbell.core.phone_numbers import format_remote_party
from deskbell.memos.models import Memo, MemoOperation
from deskbell.memos.selectors import find_visible_memo
from deskbell.realtime.publishing import Resource, publish_resource_change


@transaction.atomic
def create_memo(
    *,
    member: Member,
    operation_id: UUID,
    memo_id: UUID,
    text: str,
    contact_name: str,
    contact_id: UUID | None = None,
    call_id: UUID | None = None,
) -> None:
    """Add a memo to the call `call_id` and its contact, or else to the contact `contact_id`."""
    if not _claim_operation(member, operation_id):
        return
    if Memo.objects.filter(pk=memo_id).exists():
        raise ConflictError("This memo has already been saved.", code="duplicate_id")
    contact = None
    if call_id is not None:
        contact = _get_or_create_call_contact(member, call_id, contact_name)
    elif contact_id is not None:
        contact = Contact.objects.filter(business_id=member.business_id, pk=contact_id).first()
        if contact is None:
            raise NotFound("This contact was deleted.")
    Memo.objects.create(
        id=memo_id,
        business_id=member.business_id,
        contact=contact,
        call_id=call_id,
        author=member,
        text=text,
    )
    publish_resource_change(member.business_id, Resource.MEMOS)


@transaction.atomic
def update_memo(*, member: Member, operation_id: UUID, memo_id: UUID, text: str) -> None:
    if not _claim_operation(member, operation_id):
        return
    memo = _get_editable_memo(member, memo_id)
    memo.text, memo.edited_at = text, timezone.now()
    memo.save(update_fields=["text", "edited_at"])
    publish_resource_change(member.business_id, Resource.MEMOS)


@transaction.atomic
def delete_memo(*, member: Member, operation_id: UUID, memo_id: UUID) -> None:
    if not _claim_operation(member, operation_id):
        return
    _get_editable_memo(member, memo_id).delete()
    publish_resource_change(member.business_id, Resource.MEMOS)


def _claim_operation(member: Member, operation_id: UUID) -> bool:
    """Return False for a replay. The business lock also serializes writes to contacts."""
    lock_business(member.business_id)
    _, is_new = MemoOperation.objects.get_or_create(member=member, key=operation_id)
    return is_new


def _get_editable_memo(member: Member, memo_id: UUID) -> Memo:
    memo = find_visible_memo(member, memo_id)
    if memo is None:
        raise NotFound("This memo was deleted.")
    if not member.is_owner and memo.author_id != member.id:
        raise PermissionDenied("Only its author or the owner can change this memo.")
    return memo


def _get_or_create_call_contact(member: Member, call_id: UUID, name: str) -> Contact | None:
    """Return None when the caller ID is withheld or is not a phone number."""
    call = list_visible_calls(member).filter(pk=call_id).first()
    if call is None:
        raise NotFound("You no longer have access to this call.")
    if not call.remote.startswith("+"):
        return None
    contact = Contact.objects.filter(
        phones__business_id=call.business_id, phones__e164=call.remote
    ).first()
    if contact is None:
        contact = Contact(business_id=call.business_id, created_by=member)
        name = name or format_remote_party(call.remote)
        save_contact(contact=contact, name=name, company="", phones=[call.remote])
    return contact
