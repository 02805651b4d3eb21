from rest_framework import serializers

from deskbell.businesses.models import Business, Member


class BusinessSerializer(serializers.ModelSerializer[Business]):
    class Meta:
        model = Business
        fields = ["id", "name", "time_zone"]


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
            "invite_state",
            "number_ids",
            "is_on_call",
            "created_at",
        ]


class StatusSerializer(serializers.Serializer[Member]):
    status = serializers.ChoiceField(Member.Status.choices)
