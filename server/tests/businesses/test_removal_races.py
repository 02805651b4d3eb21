import pytest

from deskbell.receptionist.models import RingGroup
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def test_simultaneous_removals_have_one_winner(owner_client, employee):
    def send_removal():
        return owner_client.delete(f"/members/{employee.id}").status_code

    assert sorted(run_concurrently(send_removal, send_removal)) == [204, 404]


def test_group_saved_during_a_removal_keeps_no_reference(owner_client, employee):
    target = {"type": "member", "id": employee.id}
    body = {"name": "Sales", "memberIds": [employee.id], "ringSec": 20, "noAnswerTarget": target}

    save_status, removal_status = run_concurrently(
        lambda: owner_client.post("/ring-groups", body).status_code,
        lambda: owner_client.delete(f"/members/{employee.id}").status_code,
    )

    assert (save_status in {201, 400, 409}, removal_status) == (True, 204)
    assert not employee.ring_groups.exists()
    assert not RingGroup.objects.filter(target_member=employee).exists()
