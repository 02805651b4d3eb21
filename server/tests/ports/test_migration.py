import pytest
from cryptography.fernet import Fernet
from django.conf import settings
from django.utils import timezone

from deskbell.phone_numbers.models import PortRequest
from deskbell.phone_numbers.port_tasks import PORT_RESEND_DELAY, resend_unconfirmed_ports
from dev.models import CarrierPort
from tests.phone_numbers.actions import pay_for_slot
from tests.ports.actions import (
    PORTED_E164,
    attach_payment,
    build_event,
    get_port,
    list_number_states,
    list_timeline_states,
    resubmit_port,
)
from tests.support.migrations import apply_all_migrations, revert_to_migration
from tests.support.properties import deliver_events


def migrate_port(owner, **overrides):
    """Store a port with the released columns, upgrade, and return the port's id."""
    apps = revert_to_migration("phone_numbers", "0002_number_released_at")
    fields = {
        "business_id": owner.business_id,
        "e164": PORTED_E164,
        "carrier": "Coastline Wireless",
        "account_number": "48213-07",
        "holder_name": "Maya Chen",
        "pin_encrypted": Fernet(settings.PORT_PIN_KEY).encrypt(b"739184").decode(),
        "submitted_at": timezone.now(),
    }
    port = apps.get_model("phone_numbers", "PortRequest").objects.create(**fields | overrides)
    apply_all_migrations()
    return port.id


def test_submitted_port_completes_under_its_original_id(worker, owner, owner_client):
    port_id = migrate_port(owner)
    assert list_number_states(owner_client) == ["porting"]
    pay_for_slot(owner_client)
    attach_payment(owner_client, port_id)

    deliver_events(worker, [build_event(port_id, "completed")], [0])

    assert list_timeline_states(get_port(owner_client, port_id)) == ["submitted", "completed"]
    assert list_number_states(owner_client) == ["active"]


def test_rejected_port_can_be_resubmitted(owner, owner_client):
    port_id = migrate_port(owner, state="rejected", reject_reason="Wrong name.")
    assert list_timeline_states(get_port(owner_client, port_id)) == ["submitted", "rejected"]

    assert resubmit_port(owner_client, port_id).json()["state"] == "submitted"


def test_unconfirmed_port_is_resent_under_its_original_id(clock, owner, owner_client):
    port_id = migrate_port(owner, submitted_at=None)

    clock.shift(PORT_RESEND_DELAY)
    resend_unconfirmed_ports()

    assert CarrierPort.objects.get().id == port_id
    assert list_number_states(owner_client) == ["porting"]


@pytest.mark.usefixtures("number")
def test_port_of_a_held_number_is_rejected(owner):
    migrate_port(owner, e164="+14155550132")

    assert PortRequest.objects.get().state == "rejected"
