import re
import unicodedata

import phonenumbers
from django.conf import settings

DEFAULT_REGION = "US"
PRIVATE_CALLER = ""
# Carriers spell ANONYMOUS, RESTRICTED, BLOCKED, UNAVAILABLE and UNKNOWN on the keypad too.
WITHHELD_CALLER_IDS = {
    *("anonymous", "restricted", "blocked", "unavailable", "unknown", "private"),
    *("266696687", "7378742833", "2562533", "86282452253", "8656696"),
}


class InvalidPhoneNumberError(ValueError):
    pass


def normalize_phone_number(text: str) -> str:
    """Return typed or pasted `text` in E.164, or raise InvalidPhoneNumberError."""
    characters = "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if not _is_separator(character)
    )
    match = re.fullmatch(r"(?:tel:/*)?(\+?[0-9]{1,17})", characters, re.IGNORECASE)
    if match is None:
        raise InvalidPhoneNumberError(f"text={text!r} is not a digit sequence")
    try:
        number = phonenumbers.parse(match[1], DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneNumberError(f"text={text!r} cannot be parsed: {error}") from error
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneNumberError(f"text={text!r} is in no numbering plan")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _is_separator(character: str) -> bool:
    # Cf holds the invisible formatting characters of a paste, and Pd every dash but U+2212.
    return (
        character.isspace()
        or character in "()[].\N{MINUS SIGN}"
        or unicodedata.category(character) in {"Cf", "Pd"}
    )


def normalize_remote_party(caller_id: str) -> str:
    """Return E.164, PRIVATE_CALLER for a withheld `caller_id`, or any other value as given."""
    caller_id = caller_id.strip()
    if caller_id.lower().removeprefix("+") in WITHHELD_CALLER_IDS:
        return PRIVATE_CALLER
    try:
        return normalize_phone_number(caller_id)
    except InvalidPhoneNumberError:
        return caller_id


def format_remote_party(remote: str) -> str:
    """Return a stored phone number or sender as users read it."""
    if remote == PRIVATE_CALLER:
        return "Private caller"
    try:
        number = phonenumbers.parse(normalize_phone_number(remote))
    except InvalidPhoneNumberError:
        return remote
    if number.country_code == phonenumbers.country_code_for_region(DEFAULT_REGION):
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def is_allowed_destination(e164: str) -> bool:
    """Return whether `e164` is in OUTBOUND_REGIONS and is not premium-rate."""
    number = phonenumbers.parse(e164)
    return (
        phonenumbers.region_code_for_number(number) in settings.OUTBOUND_REGIONS
        and phonenumbers.number_type(number) != phonenumbers.PhoneNumberType.PREMIUM_RATE
    )
