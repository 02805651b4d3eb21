from rest_framework import serializers

from deskbell.businesses.fields import NameField
from deskbell.phone_numbers.models import PortRequest, PortTimelineEntry
from deskbell.phone_numbers.serializers import NumberOrderSerializer


class PortSubmissionSerializer(NumberOrderSerializer):
    carrier = NameField(blank_message="Enter your current carrier")
    account_number = NameField(blank_message="Enter your account number")
    pin = NameField(blank_message="Enter your transfer PIN", write_only=True)
    holder_name = NameField(blank_message="Enter the account holder’s name")


class PortResubmissionSerializer(PortSubmissionSerializer):
    pin = NameField(
        blank_message="Enter your transfer PIN",
        write_only=True,
        required=False,
        allow_blank=True,
        help_text="Omitted or empty keeps the stored PIN.",
    )


class PortTimelineEntrySerializer(serializers.ModelSerializer[PortTimelineEntry]):
    class Meta:
        model = PortTimelineEntry
        fields = read_only_fields = ["state", "occurred_at"]


class PortSerializer(serializers.ModelSerializer[PortRequest]):
    number_id = serializers.UUIDField(read_only=True, allow_null=True)
    needs_payment = serializers.BooleanField(read_only=True)
    timeline = PortTimelineEntrySerializer(many=True, read_only=True)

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
            "number_id",
            "needs_payment",
            "timeline",
            "created_at",
            "updated_at",
        ]
