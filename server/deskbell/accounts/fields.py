import re
from typing import Any

from rest_framework import serializers

from deskbell.accounts.models import CODE_LENGTH
from deskbell.core.text import remove_categories

EMAIL_MAX_LENGTH = 254
INVALID_EMAIL = "Enter a valid email address"
INVALID_CODE = f"Enter the {CODE_LENGTH}-digit code"


class EmailAddressField(serializers.EmailField):
    """Accepts an address as people type or paste it, and yields it in lower case."""

    default_error_messages = {
        "invalid": INVALID_EMAIL,
        "max_length": INVALID_EMAIL,
        **dict.fromkeys(["required", "null", "blank"], "Enter an email address"),
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=EMAIL_MAX_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = remove_categories(super().to_internal_value(data), {"Cf"})
        email = text.strip().lower().removeprefix("mailto:")
        try:
            # EmailValidator accepts Unicode domains that a mail header cannot encode.
            email.rpartition("@")[2].encode("idna")
        except UnicodeError:
            self.fail("invalid")
        return email


class SignInCodeField(serializers.CharField):
    """Accepts a code with spaces, dashes or invisible characters, and yields its digits."""

    default_error_messages = dict.fromkeys(["invalid", "required", "null", "blank"], INVALID_CODE)

    def to_internal_value(self, data: Any) -> str:
        code = remove_categories(super().to_internal_value(data), {"Cf", "Pd", "Zs"})
        if not re.fullmatch(rf"[0-9]{{{CODE_LENGTH}}}", code):
            self.fail("invalid")
        return code
