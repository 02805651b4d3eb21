from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.extensions import get_next_extension
from deskbell.businesses.members import (
    cancel_invitation,
    invite_member,
    resend_invitation,
    update_member,
)
from deskbell.businesses.models import Member
from deskbell.businesses.permissions import IsOwner, IsOwnerOrReadOnly, get_member
from deskbell.businesses.removal import preview_removal, remove_member
from deskbell.businesses.removal_serializers import (
    RemovalPreviewSerializer,
    RemovedMemberSerializer,
)
from deskbell.businesses.selectors import list_members, list_removed_members, reload_member
from deskbell.businesses.serializers import (
    MemberChangesSerializer,
    MemberInputSerializer,
    MemberSerializer,
    NextExtensionSerializer,
)
from deskbell.core.validation import validate_input


def get_teammate(request: Request, member_id: UUID) -> Member:
    return get_object_or_404(Member, business_id=get_member(request).business_id, pk=member_id)


class MemberListView(APIView):
    permission_classes = [IsOwnerOrReadOnly]

    @extend_schema(responses=MemberSerializer(many=True))
    def get(self, request: Request) -> Response:
        members = list_members(get_member(request).business_id)
        return Response(MemberSerializer(members, many=True).data)

    @extend_schema(request=MemberInputSerializer, responses={201: MemberSerializer})
    def post(self, request: Request) -> Response:
        body = validate_input(MemberInputSerializer, request, request.data)
        member = invite_member(business_id=get_member(request).business_id, **body)
        return Response(MemberSerializer(reload_member(member)).data, status.HTTP_201_CREATED)


class RemovedMemberListView(APIView):
    @extend_schema(responses=RemovedMemberSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The names behind the ids of former members, which the history still holds."""
        members = list_removed_members(get_member(request).business_id)
        return Response(RemovedMemberSerializer(members, many=True).data)


class NextExtensionView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=NextExtensionSerializer)
    def get(self, request: Request) -> Response:
        return Response({"extension": get_next_extension(get_member(request).business_id)})


class MemberDetailView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=MemberChangesSerializer, responses=MemberSerializer)
    def patch(self, request: Request, member_id: UUID) -> Response:
        member = get_teammate(request, member_id)
        body = validate_input(MemberChangesSerializer, request, request.data)
        update_member(member=member, **body)
        return Response(MemberSerializer(reload_member(member)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Remove the employee from the team. Their history stays."""
        remove_member(member=get_teammate(request, member_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class RemovalPreviewView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=RemovalPreviewSerializer)
    def get(self, request: Request, member_id: UUID) -> Response:
        """What removing the employee, or cancelling their invitation, would change."""
        preview = preview_removal(get_teammate(request, member_id))
        return Response(RemovalPreviewSerializer(preview).data)


class MemberInvitationView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, member_id: UUID) -> Response:
        """Mail the invitation again."""
        resend_invitation(member=get_teammate(request, member_id))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Cancel the invitation, which deletes the pending member."""
        cancel_invitation(member=get_teammate(request, member_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
