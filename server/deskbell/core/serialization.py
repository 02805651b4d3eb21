from functools import cache
from typing import Any

from rest_framework.serializers import Serializer


def serialize_instance(serializer_class: type[Serializer[Any]], instance: object) -> dict[str, Any]:
    """Return `serializer_class(instance).data`, for a serializer that reads no `context`.

    A new serializer copies and introspects its fields, which takes about as long as serializing a
    page with them. `to_representation` keeps no state, so one serializer serves all requests.
    """
    return _get_serializer(serializer_class).to_representation(instance)


@cache
def _get_serializer(serializer_class: type[Serializer[Any]]) -> Serializer[Any]:
    return serializer_class()
