from deskbell.calls.models import Call
from deskbell.core.phone_numbers import PRIVATE_CALLER
from deskbell.messaging.auto_replies import queue_auto_reply
from deskbell.messaging.models import AutoReply, TimelineEntry
from deskbell.messaging.teamwork import count_customer_activity
from deskbell.messaging.transactions import change_conversation
from deskbell.messaging.unread import count_inbound_item


def record_call(call: Call, *, has_new_voicemail: bool) -> None:
    """Add a finished `call` to its conversation's timeline, or update it there."""
    if call.remote == PRIVATE_CALLER or call.state == Call.State.BLOCKED:
        return
    with change_conversation(call.number, call.remote) as locked:
        entry = TimelineEntry.objects.filter(pk=call.id).first() or TimelineEntry(
            id=call.id, kind=TimelineEntry.Kind.CALL, occurred_at=call.created_at
        )
        is_newly_missed = entry._state.adding and call.state in Call.UNANSWERED_STATES
        entry.call, entry.actor = call, call.member
        locked.save_entry(entry)
        if has_new_voicemail:
            count_inbound_item(locked, occurred_at=call.created_at)
        if is_newly_missed or has_new_voicemail:
            count_customer_activity(locked)
        if is_newly_missed and call.ended_at:
            queue_auto_reply(locked, AutoReply.Kind.MISSED_CALL, occurred_at=call.ended_at)
