from collections.abc import Iterable
from itertools import chain
from uuid import UUID

from rest_framework.exceptions import ValidationError

from deskbell.businesses.models import Member
from deskbell.core.errors import ConflictError
from deskbell.receptionist.key_clashes import get_main_menu_options

FIRST_EXTENSION = 801
EMERGENCY_NUMBERS = ("911", "933", "988")


def get_next_extension(business_id: UUID) -> str:
    """Return the first 3-digit extension from FIRST_EXTENSION that passes every rule."""
    members = list(Member.objects.filter(business_id=business_id))
    main_menu_keys = get_main_menu_options(business_id).keys()
    for extension in map(str, chain(range(FIRST_EXTENSION, 1000), range(100, FIRST_EXTENSION))):
        if extension[0] not in main_menu_keys and _describe_clash(extension, members) is None:
            return extension
    raise ConflictError("No extension is free. Remove a key from your main menu to make room.")


def check_extension(member: Member) -> None:
    """Raise a ValidationError if the unsaved extension of `member` clashes with another number."""
    other_members = Member.objects.filter(business_id=member.business_id).exclude(pk=member.pk)
    if message := _describe_clash(member.extension, other_members):
        raise ValidationError({"extension": message}, code="extension_clash")


def _describe_clash(extension: str, other_members: Iterable[Member]) -> str | None:
    if extension.startswith(EMERGENCY_NUMBERS):
        return f"An extension can’t start with {extension[:3]}, which is kept for emergency calls."
    for other in other_members:
        if other.extension == extension:
            return f"{other.display_name} already has extension {extension}."
        if extension.startswith(other.extension) or other.extension.startswith(extension):
            return (
                f"This clashes with {other.display_name}’s extension, {other.extension}. "
                "One extension can’t be the start of another."
            )
    return None
