from typing import Any

from rest_framework import serializers

from deskbell.billing.serializers import PriceSerializer
from deskbell.businesses.fields import BusinessRelatedField, NameField
from deskbell.businesses.models import Member
from deskbell.core.fields import PhoneNumberField
from deskbell.core.phone_numbers import is_allowed_destination
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.phone_numbers.search import InvalidSearchError, SearchQuery, parse_search_query
from deskbell.receptionist.targets import TargetSerializer

INVALID_SEARCH = "Enter a 3-digit area code or a city"


class PhoneNumberSerializer(serializers.ModelSerializer[PhoneNumber]):
    label = NameField(blank_message="Enter a label")  # type: ignore[assignment]
    route = TargetSerializer(source="*")
    assigned_member_ids = BusinessRelatedField(
        source="assigned_members", queryset=Member.objects.all(), many=True
    )

    class Meta:
        model = PhoneNumber
        fields = ["id", "e164", "label", "state", "route", "assigned_member_ids"]
        read_only_fields = ["e164", "state"]


class NumberOrderSerializer(serializers.Serializer[Any]):
    e164 = PhoneNumberField()

    def validate_e164(self, e164: str) -> str:
        if not is_allowed_destination(e164):
            raise serializers.ValidationError("Deskbell can’t host this kind of number")
        return e164


class NumberSearchSerializer(serializers.Serializer[Any]):
    query = NameField(blank_message=INVALID_SEARCH)

    def validate_query(self, text: str) -> SearchQuery:
        try:
            return parse_search_query(text)
        except InvalidSearchError as error:
            raise serializers.ValidationError(INVALID_SEARCH) from error


class AvailableNumberSerializer(PriceSerializer):
    e164 = serializers.CharField()
    locality = serializers.CharField()
