"""Runs beat's schedule task for one business at a chosen instant."""

from datetime import datetime
from typing import Any
from unittest import mock
from uuid import UUID

import time_machine
from celery import shared_task
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.availability.tasks import evaluate_business_schedules, evaluate_schedules
from deskbell.businesses.permissions import get_member
from deskbell.core.validation import validate_input


@shared_task
def evaluate_schedules_at(business_id: UUID, now: datetime) -> None:
    """Run `evaluate_schedules` at `now`, then only the task that it enqueues for `business_id`.

    A prefork worker process runs one task at a time, so no other code sees the patched clock.
    """
    with time_machine.travel(now, tick=False):
        with mock.patch.object(evaluate_business_schedules, "delay") as enqueue_task:
            evaluate_schedules()
        if mock.call(business_id) in enqueue_task.call_args_list:
            evaluate_business_schedules(business_id)


class ScheduleClockSerializer(serializers.Serializer[Any]):
    now = serializers.DateTimeField()


class ScheduleClockView(APIView):
    def post(self, request: Request) -> Response:
        body = validate_input(ScheduleClockSerializer, request, request.data)
        evaluate_schedules_at.delay(get_member(request).business_id, body["now"])
        return Response(status=status.HTTP_202_ACCEPTED)
