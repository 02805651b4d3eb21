"""Query parameters that several lists share."""

from typing import Any

from rest_framework import serializers

from deskbell.core.pagination import CursorField

MAX_QUERY_LENGTH = 200


class PageQuerySerializer(serializers.Serializer[Any]):
    cursor = CursorField(required=False)


class SearchQuerySerializer(serializers.Serializer[Any]):
    query = serializers.CharField(
        default="",
        allow_blank=True,
        max_length=MAX_QUERY_LENGTH,
        error_messages={"max_length": "Search for up to {max_length} characters."},
    )
