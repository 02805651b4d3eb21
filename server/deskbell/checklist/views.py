from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import IsOwner, get_member
from deskbell.checklist.serializers import ChecklistDismissalSerializer, ChecklistSerializer
from deskbell.checklist.services import State, evaluate_checklist
from deskbell.core.validation import validate_input


class ChecklistView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=ChecklistSerializer)
    def get(self, request: Request) -> Response:
        """The first-run checklist. Once a response has every step done, `state` stays completed."""
        checklist = evaluate_checklist(business_id=get_member(request).business_id)
        return Response(ChecklistSerializer(checklist).data)

    @extend_schema(request=ChecklistDismissalSerializer, responses=ChecklistSerializer)
    def put(self, request: Request) -> Response:
        """Dismiss or reopen the checklist. A completed one does not change."""
        body = validate_input(ChecklistDismissalSerializer, request, request.data)
        checklist = evaluate_checklist(
            business_id=get_member(request).business_id,
            requested_state=State.DISMISSED if body["is_dismissed"] else State.OPEN,
        )
        return Response(ChecklistSerializer(checklist).data)
