"""The demo business's week of calls, newest first."""

from dataclasses import dataclass

from deskbell.core.phone_numbers import PRIVATE_CALLER
from dev.carrier.spam import SPAM_CALLER
from dev.demo.business import JUNE, MAIN_LINE, MAYA, REPAIRS_LINE, THEO
from dev.demo.contacts import (
    ANA,
    BEN,
    DANA,
    ELENA,
    GUS,
    LAKESIDE_CAFE,
    MARCUS,
    NEW_CUSTOMER,
    OMAR,
    PRIYA,
    RUTH,
)


@dataclass(frozen=True)
class CallScript:
    """An incoming call with neither `extension` nor `voicemail_name` is missed or blocked."""

    business_minutes_ago: int
    remote: str
    line: str
    digits: str = ""
    # The member who answered or placed the call.
    extension: str | None = None
    talk_seconds: int = 0
    voicemail_name: str | None = None
    is_outbound: bool = False
    recording_name: str | None = None
    transfer_extension: str | None = None


CALL_SCRIPTS = [
    CallScript(12, DANA, MAIN_LINE, "1", MAYA, 252, recording_name="water-heater"),
    CallScript(39, NEW_CUSTOMER, MAIN_LINE, "1"),
    CallScript(63, OMAR, REPAIRS_LINE, voicemail_name="quote"),
    CallScript(94, LAKESIDE_CAFE, MAIN_LINE, "", THEO, 115, is_outbound=True),
    CallScript(128, SPAM_CALLER, MAIN_LINE),
    CallScript(171, PRIVATE_CALLER, MAIN_LINE, "2", JUNE, 74),
    CallScript(288, PRIYA, MAIN_LINE, "1", MAYA, 440, transfer_extension=THEO),
    CallScript(452, GUS, MAIN_LINE, "", MAYA, 49, is_outbound=True),
    CallScript(497, GUS, REPAIRS_LINE),
    CallScript(655, DANA, MAIN_LINE, "", MAYA, 188, is_outbound=True),
    CallScript(702, DANA, MAIN_LINE, "9", voicemail_name="water-heater"),
    CallScript(866, MARCUS, REPAIRS_LINE, "", THEO, 317),
    CallScript(1041, ANA, MAIN_LINE, "1", JUNE, 163),
    CallScript(1279, LAKESIDE_CAFE, MAIN_LINE, "", JUNE, 206, is_outbound=True),
    CallScript(1334, LAKESIDE_CAFE, MAIN_LINE, "2", voicemail_name="invoice"),
    CallScript(1518, OMAR, REPAIRS_LINE, "", MAYA, 529),
    CallScript(1763, PRIVATE_CALLER, MAIN_LINE, "1"),
    CallScript(1907, ELENA, MAIN_LINE, "1", JUNE, 98),
    CallScript(2152, PRIYA, REPAIRS_LINE, "", THEO, 141, is_outbound=True),
    CallScript(2386, BEN, MAIN_LINE, MAYA, MAYA, 612),
    CallScript(2611, PRIYA, REPAIRS_LINE, "", THEO, 275),
    CallScript(2849, RUTH, MAIN_LINE, "1", MAYA, 134),
    CallScript(3075, RUTH, MAIN_LINE, "1"),
    CallScript(3402, GUS, MAIN_LINE, "2", JUNE, 87),
    CallScript(3728, OMAR, MAIN_LINE, "1", JUNE, 221),
]
