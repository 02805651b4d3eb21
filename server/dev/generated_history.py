"""Fills a business with generated rows, for the browser tests and the screen benchmark."""

from typing import Any

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.models import Member
from deskbell.businesses.permissions import get_member
from deskbell.calls.models import Call
from deskbell.contacts.models import Contact, ContactPhone
from deskbell.core.validation import validate_input
from deskbell.messaging.models import Conversation, Message, TimelineEntry
from deskbell.phone_numbers.models import PhoneNumber
from dev.benchmark.customers import build_remote_sql
from dev.benchmark.series import build_id_sql, compute_id, insert_series
from dev.benchmark.vocabulary import build_preview_sql, build_sentence_sql

MAX_ROW_COUNT = 10_000
TIMESTAMP_SQL = "now() - i * interval '10 minutes'"


def _generate_contacts(number: PhoneNumber, indexes: range) -> None:
    contact_id = build_id_sql(f"{number.id}-contact")
    name = "'customer ' || lpad(i::text, 5, '0')"
    business_id = f"'{number.business_id}'"
    insert_series(
        Contact,
        indexes,
        id=contact_id,
        business_id=business_id,
        name=f"initcap({name})",
        search_text=name,
        sort_key=name,
    )
    insert_series(
        ContactPhone,
        indexes,
        contact_id=contact_id,
        business_id=business_id,
        e164=build_remote_sql("i"),
    )


def _generate_calls(number: PhoneNumber, member: Member, indexes: range) -> None:
    insert_series(
        Call,
        indexes,
        id=build_id_sql(f"{number.id}-call"),
        business_id=f"'{number.business_id}'",
        number_id=f"'{number.id}'",
        member_id=f"'{member.id}'",
        participant_ids=f"ARRAY['{member.id}'::uuid]",
        direction="'in'",
        state="'ended'",
        remote=build_remote_sql("i"),
        created_at=TIMESTAMP_SQL,
        answered_at=TIMESTAMP_SQL,
        ended_at=f"{TIMESTAMP_SQL} + interval '2 minutes'",
    )


def _generate_conversations(number: PhoneNumber, indexes: range) -> None:
    insert_series(
        Conversation,
        indexes,
        id=build_id_sql(f"{number.id}-conversation"),
        business_id=f"'{number.business_id}'",
        number_id=f"'{number.id}'",
        remote=build_remote_sql("i"),
        can_reply="true",
        last_activity_at=TIMESTAMP_SQL,
        preview=build_preview_sql(),
    )


def _generate_texts(conversation: Conversation, member: Member, indexes: range) -> None:
    message_id = build_id_sql(f"{conversation.id}-message")
    is_inbound = "i % 3 > 0"
    insert_series(
        Message,
        indexes,
        id=message_id,
        send_key=message_id,
        conversation_id=f"'{conversation.id}'",
        number_id=f"'{conversation.number_id}'",
        origin=f"CASE WHEN {is_inbound} THEN 'customer' ELSE 'member' END",
        state=f"CASE WHEN {is_inbound} THEN 'received' ELSE 'delivered' END",
        body=f"'Text ' || lpad(i::text, 5, '0') || ' ' || {build_sentence_sql()}",
        created_at=TIMESTAMP_SQL,
    )
    insert_series(
        TimelineEntry,
        indexes,
        id=message_id,
        message_id=message_id,
        conversation_id=f"'{conversation.id}'",
        kind="'message'",
        actor_id=f"CASE WHEN NOT {is_inbound} THEN '{member.id}'::uuid END",
        occurred_at=TIMESTAMP_SQL,
    )


@transaction.atomic
def generate_history(*, number: PhoneNumber, member: Member, row_count: int) -> Conversation:
    """Add `row_count` each of contacts, calls, conversations and texts, numbered from the newest.

    Returns the conversation with "Customer 00001", which holds every text.
    """
    indexes = range(1, row_count + 1)
    _generate_contacts(number, indexes)
    _generate_calls(number, member, indexes)
    _generate_conversations(number, indexes)
    conversation = Conversation.objects.get(id=compute_id(f"{number.id}-conversation", 1))
    _generate_texts(conversation, member, indexes)
    return conversation


class GeneratedHistorySerializer(serializers.Serializer[Any]):
    number_id = serializers.UUIDField()
    row_count = serializers.IntegerField(min_value=1, max_value=MAX_ROW_COUNT)


class GeneratedHistoryView(APIView):
    def post(self, request: Request) -> Response:
        body = validate_input(GeneratedHistorySerializer, request, request.data)
        member = get_member(request)
        number = get_object_or_404(PhoneNumber, id=body["number_id"], business=member.business)
        conversation = generate_history(number=number, member=member, row_count=body["row_count"])
        return Response(
            {"conversation_id": conversation.id, "customer": conversation.remote},
            status=status.HTTP_201_CREATED,
        )
