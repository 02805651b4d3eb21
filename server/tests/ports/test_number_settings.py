"""What the owner set up on a porting number survives a rejection and a resubmission."""

import pytest

from deskbell.messaging.models import AutoReply
from deskbell.phone_numbers.models import PhoneNumber
from tests.factories import MenuFactory, MenuOptionFactory, PhoneNumberFactory
from tests.phone_numbers.actions import submit_port
from tests.ports.actions import get_port, reject_port, resubmit_port


@pytest.fixture
def menu(business):
    return MenuFactory(business=business)


@pytest.fixture
def configured_port_id(worker, owner_client, employee, menu, port_id):
    """A rejected port whose number had a label, a route, an assignment and an auto-reply."""
    number_id = get_port(owner_client, port_id)["numberId"]
    body = {
        "label": "Shop",
        "route": {"type": "menu", "id": menu.id},
        "assignedMemberIds": [employee.id],
    }
    assert owner_client.put(f"/numbers/{number_id}", body).status_code == 200
    AutoReply.objects.create(number_id=number_id, kind="away", body="Back soon", is_enabled=True)
    reject_port(worker, port_id)
    return port_id


def resubmit_and_get_number(client, port_id, **overrides):
    return PhoneNumber.objects.get(
        pk=resubmit_port(client, port_id, **overrides).json()["numberId"]
    )


@pytest.mark.parametrize("overrides", [{}, {"e164": "707 555 0189"}])
def test_resubmission_keeps_the_settings(
    owner_client, employee, menu, configured_port_id, overrides
):
    number = resubmit_and_get_number(owner_client, configured_port_id, **overrides)

    assert (number.state, number.label, number.target) == ("porting", "Shop", menu)
    assert list(number.assigned_members.all()) == [employee]
    assert number.auto_replies.get().body == "Back soon"
    assert PhoneNumber.objects.count() == 1


def test_member_removed_since_the_rejection_is_not_assigned(
    owner_client, employee, configured_port_id
):
    owner_client.delete(f"/members/{employee.id}")

    resubmit_port(owner_client, configured_port_id)

    assert not PhoneNumber.assigned_members.through.objects.exists()


def test_menu_deleted_since_the_rejection_becomes_voicemail(owner_client, menu, configured_port_id):
    assert owner_client.delete(f"/menus/{menu.id}").status_code == 204

    assert resubmit_and_get_number(owner_client, configured_port_id).target is None


def test_menu_that_now_has_a_key_clash_is_replaced_by_the_owner(
    owner, owner_client, menu, configured_port_id
):
    MenuOptionFactory(menu=menu, key=owner.extension[0])

    assert resubmit_and_get_number(owner_client, configured_port_id).target == owner


def test_label_that_another_number_now_has_is_not_repeated(
    business, owner_client, configured_port_id
):
    PhoneNumberFactory(business=business, label="Shop")

    assert resubmit_and_get_number(owner_client, configured_port_id).label == "Line 2"


def test_number_of_a_rejected_port_is_not_listed(owner_client, configured_port_id):
    assert owner_client.get("/numbers").json() == []


def test_removing_the_port_deletes_its_number(owner_client, configured_port_id):
    owner_client.delete(f"/ports/{configured_port_id}")

    assert not PhoneNumber.objects.exists()


def test_another_business_gets_none_of_the_settings(other_business_client, configured_port_id):
    number = PhoneNumber.objects.get(pk=submit_port(other_business_client).json()["numberId"])

    assert (number.label, number.auto_replies.count()) == ("Main line", 0)
