import json
from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_DEPTH = 16
MAX_ITEM_COUNT = 1000
# The largest contact import has about 21,000 values.
MAX_VALUE_COUNT = 25_000
TOO_DEEP = f"JSON body is nested more than {MAX_DEPTH} levels deep."


class CamelCaseJSONParser(JSONParser):
    """Bounds the work of validation: DRF checks every item of a list before the list's length."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = json.loads(stream.read().decode())
        except RecursionError as error:
            raise ParseError(TOO_DEEP) from error
        except ValueError as error:
            raise ParseError(f"JSON parse error - {error}") from error
        _check_size(data)
        return underscoreize(data, **api_settings.JSON_UNDERSCOREIZE)


def _check_size(data: object) -> None:
    values, value_count = [data], 0
    for _ in range(MAX_DEPTH + 1):
        values = [child for value in values for child in _list_children(value)]
        value_count += len(values)
        if value_count > MAX_VALUE_COUNT:
            raise ParseError(f"JSON body has more than {MAX_VALUE_COUNT} values.")
        if not values:
            return
    raise ParseError(TOO_DEEP)


def _list_children(value: object) -> list[object]:
    if not isinstance(value, dict | list):
        return []
    if len(value) > MAX_ITEM_COUNT:
        raise ParseError(f"JSON array or object has more than {MAX_ITEM_COUNT} items.")
    return list(value.values()) if isinstance(value, dict) else value
