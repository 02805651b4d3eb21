from typing import Any

from rest_framework import serializers

from deskbell.businesses.models import Business
from deskbell.checklist.selectors import Progress
from deskbell.checklist.services import Checklist
from deskbell.phone_numbers.models import PortRequest


class ChecklistPortSerializer(serializers.ModelSerializer[PortRequest]):
    class Meta:
        model = PortRequest
        fields = read_only_fields = ["id", "e164", "state"]


class ChecklistProgressSerializer(serializers.Serializer[Progress]):
    has_number = serializers.BooleanField(help_text="An active or suspended one.")
    has_active_number = serializers.BooleanField()
    unfinished_port = ChecklistPortSerializer(allow_null=True)
    has_teammate = serializers.BooleanField(help_text="An invitation counts.")
    first_menu_id = serializers.UUIDField(allow_null=True)
    has_routed_menu = serializers.BooleanField(help_text="Callers can reach a menu.")
    has_sent_text = serializers.BooleanField(help_text="Written by a member.")


class ChecklistSerializer(serializers.Serializer[Checklist]):
    state = serializers.ChoiceField(Business.ChecklistState.choices)
    progress = ChecklistProgressSerializer()


class ChecklistDismissalSerializer(serializers.Serializer[Any]):
    is_dismissed = serializers.BooleanField()
