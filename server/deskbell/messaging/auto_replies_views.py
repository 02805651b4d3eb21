from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import IsOwner, get_member
from deskbell.core.validation import validate_input
from deskbell.messaging.auto_replies_serializers import AutoRepliesSerializer
from deskbell.messaging.auto_replies_settings import (
    build_settings,
    list_numbers_with_auto_replies,
    save_auto_replies,
)
from deskbell.phone_numbers.selectors import list_business_numbers


class AutoRepliesListView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=AutoRepliesSerializer(many=True))
    def get(self, request: Request) -> Response:
        numbers = list_numbers_with_auto_replies(get_member(request).business_id)
        settings = [build_settings(number) for number in numbers]
        return Response(AutoRepliesSerializer(settings, many=True).data)


class AutoRepliesDetailView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=AutoRepliesSerializer, responses=AutoRepliesSerializer)
    def put(self, request: Request, number_id: UUID) -> Response:
        numbers = list_business_numbers(get_member(request).business_id)
        number = get_object_or_404(numbers, pk=number_id)
        body = validate_input(AutoRepliesSerializer, request, request.data)
        save_auto_replies(number=number, values_by_kind=body)
        return Response(AutoRepliesSerializer(build_settings(number)).data)
