from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.billing.models import Subscription
from deskbell.billing.receipts import redeem_receipt
from deskbell.billing.selectors import list_current_subscriptions, list_payments
from deskbell.billing.serializers import (
    InvoicePageSerializer,
    OfferSerializer,
    ReceiptSerializer,
    SubscriptionSerializer,
)
from deskbell.billing.slots import get_offer
from deskbell.billing.tasks import request_checks
from deskbell.businesses.permissions import IsOwner, get_member
from deskbell.core.pagination import get_page
from deskbell.core.query_serializers import PageQuerySerializer
from deskbell.core.validation import validate_input


class OfferView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=OfferSerializer)
    def get(self, request: Request) -> Response:
        """Describe the slot that the next number will occupy."""
        return Response(OfferSerializer(get_offer(get_member(request).business_id)).data)


class ReceiptListView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=ReceiptSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Verify a store receipt. After a 504, send the receipt again.

        A 402 or 409 is final, except for `payment_pending`, which the server keeps checking.
        """
        body = validate_input(ReceiptSerializer, request, request.data)
        redeem_receipt(business_id=get_member(request).business_id, receipt=body["receipt"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class SubscriptionListView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=SubscriptionSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the subscriptions that hold a number or that the store may still charge for."""
        subscriptions = list_current_subscriptions(get_member(request).business_id)
        return Response(SubscriptionSerializer(subscriptions, many=True).data)


class RefreshView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Have every subscription checked with the store. `resource.changed` reports a change."""
        request_checks(Subscription.objects.filter(business_id=get_member(request).business_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvoiceListView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(parameters=[PageQuerySerializer], responses=InvoicePageSerializer)
    def get(self, request: Request) -> Response:
        """List the payments, newest first."""
        query = validate_input(PageQuerySerializer, request, request.query_params)
        payments = list_payments(get_member(request).business_id)
        page = get_page(payments, key_field="created_at", cursor=query.get("cursor"))
        return Response(InvoicePageSerializer(page).data)
