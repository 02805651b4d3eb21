from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from deskbell.phone_numbers.models import PortRequest
from deskbell.telephony.events import PortStatus
from dev.carrier import ports as carrier
from tests.phone_numbers.actions import PORT_BODY

PORTED_E164 = "+17075550188"
REASON = "The transfer PIN doesn’t match the account."


def get_submission_id(port_id):
    return PortRequest.objects.get(pk=port_id).submission_id


def advance_port(worker, port_id, step_count=1):
    for _ in range(step_count):
        worker.advance_clock(60)
        carrier.advance_port(get_submission_id(port_id))
    worker.run_jobs()


def complete_port(worker, port_id):
    advance_port(worker, port_id, step_count=3)


def reject_port(worker, port_id, reason=REASON):
    carrier.reject_port(get_submission_id(port_id), reason=reason)
    worker.run_jobs()


def build_event(submission_id, state, *, minutes=1):
    return PortStatus(
        event_id=str(uuid4()),
        occurred_at=timezone.now() + timedelta(minutes=minutes),
        port_id=submission_id,
        e164=PORTED_E164,
        state=state,
        reject_reason=REASON if state == "rejected" else "",
    )


def get_port(client, port_id):
    return client.get(f"/ports/{port_id}").json()


def resubmit_port(client, port_id, **overrides):
    return client.put(f"/ports/{port_id}", PORT_BODY | {"pin": ""} | overrides)


def attach_payment(client, port_id):
    return client.post(f"/ports/{port_id}/payment")


def list_number_states(client):
    return [number["state"] for number in client.get("/numbers").json()]


def list_timeline_states(port):
    return [entry["state"] for entry in port["timeline"]]
