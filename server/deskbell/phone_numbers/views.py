from dataclasses import asdict
from uuid import UUID

from django.conf import settings
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import IsOwner, IsOwnerOrReadOnly, get_member
from deskbell.core.validation import validate_input
from deskbell.phone_numbers.editing import update_number
from deskbell.phone_numbers.purchases import buy_number
from deskbell.phone_numbers.releasing import release_number
from deskbell.phone_numbers.search import search_available_numbers
from deskbell.phone_numbers.selectors import list_accessible_numbers, list_visible_numbers
from deskbell.phone_numbers.serializers import (
    AvailableNumberSerializer,
    NumberOrderSerializer,
    NumberSearchSerializer,
    PhoneNumberSerializer,
)


class NumberListView(APIView):
    permission_classes = [IsOwnerOrReadOnly]

    @extend_schema(responses=PhoneNumberSerializer(many=True))
    def get(self, request: Request) -> Response:
        numbers = list_visible_numbers(get_member(request)).order_by("created_at")
        return Response(
            PhoneNumberSerializer(numbers.prefetch_related("assigned_members"), many=True).data
        )

    @extend_schema(request=NumberOrderSerializer, responses={201: PhoneNumberSerializer})
    def post(self, request: Request) -> Response:
        """Buy a number into a free paid slot. Without one, the response is a 402."""
        body = validate_input(NumberOrderSerializer, request, request.data)
        number = buy_number(owner=get_member(request), e164=body["e164"])
        return Response(PhoneNumberSerializer(number).data, status=status.HTTP_201_CREATED)


class NumberDetailView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=PhoneNumberSerializer, responses=PhoneNumberSerializer)
    def put(self, request: Request, number_id: UUID) -> Response:
        number = get_object_or_404(list_accessible_numbers(get_member(request)), pk=number_id)
        update_number(number=number, **validate_input(PhoneNumberSerializer, request, request.data))
        return Response(PhoneNumberSerializer(number).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, number_id: UUID) -> Response:
        """Release the number. It stays in the list as `released`, for its calls and texts.

        A number that routes to a menu or has an open port gets a 409.
        """
        number = get_object_or_404(list_accessible_numbers(get_member(request)), pk=number_id)
        release_number(number=number)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AvailableNumberListView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(
        parameters=[NumberSearchSerializer], responses=AvailableNumberSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        query = validate_input(NumberSearchSerializer, request, request.query_params)["query"]
        numbers = search_available_numbers(business_id=get_member(request).business_id, query=query)
        price = {
            "monthly_price": settings.NUMBER_MONTHLY_PRICE,
            "currency": settings.NUMBER_CURRENCY,
        }
        priced_numbers = [asdict(number) | price for number in numbers]
        return Response(AvailableNumberSerializer(priced_numbers, many=True).data)
