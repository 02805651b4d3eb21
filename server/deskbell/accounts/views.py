from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from deskbell.accounts.authentication import get_device
from deskbell.accounts.devices import set_push_token, sign_out_device
from deskbell.accounts.selectors import get_session
from deskbell.accounts.serializers import (
    PushTokenSerializer,
    SendCodeSerializer,
    SessionSerializer,
    SignInSerializer,
    VerifyCodeSerializer,
)
from deskbell.accounts.sign_in import send_code, verify_code
from deskbell.accounts.tokens import create_device
from deskbell.core.validation import validate_input


class SendCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = validate_input(SendCodeSerializer, request, request.data)
        # A connection over a Unix socket has no address.
        send_code(email=body["email"], client_address=BaseThrottle().get_ident(request) or "")
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=VerifyCodeSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        body = validate_input(VerifyCodeSerializer, request, request.data)
        device, token = create_device(user=verify_code(**body))
        return Response(SignInSerializer({"token": token, "session": get_session(device)}).data)


class SessionView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=SessionSerializer)
    def get(self, request: Request) -> Response:
        return Response(SessionSerializer(get_session(get_device(request))).data)


class PushTokenView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        body = validate_input(PushTokenSerializer, request, request.data)
        set_push_token(device=get_device(request), push_token=body["push_token"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class SignOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sign_out_device(device=get_device(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
