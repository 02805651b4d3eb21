"""Writes past teamwork as the messaging code would have, with nothing to push."""

from datetime import datetime, timedelta
from uuid import uuid4

from deskbell.businesses.models import Business
from deskbell.messaging.models import Conversation, TeamNote, TimelineEntry
from deskbell.messaging.scheduling import create_scheduled_text
from deskbell.messaging.transactions import change_conversation
from dev.demo import contacts
from dev.demo.business import MAIN_LINE, MAYA
from dev.demo.teamwork_scripts import ASSIGNED, DONE, TeamworkScript

REMINDER_HOUR = 8


def create_teamwork_entry(
    business: Business, script: TeamworkScript, occurred_at: datetime
) -> None:
    number = business.phone_numbers.get(e164=script.line)
    actor = business.members.get(extension=script.extension)
    target = business.members.filter(extension=script.target_extension or "").first()
    entry = TimelineEntry(id=uuid4(), kind=script.kind, occurred_at=occurred_at, actor=actor)
    with change_conversation(number, script.remote) as locked:
        if script.kind == DONE:
            locked.conversation.is_done = True
        elif script.kind == ASSIGNED:
            locked.conversation.assignee = entry.assignee = target
        else:
            entry.note = TeamNote.objects.create(
                id=entry.id,
                conversation=locked.conversation,
                body=script.note_body,
                mentioned_ids=[target.id] if target else [],
            )
        locked.save_entry(entry)


def schedule_reminder(business: Business, local_now: datetime) -> None:
    tomorrow = local_now + timedelta(days=1)
    create_scheduled_text(
        conversation=Conversation.objects.get(
            business=business, number__e164=MAIN_LINE, remote=contacts.PRIYA
        ),
        text_id=uuid4(),
        member=business.members.get(extension=MAYA),
        body="Reminder: Sam arrives today between 10 and 11.",
        send_at=tomorrow.replace(hour=REMINDER_HOUR, minute=0, second=0, microsecond=0),
        sends_regardless=False,
    )
