import re
import unicodedata
from functools import cache
from importlib import resources
from typing import Any, cast

from django.db.models import QuerySet
from rest_framework import serializers

from deskbell.businesses.models import NAME_MAX_LENGTH
from deskbell.businesses.permissions import get_member

INPUT_ERROR_CODES = ["invalid", "required", "null", "blank"]


class BusinessRelatedField(serializers.PrimaryKeyRelatedField[Any]):
    """An id in a request body. It resolves only to a row of the requester's business."""

    default_error_messages = {"does_not_exist": "This no longer exists. Choose again."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet[Any]:
        business_id = get_member(self.context["request"]).business_id
        return cast("QuerySet[Any]", super().get_queryset()).filter(business_id=business_id)


class NameField(serializers.CharField):
    """A name on one line: each run of whitespace becomes one space."""

    default_error_messages = {"max_length": "Use {max_length} characters or fewer"}

    def __init__(self, *, blank_message: str = "Enter a name", **kwargs: Any) -> None:
        error_messages = dict.fromkeys(INPUT_ERROR_CODES, blank_message)
        super().__init__(max_length=NAME_MAX_LENGTH, error_messages=error_messages, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = " ".join(super().to_internal_value(data).split())
        # Cf holds the invisible formatting characters. They stay in a name, since emoji use them.
        if all(unicodedata.category(character) in {"Cf", "Zs"} for character in name):
            self.fail("blank")
        return name


class ExtensionField(serializers.CharField):
    default_error_messages = dict.fromkeys(INPUT_ERROR_CODES, "Enter 3 or 4 digits")

    def to_internal_value(self, data: Any) -> str:
        extension = super().to_internal_value(data)
        if not re.fullmatch(r"[0-9]{3,4}", extension):
            self.fail("invalid")
        return extension


class TimeZoneField(serializers.CharField):
    """An IANA time zone name."""

    default_error_messages = dict.fromkeys(INPUT_ERROR_CODES, "Choose a time zone")

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in _load_time_zone_names():
            self.fail("invalid")
        return name


@cache
def _load_time_zone_names() -> frozenset[str]:
    # zoneinfo.available_timezones() also lists host files such as "localtime".
    return frozenset(resources.files("tzdata").joinpath("zones").read_text().split())
