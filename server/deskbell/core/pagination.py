from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.db.models import Model, Q, QuerySet
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers

# About two phone screens of rows. The time of a list request is mostly per row.
PAGE_SIZE = 20
# No row is older. Subtracting from a date near year 1 would overflow.
MIN_CURSOR_TIME = datetime(1970, 1, 1, tzinfo=UTC)

Row = TypeVar("Row", bound=Model)


@dataclass(frozen=True)
class Cursor:
    """The sort key of a page's last row. DRF's cursor has no tie-breaker, only an offset."""

    key: datetime | str
    id: UUID


@dataclass(frozen=True)
class Page(Generic[Row]):
    results: Sequence[Row]
    next_cursor: Cursor | None


class CursorField(serializers.CharField):
    default_error_messages = {"invalid": "This page is no longer available."}

    def to_internal_value(self, data: Any) -> Cursor:  # type: ignore[override]
        try:
            key, row_id = urlsafe_base64_decode(str(data)).decode().rsplit(" ", 1)
            return Cursor(self.parse_key(key), UUID(row_id))
        except (ValueError, OverflowError):
            self.fail("invalid")

    def to_representation(self, value: Cursor) -> str:  # type: ignore[override]
        return urlsafe_base64_encode(f"{value.key} {value.id}".encode())

    def parse_key(self, key: str) -> datetime | str:
        # Python accepts larger UTC offsets than PostgreSQL.
        instant = datetime.fromisoformat(key).astimezone(UTC)
        if instant < MIN_CURSOR_TIME:
            raise ValueError(f"key={key!r} is before {MIN_CURSOR_TIME}")
        return instant


class TextCursorField(CursorField):
    def parse_key(self, key: str) -> str:
        if "\x00" in key:
            raise ValueError(f"key={key!r} contains NUL, which PostgreSQL rejects")
        return key


def get_page(
    queryset: QuerySet[Row],
    *,
    key_field: str,
    cursor: Cursor | None,
    size: int = PAGE_SIZE,
    is_ascending: bool = False,
    includes_cursor: bool = False,
) -> Page[Row]:
    """Return the rows after `cursor` in (`key_field`, id) order, by default descending.

    With `includes_cursor`, the page starts at the cursor's own row.
    """
    lookup, sign = ("gt", "") if is_ascending else ("lt", "-")
    if cursor is not None:
        id_lookup = f"{lookup}e" if includes_cursor else lookup
        # The first condition alone lets PostgreSQL start its index scan at the cursor.
        queryset = queryset.filter(
            Q((f"{key_field}__{lookup}e", cursor.key)),
            Q((f"{key_field}__{lookup}", cursor.key)) | Q((f"id__{id_lookup}", cursor.id)),
        )
    rows = list(queryset.order_by(f"{sign}{key_field}", f"{sign}id")[: size + 1])
    if len(rows) <= size:
        return Page(rows, None)
    last_row = rows[size - 1]
    return Page(rows[:size], Cursor(getattr(last_row, key_field), last_row.pk))
