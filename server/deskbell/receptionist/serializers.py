from typing import Any

from rest_framework import serializers

from deskbell.businesses.fields import BusinessRelatedField, NameField
from deskbell.businesses.models import Member
from deskbell.core.fields import MediaUrlField
from deskbell.phone_numbers.selectors import list_held_numbers
from deskbell.receptionist.models import Greeting
from deskbell.receptionist.targets import KeyTargetSerializer, TargetSerializer

MENU_KEYS = list("0123456789")


def create_seconds_field(min_value: int, max_value: int) -> serializers.IntegerField:
    message = f"Choose from {min_value} to {max_value} seconds"
    return serializers.IntegerField(
        min_value=min_value,
        max_value=max_value,
        error_messages=dict.fromkeys(["required", "invalid", "min_value", "max_value"], message),
    )


class GreetingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    name = NameField()
    audio = serializers.FileField(
        write_only=True,
        error_messages={
            **dict.fromkeys(["required", "invalid"], "Record a greeting first."),
            "empty": "This recording is empty. Record it again.",
        },
    )
    audio_url = MediaUrlField(source="audio")
    duration_sec = serializers.IntegerField(read_only=True)


class MenuOptionSerializer(serializers.Serializer[Any]):
    key = serializers.ChoiceField(
        MENU_KEYS, error_messages={"invalid_choice": "Choose a key from 0 to 9"}
    )
    target = KeyTargetSerializer(source="*")


class BaseMenuSerializer(serializers.Serializer[Any]):
    name = NameField()
    options = MenuOptionSerializer(many=True)
    timeout_sec = create_seconds_field(3, 15)
    timeout_action = TargetSerializer(source="*")
    allow_extension_dial = serializers.BooleanField()


class MenuSerializer(BaseMenuSerializer):
    id = serializers.UUIDField()
    greeting = GreetingSerializer(allow_null=True)
    number_ids = serializers.ListField(child=serializers.UUIDField())


class MenuInputSerializer(BaseMenuSerializer):
    greeting_id = BusinessRelatedField(
        source="greeting",
        queryset=Greeting.objects.all(),
        allow_null=True,
        error_messages={"does_not_exist": "This recording has expired. Record it again."},
    )
    number_ids = BusinessRelatedField(
        source="numbers",
        queryset=list_held_numbers(),
        many=True,
        required=False,
        help_text="The numbers that the menu answers. One that is left out routes to the owner.",
    )

    def validate_options(self, options: list[dict[str, Any]]) -> list[dict[str, Any]]:
        keys = [option["key"] for option in options]
        for index, key in enumerate(keys):
            if key in keys[:index]:
                raise serializers.ValidationError({f"{index}.key": f"Key {key} is already in use"})
        return options


class BaseRingGroupSerializer(serializers.Serializer[Any]):
    name = NameField()
    ring_sec = create_seconds_field(10, 60)
    no_answer_target = TargetSerializer(source="*")


class RingGroupSerializer(BaseRingGroupSerializer):
    id = serializers.UUIDField()
    member_ids = serializers.ListField(child=serializers.UUIDField())


class RingGroupInputSerializer(BaseRingGroupSerializer):
    member_ids = BusinessRelatedField(source="members", queryset=Member.objects.all(), many=True)

    def validate_member_ids(self, members: list[Member]) -> list[Member]:
        if not members:
            raise serializers.ValidationError("Choose at least one person")
        return members
