import json

from deskbell.realtime.publishing import get_business_room, get_member_room


class RecordingChannelLayer:
    """Keeps what is published, in place of Redis."""

    def __init__(self):
        self.messages = []

    async def group_send(self, group, message):
        self.messages.append(message)

    def get_payloads(self, member, name):
        """Return the payloads of the `name` events that the sockets of `member` would receive."""
        rooms = {get_business_room(member.business_id), get_member_room(member.id)}
        return [
            json.loads(message["json"])
            for message in self.messages
            if message.get("name") == name and rooms.intersection(message["rooms"])
        ]
