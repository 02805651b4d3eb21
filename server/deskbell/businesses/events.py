from deskbell.businesses.models import Member
from deskbell.businesses.selectors import list_members
from deskbell.businesses.serializers import MemberSerializer
from deskbell.realtime.publishing import get_business_room, publish_event


def publish_member(member: Member) -> None:
    """Send the stored state of `member` to the whole team, unless they have been removed."""
    if stored_member := list_members(member.business_id).filter(pk=member.pk).first():
        payload = MemberSerializer(stored_member).data
        publish_event("member.updated", payload, rooms=[get_business_room(member.business_id)])
