"""Writes the call log rows that routing would have written for each CallScript."""

from datetime import datetime, timedelta

from deskbell.businesses.models import Business, Member
from deskbell.calls.models import Call, CallStep, Voicemail
from deskbell.calls.routing.targets import MEMBER_RING_SECONDS
from deskbell.messaging.call_entries import record_call
from deskbell.messaging.models import UnreadState
from deskbell.receptionist.models import Menu, RingGroup, Target, get_target_name
from deskbell.spam.blocking import enforce_block
from dev.demo.audio import load_audio
from dev.demo.call_scripts import CallScript

MENU_SECONDS = 6
ANSWER_SECONDS = 5
ABANDON_SECONDS = 14
VOICEMAIL_PROMPT_SECONDS = 3
# A voicemail older than this many business minutes has been heard.
UNHEARD_MINUTES = 120

Kind = CallStep.Kind


class CallBuilder:
    def __init__(self, business: Business, script: CallScript, started_at: datetime) -> None:
        self.script = script
        self.members = {member.extension: member for member in business.members.all()}
        self.current_time = started_at
        self.call = Call.objects.create(
            business=business,
            number=business.phone_numbers.get(e164=script.line),
            direction=Call.Direction.OUT if script.is_outbound else Call.Direction.IN,
            remote=script.remote,
            member=self.members[script.extension] if script.extension else None,
            created_at=started_at,
        )

    def save_call(self) -> None:
        member = self.call.member
        if member and self.script.is_outbound:
            self.call.participant_ids = [member.id]
            self._add_step(Kind.PLACED, member.display_name)
            self._add_conversation()
        else:
            self._add_incoming_steps()
        self.call.ended_at = self.current_time
        self.call.save()
        self._add_timeline_entry()

    def _add_timeline_entry(self) -> None:
        voicemail = getattr(self.call, "voicemail", None)
        record_call(self.call, has_new_voicemail=voicemail is not None)
        if voicemail and voicemail.heard_at:
            UnreadState.objects.filter(conversation__entries=self.call.id).delete()

    def _add_incoming_steps(self) -> None:
        self._add_step(Kind.CALLED, self.call.number.label)
        if block := enforce_block(self.call.business_id, self.call.remote):
            self.call.state = Call.State.BLOCKED
            self.call.block_reason, self.call.report_count = block.reason, block.report_count
            self._add_step(Kind.BLOCKED, after_seconds=1)
            return
        target = self.call.number.target
        if isinstance(target, Menu):
            target = self._add_menu_entry(target)
        self.call.route_name = get_target_name(target)
        if isinstance(target, RingGroup):
            self._add_ringing(list(target.members.order_by("extension")))
        elif isinstance(target, Member):
            self._add_ringing([target])

        if self.call.member:
            self._add_conversation(self.call.member.display_name)
        elif self.script.voicemail_name:
            self._add_voicemail(self.script.voicemail_name, target)
        else:
            self.call.state = Call.State.MISSED
            self._add_step(Kind.HUNG_UP, after_seconds=ABANDON_SECONDS)

    def _add_menu_entry(self, menu: Menu) -> Target:
        digits = self.call.pressed_digits = self.script.digits
        option = menu.options.filter(key=digits).first()
        target = option.target if option else self.members[digits]
        kind = Kind.PRESSED_KEY if option else Kind.DIALED_EXTENSION
        self._add_step(Kind.HEARD_MENU, menu.name)
        self._add_step(kind, get_target_name(target), digits=digits, after_seconds=MENU_SECONDS)
        return target

    def _add_ringing(self, members: list[Member]) -> None:
        self.call.participant_ids = [member.id for member in members]
        online_members = [member for member in members if member.status == Member.Status.ONLINE]
        self._add_step(Kind.RANG, *(member.display_name for member in online_members))

    def _add_conversation(self, *answering_names: str) -> None:
        self._add_step(Kind.ANSWERED, *answering_names, after_seconds=ANSWER_SECONDS)
        self.call.state = Call.State.ENDED
        self.call.answered_at = self.current_time
        if self.script.recording_name:
            self._add_recording(self.script.recording_name)
        if self.script.transfer_extension and self.call.member:
            self._add_transfer(self.call.member, self.members[self.script.transfer_extension])
        self.current_time = self.call.answered_at
        self._add_step(Kind.HUNG_UP, after_seconds=self.script.talk_seconds)

    def _add_recording(self, audio_name: str) -> None:
        audio = load_audio(audio_name)
        self.call.recording_count = 1
        self.call.recordings.create(
            created_by=self.call.member,
            created_at=self.current_time,
            stopped_at=self.current_time + timedelta(seconds=audio.duration_seconds),
            audio=audio.file,
            duration_sec=round(audio.duration_seconds),
        )

    def _add_transfer(self, member: Member, target: Member) -> None:
        names = [member.display_name, target.display_name]
        self._add_step(Kind.STARTED_TRANSFER, *names, after_seconds=self.script.talk_seconds // 3)
        self._add_step(Kind.TRANSFERRED, target.display_name, after_seconds=ANSWER_SECONDS)
        self.call.transferred_from, self.call.member = member, target
        self.call.participant_ids = sorted({*self.call.participant_ids, target.id})

    def _add_voicemail(self, audio_name: str, target: Target) -> None:
        if target is not None:
            ring_seconds = target.ring_sec if isinstance(target, RingGroup) else MEMBER_RING_SECONDS
            self._add_step(Kind.NO_ANSWER, after_seconds=ring_seconds)
        audio = load_audio(audio_name)
        duration_sec = round(audio.duration_seconds)
        self._add_step(Kind.SENT_TO_VOICEMAIL)
        self._add_step(Kind.LEFT_VOICEMAIL, after_seconds=VOICEMAIL_PROMPT_SECONDS + duration_sec)
        self.call.state = Call.State.VOICEMAIL
        is_heard = self.script.business_minutes_ago > UNHEARD_MINUTES
        Voicemail.objects.create(
            call=self.call,
            audio=audio.file,
            duration_sec=duration_sec,
            heard_at=self.current_time if is_heard else None,
            created_at=self.current_time,
        )

    def _add_step(self, kind: Kind, *names: str, digits: str = "", after_seconds: int = 0) -> None:
        self.current_time += timedelta(seconds=after_seconds)
        self.call.steps.create(
            kind=kind, names=list(names), digits=digits, occurred_at=self.current_time
        )
