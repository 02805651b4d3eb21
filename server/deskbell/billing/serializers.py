from typing import Any

from rest_framework import serializers

RECEIPT_MAX_LENGTH = 100_000


class PriceSerializer(serializers.Serializer[Any]):
    monthly_price = serializers.IntegerField(help_text="In minor units of `currency`.")
    currency = serializers.CharField()


class OfferSerializer(PriceSerializer):
    sku = serializers.CharField()
    is_paid = serializers.BooleanField()


class ReceiptSerializer(serializers.Serializer[Any]):
    receipt = serializers.CharField(max_length=RECEIPT_MAX_LENGTH)
