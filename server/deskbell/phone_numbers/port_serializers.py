from rest_framework import serializers

from deskbell.businesses.fields import NameField
from deskbell.phone_numbers.models import PortRequest
from deskbell.phone_numbers.serializers import NumberOrderSerializer


class PortSubmissionSerializer(NumberOrderSerializer):
    carrier = NameField(blank_message="Enter your current carrier")
    account_number = NameField(blank_message="Enter your account number")
    pin = NameField(blank_message="Enter your transfer PIN", write_only=True)
    holder_name = NameField(blank_message="Enter the account holder’s name")


class PortSerializer(serializers.ModelSerializer[PortRequest]):
    class Meta:
        model = PortRequest
        fields = read_only_fields = [
            "id",
            "e164",
            "carrier",
            "account_number",
            "holder_name",
            "state",
            "reject_reason",
            "created_at",
            "updated_at",
        ]
