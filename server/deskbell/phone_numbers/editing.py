from django.db import transaction

from deskbell.businesses.events import publish_member
from deskbell.businesses.locks import check_rows_exist, lock_business
from deskbell.businesses.models import Member
from deskbell.core.errors import ConflictError
from deskbell.core.jobs import enqueue_on_commit
from deskbell.messaging.tasks import release_assignments
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.receptionist.key_clashes import check_key_clashes
from deskbell.receptionist.models import Target


@transaction.atomic
def update_number(
    *, number: PhoneNumber, label: str, target: Target, assigned_members: list[Member]
) -> None:
    lock_business(number.business_id)
    check_rows_exist(target, *assigned_members)
    number.refresh_from_db(fields=["state"])
    if number.state == PhoneNumber.State.RELEASED:
        raise ConflictError(
            "This number was released, so it can’t be changed.", code="number_released"
        )
    number.label = label
    number.target = target
    number.save(update_fields=["label", "target_member", "target_group", "target_menu"])
    check_key_clashes(number.business_id, field="route")

    changed_members = set(number.assigned_members.all()) ^ set(assigned_members)
    number.assigned_members.set(assigned_members)
    for member in changed_members:
        publish_member(member)
        enqueue_on_commit(release_assignments, member.id)
    publish_resource_change(number.business_id, Resource.NUMBERS)
