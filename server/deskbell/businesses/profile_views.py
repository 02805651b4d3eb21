from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.members import update_member
from deskbell.businesses.permissions import IsOwner, get_member
from deskbell.businesses.profile_serializers import BusinessProfileSerializer, OwnProfileSerializer
from deskbell.businesses.profiles import update_business_profile
from deskbell.businesses.selectors import reload_member
from deskbell.businesses.serializers import BusinessSerializer, MemberSerializer
from deskbell.core.validation import validate_input


class OwnProfileView(APIView):
    @extend_schema(request=OwnProfileSerializer, responses=MemberSerializer)
    def put(self, request: Request) -> Response:
        body = validate_input(OwnProfileSerializer, request, request.data)
        member = get_member(request)
        update_member(member=member, display_name=body["display_name"])
        return Response(MemberSerializer(reload_member(member)).data)


class BusinessProfileView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=BusinessProfileSerializer, responses=BusinessSerializer)
    def patch(self, request: Request) -> Response:
        body = validate_input(BusinessProfileSerializer, request, request.data)
        business = update_business_profile(business_id=get_member(request).business_id, **body)
        return Response(BusinessSerializer(business).data)
