from typing import Any

from rest_framework import serializers

from deskbell.accounts.fields import EmailAddressField, SignInCodeField
from deskbell.businesses.models import Member
from deskbell.businesses.serializers import BusinessSerializer, MemberSerializer


class InvitationSerializer(serializers.Serializer[Member]):
    id = serializers.UUIDField()
    business_name = serializers.CharField(source="business.name")
    display_name = serializers.CharField()
    extension = serializers.CharField()


class SessionSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()
    email = serializers.EmailField()
    device_id = serializers.UUIDField()
    member = MemberSerializer(allow_null=True)
    business = BusinessSerializer(allow_null=True)
    invitations = InvitationSerializer(many=True)


class PushTokenSerializer(serializers.Serializer[Any]):
    push_token = serializers.CharField(max_length=255, allow_null=True)


class SendCodeSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()


class VerifyCodeSerializer(SendCodeSerializer):
    code = SignInCodeField()


class SignInSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    session = SessionSerializer()
