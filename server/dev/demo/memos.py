from datetime import timedelta

from django.utils import timezone

from deskbell.businesses.models import Business
from deskbell.calls.models import Call
from dev.demo.contacts import DANA, GUS, MARCUS, RUTH

# Phone number, author, age in days and text.
CONTACT_MEMOS = [
    (DANA, "Theo Brandt", 5, "Quoted $480 for the water heater valve. Prefers afternoons."),
    (GUS, "Theo Brandt", 9, "Shut-off valve is behind the dryer. Friendly dog in the yard."),
    (MARCUS, "Maya Chen", 12, "Manages six buildings. Put the unit number on every invoice."),
    (RUTH, "Maya Chen", 20, "Hard of hearing, so text rather than call."),
]
CALL_MEMO_TEXT = "Valve replacement booked for Thursday at 2 PM. Park behind the clinic."


def create_memos(business: Business) -> None:
    for e164, author_name, age_days, text in CONTACT_MEMOS:
        business.memos.create(
            contact=business.contacts.get(phones__e164=e164),
            author=business.members.get(display_name=author_name),
            text=text,
            created_at=timezone.now() - timedelta(days=age_days),
        )
    call = Call.objects.filter(business=business, remote=DANA).latest("created_at")
    business.memos.create(
        contact=business.contacts.get(phones__e164=DANA),
        call=call,
        author=call.member,
        text=CALL_MEMO_TEXT,
        created_at=call.ended_at or call.created_at,
    )
