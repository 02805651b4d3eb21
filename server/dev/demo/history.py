"""Plays the demo business's calls, texts and teamwork in the order in which they happened."""

from datetime import datetime, timedelta
from operator import attrgetter
from zoneinfo import ZoneInfo

from django.utils import timezone

from deskbell.businesses.models import Business
from deskbell.spam.tasks import sync_spam_reports
from dev.demo.call_scripts import CALL_SCRIPTS, CallScript
from dev.demo.calls import CallBuilder
from dev.demo.teamwork import create_teamwork_entry, schedule_reminder
from dev.demo.teamwork_scripts import TEAMWORK_SCRIPTS, TeamworkScript
from dev.demo.text_scripts import TEXT_SCRIPTS, TextScript
from dev.demo.texts import create_text

OPENING_HOUR = 8
CLOSING_HOUR = 18


def create_history(business: Business) -> None:
    sync_spam_reports()
    local_now = timezone.now().astimezone(ZoneInfo(business.time_zone))
    scripts: list[CallScript | TextScript | TeamworkScript] = [
        *CALL_SCRIPTS,
        *TEXT_SCRIPTS,
        *TEAMWORK_SCRIPTS,
    ]
    for script in sorted(scripts, key=attrgetter("business_minutes_ago"), reverse=True):
        occurred_at = subtract_business_minutes(local_now, script.business_minutes_ago)
        if isinstance(script, CallScript):
            CallBuilder(business, script, occurred_at).save_call()
        elif isinstance(script, TextScript):
            create_text(business, script, occurred_at)
        else:
            create_teamwork_entry(business, script, occurred_at)
    schedule_reminder(business, local_now)


def subtract_business_minutes(local_time: datetime, minutes: int) -> datetime:
    """Go back from `local_time`, counting only the minutes of opening hours."""
    while minutes:
        local_time -= timedelta(minutes=1)
        if OPENING_HOUR <= local_time.hour < CLOSING_HOUR:
            minutes -= 1
    return local_time
