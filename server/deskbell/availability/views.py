from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.availability.models import ScheduleRow
from deskbell.availability.serializers import (
    SavedScheduleSerializer,
    ScheduleSerializer,
    StatusSerializer,
)
from deskbell.availability.services import save_schedule, set_status
from deskbell.businesses.permissions import get_member
from deskbell.businesses.selectors import reload_member
from deskbell.businesses.serializers import MemberSerializer
from deskbell.core.validation import validate_input


class StatusView(APIView):
    @extend_schema(request=StatusSerializer, responses=MemberSerializer)
    def put(self, request: Request) -> Response:
        body = validate_input(StatusSerializer, request, request.data)
        member = get_member(request)
        set_status(member=member, status=body["status"])
        return Response(MemberSerializer(reload_member(member)).data)


class ScheduleView(APIView):
    @extend_schema(responses=ScheduleSerializer)
    def get(self, request: Request) -> Response:
        return Response(ScheduleSerializer({"rows": get_member(request).schedule_rows.all()}).data)

    @extend_schema(request=ScheduleSerializer, responses=SavedScheduleSerializer)
    def put(self, request: Request) -> Response:
        """Replace the whole schedule. The status does not change until the next boundary."""
        body = validate_input(ScheduleSerializer, request, request.data)
        member = get_member(request)
        save_schedule(member=member, rows=[ScheduleRow(**row) for row in body["rows"]])
        saved = {"rows": member.schedule_rows.all(), "member": reload_member(member)}
        return Response(SavedScheduleSerializer(saved).data)
