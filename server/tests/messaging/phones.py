"""The two sides of a conversation, driven as they are in real use."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from deskbell.accounts.devices import set_push_token
from deskbell.accounts.models import DeviceToken
from dev.carrier.texts import send_customer_text
from dev.models import CarrierText, SentPush
from tests.calls.phones import CUSTOMER
from tests.support.api import create_client

# Enough for every queued text of a test to leave at the default rate.
SEND_SECONDS = 5


def build_scheduled_text(**fields):
    """Return the request body of a text that is due in an hour."""
    send_at = timezone.now() + timedelta(hours=1)
    return {"body": "Reminder", "sendAt": send_at, "sendsRegardless": False, **fields}


class Customer:
    """An outside phone that texts `number`."""

    def __init__(self, worker, number, remote=CUSTOMER):
        self.worker = worker
        self.number = number
        self.remote = remote

    def send_text(self, body):
        self.worker.advance_clock(1)
        send_customer_text(from_number=self.remote, to_number=self.number.e164, body=body)
        self.worker.run_jobs()

    def list_received_bodies(self):
        self.worker.advance_clock(SEND_SECONDS)
        texts = CarrierText.objects.filter(from_number=self.number.e164, to_number=self.remote)
        return [text.body for text in texts.order_by("created_at")]


class Messenger:
    """One signed-in device of `member`, with the conversation between `number` and `remote`."""

    def __init__(self, worker, member, number, remote=CUSTOMER):
        self.worker = worker
        self.member = member
        self.client = create_client(member.user)
        device = DeviceToken.objects.filter(user=member.user).latest("created")
        set_push_token(device=device, push_token=member.email)
        conversation = self.client.post("/conversations", {"numberId": number.id, "to": remote})
        self.path = f"/conversations/{conversation.json()['id']}"

    def post_request(self, path, body=None):
        response = self.client.post(self.path + path, body)
        self.worker.run_jobs()
        return response

    def queue_text(self, body, **fields):
        """Post a text without letting a worker run."""
        return self.client.post(f"{self.path}/messages", {"id": uuid4(), "body": body, **fields})

    def send_text(self, body, **fields):
        response = self.queue_text(body, **fields)
        self.worker.advance_clock(SEND_SECONDS)
        return response

    def schedule_text(self, **fields):
        body = {"id": uuid4(), **build_scheduled_text(**fields)}
        return self.post_request("/scheduled-texts", body)

    def get_conversation(self):
        return self.client.get(self.path).json()

    def list_entries(self):
        """Return the newest page, oldest entry first."""
        return self.client.get(f"{self.path}/timeline").json()["results"][::-1]

    def list_messages(self):
        return [entry["message"] for entry in self.list_entries() if entry["message"]]

    def list_inbox(self, **query):
        return self.client.get("/conversations", query).json()["results"]

    def list_pushes(self, push_type):
        self.worker.run_jobs()
        return list(SentPush.objects.filter(push_token=self.member.email, data__type=push_type))
