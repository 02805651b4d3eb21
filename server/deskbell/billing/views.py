from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.billing.receipts import redeem_receipt
from deskbell.billing.serializers import OfferSerializer, ReceiptSerializer
from deskbell.billing.slots import get_offer
from deskbell.businesses.permissions import IsOwner, get_member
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
        """Verify a store receipt. A 402 or 409 is final; after a 504, send the receipt again."""
        body = validate_input(ReceiptSerializer, request, request.data)
        redeem_receipt(business_id=get_member(request).business_id, receipt=body["receipt"])
        return Response(status=status.HTTP_204_NO_CONTENT)
