from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef
from rest_framework.exceptions import ValidationError

from deskbell.businesses.models import Member
from deskbell.phone_numbers.selectors import list_held_numbers
from deskbell.receptionist.models import MenuOption


def get_main_menu_options(business_id: UUID) -> dict[str, MenuOption]:
    """Return, by key, the options of the menus that a number routes to directly."""
    routing_numbers = list_held_numbers().filter(target_menu=OuterRef("menu"))
    options = MenuOption.objects.filter(
        Exists(routing_numbers), menu__business_id=business_id
    ).select_related("menu")
    return {option.key: option for option in options}


@dataclass(frozen=True)
class KeyClash:
    option: MenuOption
    member: Member

    def create_error(self, field: str) -> ValidationError:
        message = (
            f"Key {self.option.key} in {self.option.menu.name} clashes with "
            f"{self.member.display_name}’s extension, {self.member.extension}. "
            "An extension can’t start with a main menu key."
        )
        return ValidationError({field: message}, code="key_clash")


def find_key_clash(business_id: UUID) -> KeyClash | None:
    """Find an extension that starts with a key of a menu that a number routes to directly."""
    options_by_key = get_main_menu_options(business_id)
    for member in Member.objects.filter(business_id=business_id).order_by("extension"):
        if option := options_by_key.get(member.extension[0]):
            return KeyClash(option, member)
    return None


def check_key_clashes(business_id: UUID, *, field: str) -> None:
    """Raise a ValidationError on `field` if an extension starts with a key of a main menu.

    Call this after writing an extension or a number's route, inside the same transaction and
    under `lock_business`.
    """
    if clash := find_key_clash(business_id):
        raise clash.create_error(field)
