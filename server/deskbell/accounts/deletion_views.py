from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.accounts.authentication import get_device
from deskbell.accounts.deletion import delete_account
from deskbell.businesses.permissions import IsOwner
from deskbell.core.validation import validate_input

CONFIRMATION_WORD = "DELETE"


class AccountDeletionSerializer(serializers.Serializer[Any]):
    confirmation = serializers.CharField(
        required=False, allow_blank=True, help_text="An owner must send DELETE, in any case."
    )


class AccountView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(parameters=[AccountDeletionSerializer], responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account and sign out its devices. An owner's business is deleted with it."""
        query = validate_input(AccountDeletionSerializer, request, request.query_params)
        is_confirmed = query.get("confirmation", "").upper() == CONFIRMATION_WORD
        if IsOwner().has_permission(request, self) and not is_confirmed:
            message = f"Type {CONFIRMATION_WORD} to confirm"
            raise serializers.ValidationError({"confirmation": message}, code="not_confirmed")
        delete_account(user=get_device(request).user)
        return Response(status=status.HTTP_204_NO_CONTENT)
