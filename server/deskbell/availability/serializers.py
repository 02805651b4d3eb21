from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from deskbell.availability.models import MAX_ROW_COUNT, ScheduleRow
from deskbell.businesses.models import Member
from deskbell.businesses.serializers import MemberSerializer

STATUS_ERRORS: dict[str, Any] = {"invalid_choice": "Choose online or offline"}
DAY_ERRORS: dict[str, Any] = dict.fromkeys(
    ["invalid", "min_value", "max_value"], "Choose a day from 0 (Sunday) to 6 (Saturday)"
)


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class LocalTimeField(serializers.TimeField):
    default_error_messages = {"invalid": "Enter a time from 00:00 to 23:59"}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class StatusSerializer(serializers.Serializer[Member]):
    status = serializers.ChoiceField(Member.Status.choices, error_messages=STATUS_ERRORS)


class ScheduleRowSerializer(serializers.Serializer[ScheduleRow]):
    id = serializers.UUIDField(read_only=True)
    day = serializers.IntegerField(
        min_value=0, max_value=6, error_messages=DAY_ERRORS, help_text="0 is Sunday."
    )
    start = LocalTimeField()
    end = LocalTimeField(help_text="On the next day if it is not after `start`.")
    state = serializers.ChoiceField(Member.Status.choices, error_messages=STATUS_ERRORS)


class ScheduleSerializer(serializers.Serializer[Any]):
    rows = serializers.ListField(
        child=ScheduleRowSerializer(),
        max_length=MAX_ROW_COUNT,
        error_messages={"max_length": "A schedule holds up to {max_length} sets of hours."},
    )


class SavedScheduleSerializer(ScheduleSerializer):
    member = MemberSerializer()
