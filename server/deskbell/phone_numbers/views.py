from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import IsOwnerOrReadOnly, get_member
from deskbell.phone_numbers.selectors import list_accessible_numbers
from deskbell.phone_numbers.serializers import PhoneNumberSerializer


class NumberListView(APIView):
    permission_classes = [IsOwnerOrReadOnly]

    @extend_schema(responses=PhoneNumberSerializer(many=True))
    def get(self, request: Request) -> Response:
        numbers = list_accessible_numbers(get_member(request)).order_by("created_at")
        return Response(
            PhoneNumberSerializer(numbers.prefetch_related("assigned_members"), many=True).data
        )
