from datetime import timedelta

from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st

from deskbell.telephony.events import SmsReceived, SmsStatus
from dev.carrier.texts import set_outcome
from dev.models import CarrierText
from tests.calls.phones import CUSTOMER
from tests.support.properties import create_delivery_orders, deliver_events, roll_back_example

BODIES = st.lists(st.sampled_from(["Hi", "STOP", "START", "Thanks"]), min_size=3, max_size=3)
STATES = st.lists(st.sampled_from(["sent", "delivered", "failed"]), min_size=2, max_size=2)
SUMMARY_FIELDS = [
    "preview",
    "lastActivityAt",
    "unreadCount",
    "firstUnreadAt",
    "isOptedOut",
    "waitingSince",
]


def create_events(number, bodies, states):
    def get_fields(index):
        return {"event_id": str(index), "occurred_at": timezone.now() + timedelta(seconds=index)}

    message_id = CarrierText.objects.get().id
    return [
        *(
            SmsReceived(**get_fields(index), from_number=CUSTOMER, to_number=number.e164, body=body)
            for index, body in enumerate(bodies)
        ),
        *(
            SmsStatus(**get_fields(index), message_id=message_id, state=state)
            for index, state in enumerate(states, len(bodies))
        ),
    ]


def describe_conversation(messenger):
    """Leave out confirmations, which answer a STOP even if its START is still on the way."""
    conversation = messenger.get_conversation()
    entries = [
        (entry["kind"], entry["occurredAt"], entry["message"])
        for entry in messenger.list_entries()
        if not entry["message"] or entry["message"]["origin"] != "consent_reply"
    ]
    return [conversation[field] for field in SUMMARY_FIELDS], entries


@settings(max_examples=25)
@given(bodies=BODIES, states=STATES, order=create_delivery_orders(5))
def test_any_order_and_repetition_of_events_gives_the_same_conversation(
    worker, number, owner_messenger, bodies, states, order
):
    with roll_back_example(worker):
        set_outcome(CUSTOMER, "no_receipt")
        owner_messenger.send_text("Hello")
        events = create_events(number, bodies, states)
        with roll_back_example(worker):
            deliver_events(worker, events, range(len(events)))
            expected = describe_conversation(owner_messenger)

        deliver_events(worker, events, order)

        assert describe_conversation(owner_messenger) == expected
