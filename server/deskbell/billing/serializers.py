from typing import Any

from rest_framework import serializers

from deskbell.billing.models import Payment, Subscription
from deskbell.billing.slots import format_sku
from deskbell.core.pagination import CursorField
from deskbell.phone_numbers.models import PhoneNumber

RECEIPT_MAX_LENGTH = 100_000


class PriceSerializer(serializers.Serializer[Any]):
    monthly_price = serializers.IntegerField(help_text="In minor units of `currency`.")
    currency = serializers.CharField()


class OfferSerializer(PriceSerializer):
    sku = serializers.CharField()
    is_paid = serializers.BooleanField()
    is_pending = serializers.BooleanField(help_text="A payment for the slot has not settled yet.")


class ReceiptSerializer(serializers.Serializer[Any]):
    receipt = serializers.CharField(max_length=RECEIPT_MAX_LENGTH)


class SubscribedNumberSerializer(serializers.ModelSerializer[PhoneNumber]):
    class Meta:
        model = PhoneNumber
        fields = read_only_fields = ["id", "e164", "label", "state"]


class SubscriptionSerializer(serializers.ModelSerializer[Subscription]):
    sku = serializers.SerializerMethodField()
    number = SubscribedNumberSerializer(read_only=True, allow_null=True)
    grace_ends_at = serializers.DateTimeField(read_only=True, allow_null=True)

    class Meta:
        model = Subscription
        fields = read_only_fields = [
            "id",
            "slot",
            "sku",
            "state",
            "monthly_price",
            "currency",
            "period_ends_at",
            "grace_ends_at",
            "number",
        ]

    def get_sku(self, subscription: Subscription) -> str:
        return format_sku(subscription.slot)


class InvoiceSerializer(serializers.ModelSerializer[Payment]):
    class Meta:
        model = Payment
        fields = read_only_fields = [
            "id",
            "amount",
            "currency",
            "state",
            "failure_reason",
            "provider_ref",
            "e164",
            "created_at",
        ]


class InvoicePageSerializer(serializers.Serializer[Any]):
    results = InvoiceSerializer(many=True)
    next_cursor = CursorField(allow_null=True)
