"""The API's form of a routing target: `{"type": ..., "id": ...}`."""

from typing import Any

from django.db import models
from rest_framework import serializers

from deskbell.businesses.fields import BusinessRelatedField
from deskbell.businesses.models import Member
from deskbell.businesses.permissions import get_member
from deskbell.messaging.fields import MessageBodyField
from deskbell.receptionist.models import Menu, MenuOption, RingGroup, TargetModel


class TargetType(models.TextChoices):
    MEMBER = "member"
    GROUP = "group"
    MENU = "menu"
    VOICEMAIL = "voicemail"


TEXT_TARGET_TYPE = "text"
TARGET_MODELS: dict[str, type[Member | RingGroup | Menu]] = {
    TargetType.MEMBER: Member,
    TargetType.GROUP: RingGroup,
    TargetType.MENU: Menu,
}


class TargetSerializer(serializers.Serializer[TargetModel]):
    # Declared with source="*": it reads its parent's row, and adds `target` to the parent's
    # validated data.

    type = serializers.ChoiceField(
        TargetType.choices, error_messages={"invalid_choice": "Choose where calls go"}
    )
    id = serializers.UUIDField(allow_null=True)

    def to_representation(self, instance: TargetModel) -> dict[str, Any]:
        for target_type in TARGET_MODELS:
            if target_id := getattr(instance, f"target_{target_type}_id"):
                return {"type": str(target_type), "id": str(target_id)}
        return {"type": str(TargetType.VOICEMAIL), "id": None}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["type"] == TargetType.VOICEMAIL:
            return {"target": None}
        business_id = get_member(self.context["request"]).business_id
        model = TARGET_MODELS[attrs["type"]]
        target = model.objects.filter(business_id=business_id, pk=attrs["id"]).first()
        if target is None:
            message = BusinessRelatedField.default_error_messages["does_not_exist"]
            raise serializers.ValidationError(message, code="does_not_exist")
        return {"target": target}


class KeyTargetSerializer(TargetSerializer):
    """A menu key's target, which may also be a text to the caller."""

    type = serializers.ChoiceField(
        [*TargetType.values, TEXT_TARGET_TYPE],
        error_messages={"invalid_choice": "Choose where calls go"},
    )
    body = MessageBodyField(required=False, allow_blank=True, help_text="Only for the type `text`.")

    def to_representation(self, instance: TargetModel) -> dict[str, Any]:
        if isinstance(instance, MenuOption) and instance.text_body:
            return {"type": TEXT_TARGET_TYPE, "id": None, "body": instance.text_body}
        return super().to_representation(instance)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["type"] != TEXT_TARGET_TYPE:
            return super().validate(attrs)
        if not attrs.get("body"):
            raise serializers.ValidationError({"body": "Write a text."}, "blank")
        return {"target": None, "text_body": attrs["body"]}
