from deskbell.businesses.models import Member
from deskbell.businesses.selectors import reload_member
from deskbell.businesses.serializers import MemberSerializer
from deskbell.realtime.publishing import get_business_room, publish_event


def publish_member(member: Member) -> None:
    """Send the stored state of `member` to the whole team."""
    payload = MemberSerializer(reload_member(member)).data
    publish_event("member.updated", payload, rooms=[get_business_room(member.business_id)])
