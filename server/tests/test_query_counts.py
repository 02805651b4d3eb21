"""Each query adds a fixed cost to a request, and a column left out of `only()` adds one per row.

The counts are an employee's. They include the token's query, and one for the assigned numbers.
"""

from uuid import uuid4

import pytest

from deskbell.calls.models import Call, Voicemail
from deskbell.messaging.models import TimelineEntry
from tests.calls.phones import CUSTOMER
from tests.factories import CallFactory
from tests.messaging.phones import Customer, Messenger


@pytest.fixture
def path_values(worker, number, owner, owner_client, employee):
    """Give a contact two calls and two texts each way, a note and a memo."""
    number.assigned_members.add(employee)
    contact = owner_client.post("/contacts", {"name": "Dana Cake", "phones": [CUSTOMER]}).json()
    messenger = Messenger(worker, owner, number, CUSTOMER)
    conversation_id = messenger.get_conversation()["id"]
    for _ in range(2):
        Customer(worker, number, CUSTOMER).send_text("Is the cake ready?")
        entry = messenger.send_text("The cake is ready").json()
        call = CallFactory(number=number, remote=CUSTOMER, member=owner, state=Call.State.VOICEMAIL)
        Voicemail.objects.create(call=call, audio="voicemails/test.m4a", duration_sec=5)
        TimelineEntry.objects.create(
            id=call.id,
            conversation_id=conversation_id,
            kind=TimelineEntry.Kind.CALL,
            call=call,
            occurred_at=call.created_at,
        )
    messenger.post_request("/notes", {"id": uuid4(), "body": "A regular"})
    memo = {"id": uuid4(), "operationId": uuid4(), "callId": call.id, "text": "Likes lemon"}
    owner_client.post("/memos", memo)
    return {
        "conversation": conversation_id,
        "entry": entry["id"],
        "call": call.id,
        "contact": contact["id"],
    }


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/conversations", 4),
        ("/conversations/{conversation}", 4),
        ("/conversations/{conversation}/timeline", 6),
        ("/conversations/{conversation}/timeline?around={entry}", 8),
        ("/conversations/search?query=cake", 9),
        ("/calls", 4),
        ("/calls?query=dana", 5),
        ("/calls/{call}", 6),
        ("/calls/{call}/memos", 4),
        ("/contacts", 2),
        ("/contacts/{contact}/history", 6),
        ("/contacts/{contact}/memos", 3),
    ],
)
def test_read_has_a_fixed_query_count(
    path_values, employee_client, django_assert_num_queries, path, expected_count
):
    with django_assert_num_queries(expected_count):
        assert employee_client.get(path.format(**path_values)).status_code == 200
