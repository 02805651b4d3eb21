"""The two kinds of party in a call, driven as they are in real use."""

from deskbell.calls.models import Call, Leg
from dev.carrier import outside
from tests.support.api import create_client

CUSTOMER = "+12025550143"


class Caller:
    """An outside phone that has dialed `number`."""

    def __init__(self, worker, number, caller_id=CUSTOMER):
        self.worker = worker
        self.leg_id = outside.place_call(from_number=caller_id, to_number=number.e164)
        worker.run_jobs()

    def get_call(self):
        return Call.objects.get(legs=self.leg_id)

    def get_carrier_leg(self):
        return outside.get_leg(self.leg_id)

    def get_peer(self):
        """Return the member whom the carrier has bridged to the caller, if any."""
        peer_id = self.get_carrier_leg().peer_id
        return peer_id and Leg.objects.get(pk=peer_id).member

    def list_ringing_members(self):
        legs = self.get_call().legs.filter(member__isnull=False, state=Leg.State.RINGING)
        return [leg.member for leg in legs]

    def list_step_kinds(self):
        return [step.kind for step in self.get_call().steps.all()]

    def is_sent_to_voicemail(self):
        return "sent_to_voicemail" in self.list_step_kinds()

    def press_keys(self, digits):
        for digit in digits:
            outside.press_key(self.leg_id, digit)
            self.worker.run_jobs()

    def wait_for_beep(self):
        for _ in range(300):
            if self.get_carrier_leg().is_recording:
                return
            self.worker.advance_clock(0.25)
        raise AssertionError(f"leg_id={self.leg_id} was never recorded")

    def leave_voicemail(self):
        """Wait for the beep, speak for 5 s and hang up."""
        self.wait_for_beep()
        self.worker.advance_clock(5)
        self.hang_up()

    def hang_up(self):
        outside.hang_up(self.leg_id)
        self.worker.run_jobs()


class MemberPhone:
    """One signed-in device of `member`."""

    def __init__(self, worker, member):
        self.worker = worker
        self.member = member
        self.client = create_client(member.user)

    def send_request(self, method, path, body=None):
        response = getattr(self.client, method)(path, body)
        self.worker.run_jobs()
        assert response.status_code != 500
        return response

    def post_request(self, path, body=None):
        return self.send_request("post", path, body)

    def claim_call(self, call):
        return self.post_request(f"/calls/{call.id}/answer")

    def connect_media(self, leg):
        outside.answer_leg(leg["id"])
        self.worker.run_jobs()

    def answer_call(self, call):
        leg = self.claim_call(call).json()
        self.connect_media(leg)
        return leg

    def decline_call(self, call):
        return self.post_request(f"/calls/{call.id}/decline")

    def hang_up_call(self, call):
        return self.post_request(f"/calls/{call.id}/hang-up")

    def transfer_call(self, call, target, *, is_announced):
        body = {"targetId": target.id, "isAnnounced": is_announced}
        return self.post_request(f"/calls/{call.id}/transfer", body)

    def cancel_transfer(self, call):
        return self.send_request("delete", f"/calls/{call.id}/transfer")

    def start_recording(self, call):
        return self.send_request("put", f"/calls/{call.id}/recording")

    def stop_recording(self, call):
        return self.send_request("delete", f"/calls/{call.id}/recording")
