from typing import Any

from rest_framework import serializers

from deskbell.accounts.fields import EmailAddressField
from deskbell.businesses.fields import (
    BusinessRelatedField,
    ExtensionField,
    NameField,
    TimeZoneField,
)
from deskbell.businesses.models import Business, Member
from deskbell.phone_numbers.selectors import list_held_numbers


class BusinessSerializer(serializers.ModelSerializer[Business]):
    class Meta:
        model = Business
        fields = ["id", "name", "time_zone", "checklist_state"]
        read_only_fields = ["checklist_state"]


class MemberSerializer(serializers.ModelSerializer[Member]):
    invite_state = serializers.ChoiceField(Member.InviteState.choices, read_only=True)
    number_ids = serializers.ListField(child=serializers.UUIDField(), read_only=True)
    is_on_call = serializers.BooleanField(read_only=True)

    class Meta:
        model = Member
        fields = read_only_fields = [
            "id",
            "role",
            "display_name",
            "email",
            "extension",
            "status",
            "status_source",
            "status_until",
            "invite_state",
            "number_ids",
            "is_on_call",
            "created_at",
        ]


class NewBusinessSerializer(serializers.Serializer[Any]):
    owner_name = NameField(blank_message="Enter your name")
    name = NameField(blank_message="Enter your business name")
    time_zone = TimeZoneField()


class MemberInputSerializer(serializers.Serializer[Any]):
    display_name = NameField()
    email = EmailAddressField()
    extension = ExtensionField(required=False)
    number_ids = BusinessRelatedField(
        source="numbers",
        queryset=list_held_numbers(),
        many=True,
        required=False,
    )


class MemberChangesSerializer(MemberInputSerializer):
    display_name = NameField(required=False)
    email = EmailAddressField(required=False)


class NextExtensionSerializer(serializers.Serializer[Any]):
    extension = serializers.CharField()
