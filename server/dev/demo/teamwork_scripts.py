"""The demo team's assignments, notes and finished conversations."""

from dataclasses import dataclass

from deskbell.messaging.models import TimelineEntry
from dev.demo import contacts
from dev.demo.business import JUNE, MAIN_LINE, MAYA, REPAIRS_LINE, SAM, THEO

ASSIGNED = TimelineEntry.Kind.ASSIGNED
DONE = TimelineEntry.Kind.MARKED_DONE
NOTE = TimelineEntry.Kind.NOTE


@dataclass(frozen=True)
class TeamworkScript:
    business_minutes_ago: int
    remote: str
    line: str
    kind: TimelineEntry.Kind
    # The member who acted.
    extension: str
    # The assignee, or the member whom the note mentions.
    target_extension: str | None = None
    note_body: str = ""


VALVE_NOTE = "@Theo this is the valve you quoted. Can you take it?"

TEAMWORK_SCRIPTS = [
    TeamworkScript(6, contacts.DANA, MAIN_LINE, ASSIGNED, THEO, THEO),
    TeamworkScript(7, contacts.DANA, MAIN_LINE, NOTE, MAYA, THEO, VALVE_NOTE),
    TeamworkScript(78, contacts.LAKESIDE_CAFE, MAIN_LINE, ASSIGNED, THEO, MAYA),
    TeamworkScript(445, contacts.GUS, REPAIRS_LINE, DONE, MAYA),
    TeamworkScript(768, contacts.MARCUS, REPAIRS_LINE, DONE, THEO),
    TeamworkScript(854, contacts.MARCUS, REPAIRS_LINE, ASSIGNED, THEO, THEO),
    TeamworkScript(902, contacts.SHORT_CODE, MAIN_LINE, DONE, JUNE),
    TeamworkScript(1131, contacts.BAY_SUPPLY, REPAIRS_LINE, DONE, SAM),
    TeamworkScript(1810, contacts.ELENA, MAIN_LINE, DONE, JUNE),
    TeamworkScript(2536, contacts.HIRO, MAIN_LINE, DONE, JUNE),
    TeamworkScript(2775, contacts.RUTH, MAIN_LINE, DONE, MAYA),
]
