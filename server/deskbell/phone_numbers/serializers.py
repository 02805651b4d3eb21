from rest_framework import serializers

from deskbell.businesses.fields import BusinessRelatedField
from deskbell.businesses.models import Member
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.receptionist.targets import TargetSerializer


class PhoneNumberSerializer(serializers.ModelSerializer[PhoneNumber]):
    route = TargetSerializer(source="*")
    assigned_member_ids = BusinessRelatedField(
        source="assigned_members", queryset=Member.objects.all(), many=True
    )

    class Meta:
        model = PhoneNumber
        fields = ["id", "e164", "label", "state", "route", "assigned_member_ids"]
        read_only_fields = ["e164", "state"]
