from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

CONTAINERS = (dict, list, tuple)


class CamelCaseJSONRenderer(JSONRenderer):
    """Converts each distinct key once. The library's renderer runs a regex on every key."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(_camelize_keys(data), *args, **kwargs)


@lru_cache(maxsize=1024)
def camelize_name(name: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, name))


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            camelize_name(key): _camelize_keys(value) if isinstance(value, CONTAINERS) else value
            for key, value in data.items()
        }
    if isinstance(data, (list, tuple)):
        return [_camelize_keys(item) for item in data]
    return data
