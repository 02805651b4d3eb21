from typing import Any

from django.db import migrations
from django.db.models import F

OPEN_STATES = ("submitted", "in_review", "approved")


def backfill_ports(apps: Any, _schema_editor: Any) -> None:
    ports = apps.get_model("phone_numbers", "PortRequest").objects
    held_numbers = apps.get_model("phone_numbers", "PhoneNumber").objects.exclude(state="released")
    # The provider knows each existing submission by the id of its port.
    ports.update(submission_id=F("id"))
    listed_ports = ports.exclude(submitted_at=None)
    listed_ports.update(is_confirmed=True)
    listed_ports.filter(state__in=OPEN_STATES, e164__in=held_numbers.values("e164")).update(
        state="rejected", reject_reason="This number is already on Deskbell."
    )
    for port in listed_ports.order_by("created_at"):
        port.timeline.create(state="submitted", occurred_at=port.submitted_at)
        port.timeline.get_or_create(state=port.state, defaults={"occurred_at": port.updated_at})
        if port.state in OPEN_STATES:
            owner = port.business.members.get(role="owner")
            is_first = not held_numbers.filter(business_id=port.business_id).exists()
            number = held_numbers.create(
                business_id=port.business_id,
                e164=port.e164,
                label="Main line" if is_first else "Ported line",
                state="porting",
                target_member=owner,
            )
            number.assigned_members.add(owner)
            ports.filter(pk=port.pk).update(number=number)


class Migration(migrations.Migration):
    dependencies = [("phone_numbers", "0003_port_timeline")]

    operations = [migrations.RunPython(backfill_ports, migrations.RunPython.noop)]
