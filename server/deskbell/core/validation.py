from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer


def validate_input(
    serializer_class: type[BaseSerializer[Any]], request: Request, data: object
) -> dict[str, Any]:
    """Return the validated `data` of `request`, or raise the ValidationError that yields a 400."""
    serializer = serializer_class(data=data, context={"request": request})
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
