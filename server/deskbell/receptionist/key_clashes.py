from uuid import UUID

from django.db.models import Exists, OuterRef
from rest_framework.exceptions import ValidationError

from deskbell.businesses.models import Member
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.receptionist.models import MenuOption


def check_key_clashes(business_id: UUID, *, field: str) -> None:
    """Raise a ValidationError on `field` if an extension starts with a key of a main menu.

    A main menu is one that a number routes to directly. Call this after writing an extension, a
    menu key or a number's route, inside the same transaction and under `lock_business`.
    """
    routing_numbers = PhoneNumber.objects.exclude(state=PhoneNumber.State.RELEASED).filter(
        target_menu=OuterRef("menu")
    )
    options = MenuOption.objects.filter(
        Exists(routing_numbers), menu__business_id=business_id
    ).select_related("menu")
    options_by_key = {option.key: option for option in options}
    for member in Member.objects.filter(business_id=business_id).order_by("extension"):
        if option := options_by_key.get(member.extension[0]):
            message = (
                f"Key {option.key} in {option.menu.name} clashes with {member.display_name}’s "
                f"extension, {member.extension}. An extension can’t start with a main menu key."
            )
            raise ValidationError({field: message}, code="key_clash")
