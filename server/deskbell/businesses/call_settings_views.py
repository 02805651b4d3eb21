from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.call_settings import update_call_settings
from deskbell.businesses.call_settings_serializers import (
    CallSettingsChangesSerializer,
    CallSettingsSerializer,
)
from deskbell.businesses.permissions import IsOwnerOrReadOnly, get_member
from deskbell.core.validation import validate_input


class CallSettingsView(APIView):
    permission_classes = [IsOwnerOrReadOnly]

    @extend_schema(responses=CallSettingsSerializer)
    def get(self, request: Request) -> Response:
        return Response(CallSettingsSerializer(get_member(request).business).data)

    @extend_schema(request=CallSettingsChangesSerializer, responses=CallSettingsSerializer)
    def patch(self, request: Request) -> Response:
        body = validate_input(CallSettingsChangesSerializer, request, request.data)
        business = update_call_settings(business=get_member(request).business, **body)
        return Response(CallSettingsSerializer(business).data)
