"""One-tap sign-in for the members of the demo business."""

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.accounts.models import User
from deskbell.accounts.serializers import SendCodeSerializer
from deskbell.accounts.tokens import issue_token
from deskbell.core.validation import validate_input

DEMO_EMAIL_SUFFIX = "@harbor.example"


def list_demo_users() -> QuerySet[User]:
    users = User.objects.filter(email__endswith=DEMO_EMAIL_SUFFIX, member__isnull=False)
    return users.select_related("member").order_by("member__extension")


class DemoLoginsView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    def get(self, request: Request) -> Response:
        members = [user.member for user in list_demo_users()]
        return Response(
            [
                {"email": member.email, "display_name": member.display_name, "role": member.role}
                for member in members
            ]
        )

    def post(self, request: Request) -> Response:
        email = validate_input(SendCodeSerializer, request, request.data)["email"]
        user = get_object_or_404(list_demo_users(), email=email)
        return Response({"token": issue_token(user=user)})
