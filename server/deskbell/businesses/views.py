from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.availability import set_status
from deskbell.businesses.permissions import IsOwnerOrReadOnly, get_member
from deskbell.businesses.selectors import list_members
from deskbell.businesses.serializers import MemberSerializer, StatusSerializer
from deskbell.core.validation import validate_input


class MemberListView(APIView):
    permission_classes = [IsOwnerOrReadOnly]

    @extend_schema(responses=MemberSerializer(many=True))
    def get(self, request: Request) -> Response:
        members = list_members(get_member(request).business_id)
        return Response(MemberSerializer(members, many=True).data)


class StatusView(APIView):
    @extend_schema(request=StatusSerializer, responses=MemberSerializer)
    def put(self, request: Request) -> Response:
        body = validate_input(StatusSerializer, request, request.data)
        member = get_member(request)
        set_status(member=member, status=body["status"])
        return Response(MemberSerializer(list_members(member.business_id).get(pk=member.pk)).data)
