from typing import Any

from django.db.models import QuerySet
from rest_framework import serializers

from deskbell.businesses.permissions import get_member


class BusinessRelatedField(serializers.PrimaryKeyRelatedField[Any]):
    """An id in a request body. It resolves only to a row of the requester's business."""

    default_error_messages = {"does_not_exist": "This no longer exists. Choose again."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet[Any]:
        business_id = get_member(self.context["request"]).business_id
        return super().get_queryset().filter(business_id=business_id)
