"""What must hold once the server has recovered. Each function returns the violations."""

from collections import Counter
from collections.abc import Iterable, Sequence

from deskbell.calls.models import Call, Leg, QueuedCommand, RoutingState
from deskbell.messaging.models import Message
from deskbell.telephony.models import ProviderEvent
from dev.carrier.legs import filter_live_legs
from dev.faults.calls import CALL_SCRIPTS, ScriptedCall
from dev.faults.phone import Phone
from dev.faults.traffic import TrafficLog
from dev.load.businesses import LoadBusiness
from dev.load.texts import list_stored_bodies, tally_texts
from dev.models import CarrierText


def check_texts(businesses: Sequence[LoadBusiness], log: TrafficLog) -> list[str]:
    stored = tally_texts(
        expected_bodies=log.inbound_bodies + log.outbound_bodies,
        actual_bodies=list_stored_bodies(businesses),
    )
    sent = tally_texts(
        expected_bodies=log.outbound_bodies,
        actual_bodies=CarrierText.objects.values_list("body", flat=True),
    )
    unsent_messages = Message.objects.filter(
        number__in=[business.number for business in businesses],
        state__in=[Message.State.QUEUED, Message.State.FAILED],
    )
    return _describe_counts(
        {
            "Texts missing from their conversation": stored.lost_count,
            "Texts stored twice": stored.doubled_count,
            "Texts that never reached the provider": sent.lost_count,
            "Texts sent twice": sent.doubled_count,
            "Texts still queued or failed": unsent_messages.count(),
        }
    )


def check_calls(businesses: Sequence[LoadBusiness], log: TrafficLog) -> list[str]:
    calls = Call.objects.filter(number__in=[business.number for business in businesses])
    row_counts = Counter(calls.values_list("remote", flat=True))
    completed_calls = [call for call in log.calls if call.is_completed]
    voicemail_remotes = [
        call.remote for call in completed_calls if call.script == ScriptedCall.leave_voicemail
    ]
    return _describe_counts(
        {
            "Calls not logged exactly once": sum(
                row_counts[call.remote] != 1 for call in log.calls if call.is_placed
            ),
            "Calls that have not ended": calls.filter(ended_at=None).count(),
            "Calls still being routed": RoutingState.objects.count(),
            "Legs still live": Leg.objects.exclude(state=Leg.State.ENDED).count(),
            "Legs still live at the provider": filter_live_legs().count(),
            "Unsent provider commands": QueuedCommand.objects.count(),
            "Unapplied provider events": ProviderEvent.objects.filter(applied_at=None).count(),
            "Lost voicemails": calls.filter(remote__in=voicemail_remotes, voicemail=None).count(),
            "Call scripts that never completed": len(
                set(CALL_SCRIPTS) - {call.script for call in completed_calls}
            ),
        }
    )


async def check_phones(phones: Iterable[Phone]) -> list[str]:
    return [
        f"A phone shows an outdated {row}"
        for phone in phones
        for row in await phone.list_outdated_rows()
    ]


def _describe_counts(counts: dict[str, int]) -> list[str]:
    return [f"{description}: {count}" for description, count in counts.items() if count]
