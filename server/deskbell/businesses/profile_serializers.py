from typing import Any

from rest_framework import serializers

from deskbell.businesses.fields import NameField, TimeZoneField


class OwnProfileSerializer(serializers.Serializer[Any]):
    display_name = NameField(blank_message="Enter your name")


class BusinessProfileSerializer(serializers.Serializer[Any]):
    name = NameField(blank_message="Enter your business name", required=False)
    time_zone = TimeZoneField(required=False)
