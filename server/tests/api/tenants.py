"""A business with one row of every kind that a request can name."""

from uuid import uuid4

from django.core.files.base import ContentFile
from django.utils import timezone

from deskbell.businesses.models import Member
from deskbell.calls.models import Call, Recording, Voicemail
from deskbell.messaging.models import Message
from dev.carrier.texts import send_customer_text
from tests import factories
from tests.calls.phones import CUSTOMER, Caller, MemberPhone
from tests.messaging.images import create_jpeg
from tests.phone_numbers.actions import pay_for_slot, submit_port
from tests.ports.actions import reject_port
from tests.support.api import create_client

SCHEDULED_TEXT = {"body": "See you soon", "sendAt": "2027-01-12T17:00:00Z", "sendsRegardless": True}


class Tenant:
    """`ids` names the rows, and `clients` the signed-in users.

    `employee` and `busy_employee` are assigned to the number, and `unassigned` is not. A call rings
    for `employee`, and `busy_employee` is on another. `invitee` and `non_member` have no business.
    """

    def __init__(self, worker, *, area_code):
        self.worker = worker
        self.area_code = area_code
        self.business = factories.BusinessFactory()
        self.ids, self.clients, self.members = {}, {}, {}
        self._add_team()
        self._add_receptionist()
        self._add_ports()
        self._add_conversation()
        self._add_contact()
        self._add_calls()
        worker.run_jobs()

    def _create_row(self, name, path, body, *, user="employee", **options):
        row_id = str(uuid4())
        response = self.clients[user].post(path, {"id": row_id, **body}, **options)
        assert response.status_code < 300, response.json()
        self.ids[name] = response.json().get("id", row_id)

    def _add_team(self):
        for name in ("owner", "employee", "busy_employee", "unassigned"):
            role = Member.Role.OWNER if name == "owner" else Member.Role.EMPLOYEE
            member = factories.MemberFactory(business=self.business, role=role)
            self.members[name], self.ids[name] = member, member.id
            self.clients[name] = create_client(member.user)
        invitee = factories.UserFactory()
        invitation = factories.MemberFactory(business=self.business, user=None, email=invitee.email)
        self.ids["invitation"] = invitation.id
        self.clients["invitee"] = create_client(invitee)
        self.clients["non_member"] = create_client(factories.UserFactory())

    def _add_receptionist(self):
        business = self.business
        self.number = factories.PhoneNumberFactory(
            business=business, e164=f"+1{self.area_code}5550132"
        )
        self.number.assigned_members.add(self.members["employee"], self.members["busy_employee"])
        self.ids |= {
            "number": self.number.id,
            "greeting": factories.GreetingFactory(business=business).id,
            "menu": factories.MenuFactory(business=business).id,
            "other_menu": factories.MenuFactory(business=business, name="Billing").id,
            "group": factories.RingGroupFactory(business=business, members=[self.ids["owner"]]).id,
        }

    def _add_ports(self):
        client = self.clients["owner"]
        for name, line in (("port", "0188"), ("rejected_port", "0189")):
            self.ids[name] = submit_port(client, e164=f"+1{self.area_code}555{line}").json()["id"]
        reject_port(self.worker, self.ids["rejected_port"])
        pay_for_slot(client)

    def _add_conversation(self):
        send_customer_text(from_number=CUSTOMER, to_number=self.number.e164, body="Leaking tap")
        self.worker.run_jobs()
        body = {"numberId": self.number.id, "to": CUSTOMER}
        self._create_row("conversation", "/conversations", body)
        path = f"/conversations/{self.ids['conversation']}"
        self._create_row("message", f"{path}/messages", {"body": "On our way"})
        self.worker.run_jobs()
        Message.objects.filter(pk=self.ids["message"]).update(
            state=Message.State.FAILED, failure_reason=Message.FailureReason.UNREACHABLE
        )
        self._create_row("note", f"{path}/notes", {"body": "Bring a washer"})
        self.ids["scheduled_text"] = uuid4()
        body = {"id": self.ids["scheduled_text"], **SCHEDULED_TEXT}
        self.clients["employee"].post(f"{path}/scheduled-texts", body)
        photo = ContentFile(create_jpeg(), name="tap.jpg")
        self._create_row("attachment", "/attachments", {"photo": photo}, format="multipart")
        self._create_row("saved_reply", "/saved-replies", {"title": "Hours", "body": "9 to 5"})

    def _add_contact(self):
        self._create_row("contact", "/contacts", {"name": "Dana Ruiz", "phones": [CUSTOMER]})
        self.ids["operation"] = uuid4()
        body = {"operationId": self.ids["operation"], "contactId": self.ids["contact"]}
        self._create_row("memo", "/memos", {**body, "text": "Side door"})
        self.clients["owner"].post("/blocked-numbers", {"remotes": ["+12025550199"]})

    def _add_calls(self):
        call = factories.CallFactory(
            number=self.number,
            state=Call.State.VOICEMAIL,
            ended_at=timezone.now(),
            recording_count=1,
        )
        audio = {"audio": ContentFile(b"audio", name="audio.m4a"), "duration_sec": 3}
        Voicemail.objects.create(call=call, **audio)
        recording = Recording.objects.create(
            call=call, created_by=self.members["employee"], stopped_at=timezone.now(), **audio
        )
        live_call = self._ring_member("busy_employee", "+12025550144")
        MemberPhone(self.worker, self.members["busy_employee"]).answer_call(live_call)
        self.ids |= {
            "call": call.id,
            "recording": recording.id,
            "live_call": live_call.id,
            "ringing_call": self._ring_member("employee", "+12025550145").id,
        }

    def _ring_member(self, name, caller_id):
        self.number.target = self.members[name]
        self.number.save()
        return Caller(self.worker, self.number, caller_id).get_call()
