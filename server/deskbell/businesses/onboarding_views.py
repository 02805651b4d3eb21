from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.accounts.authentication import get_device
from deskbell.accounts.selectors import get_session
from deskbell.accounts.serializers import SessionSerializer
from deskbell.businesses.onboarding import accept_invitation, create_business, decline_invitation
from deskbell.businesses.serializers import NewBusinessSerializer
from deskbell.core.validation import validate_input


class CreateBusinessView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=NewBusinessSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        body = validate_input(NewBusinessSerializer, request, request.data)
        device = get_device(request)
        device.user.member = create_business(user=device.user, **body)
        return Response(SessionSerializer(get_session(device)).data, status.HTTP_201_CREATED)


class AcceptInvitationView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=None, responses=SessionSerializer)
    def post(self, request: Request, invitation_id: UUID) -> Response:
        device = get_device(request)
        device.user.member = accept_invitation(user=device.user, invitation_id=invitation_id)
        return Response(SessionSerializer(get_session(device)).data)


class DeclineInvitationView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=None, responses=SessionSerializer)
    def post(self, request: Request, invitation_id: UUID) -> Response:
        device = get_device(request)
        decline_invitation(user=device.user, invitation_id=invitation_id)
        return Response(SessionSerializer(get_session(device)).data)
