import pytest

from deskbell.accounts.models import SignInCode, User
from deskbell.businesses.models import Business, Member
from deskbell.phone_numbers.models import NumberOrder
from deskbell.phone_numbers.tasks import release_expired_orders
from dev.carrier.faults import set_fault
from dev.models import CarrierNumber
from tests.calls.phones import Caller, MemberPhone
from tests.factories import MemberFactory, UserFactory
from tests.messaging.phones import Messenger
from tests.phone_numbers.actions import (
    buy_number,
    create_receipt,
    pay_for_slot,
    send_receipt,
    submit_port,
)
from tests.support.api import create_client, get_error

OWNER_PATH = "/account?confirmation=DELETE"
NEW_BUSINESS = {"ownerName": "Theo", "name": "Theo’s Tiles", "timeZone": "America/Chicago"}


@pytest.mark.usefixtures("worker")
def test_user_without_a_business_is_deleted_with_their_codes():
    user = UserFactory()
    SignInCode.objects.create(email=user.email)

    assert create_client(user).delete("/account").status_code == 204

    assert not User.objects.exists()
    assert not SignInCode.objects.exists()


def test_every_device_is_signed_out(owner, employee, employee_client):
    other_device_client = create_client(employee.user)

    employee_client.delete("/account")

    assert employee_client.get("/session").status_code == 401
    assert other_device_client.get("/session").status_code == 401


def test_employee_leaves_the_team_without_their_address(owner_client, employee, employee_client):
    email = employee.email

    assert employee_client.delete("/account").status_code == 204

    assert [row["displayName"] for row in owner_client.get("/members").json()] == ["Maya Chen"]
    assert not User.objects.filter(email=email).exists()
    assert not Member._base_manager.filter(email=email).exists()


def test_employee_history_stays_with_the_business(worker, owner, employee, number):
    number.assigned_members.add(employee)
    messenger = Messenger(worker, employee, number)
    messenger.send_text("On my way")

    messenger.client.delete("/account")
    worker.run_jobs()

    (message,) = Messenger(worker, owner, number).list_messages()
    assert message["body"] == "On my way"


@pytest.mark.parametrize("query", ["", "?confirmation=", "?confirmation=DELET"])
def test_owner_must_confirm(owner_client, query):
    response = owner_client.delete(f"/account{query}")

    assert get_error(response)["attr"] == "confirmation"
    assert owner_client.get("/session").json()["business"] is not None


def test_confirmation_ignores_case_and_outer_spaces(owner_client):
    assert owner_client.delete("/account?confirmation=%20Delete%20").status_code == 204


def test_team_loses_access_before_the_purge(owner_client, employee_client):
    owner_client.delete(OWNER_PATH)

    assert Business.objects.exists()
    assert owner_client.get("/session").status_code == 401
    assert employee_client.get("/session").status_code == 401


def test_employee_can_start_a_business_before_the_purge(owner_client, employee):
    owner_client.delete(OWNER_PATH)

    assert create_client(employee.user).post("/businesses", NEW_BUSINESS).status_code == 201


def test_invitations_are_withdrawn(owner_client, business):
    user = UserFactory()
    MemberFactory(business=business, user=None, email=user.email)

    owner_client.delete(OWNER_PATH)

    assert create_client(user).get("/session").json()["invitations"] == []


def test_live_call_ends(worker, owner_client, owner, number):
    caller = Caller(worker, number)
    MemberPhone(worker, owner).answer_call(caller.get_call())

    owner_client.delete(OWNER_PATH)
    worker.run_jobs()

    assert caller.get_carrier_leg().state == "ended"


def test_provider_release_is_repeated_after_the_purge(worker, owner_client):
    pay_for_slot(owner_client)
    buy_number(owner_client)
    set_fault("release_number", "stall")
    owner_client.delete(OWNER_PATH)
    worker.advance_clock(300)
    assert not Business.objects.exists()
    set_fault("release_number", None)

    release_expired_orders()

    assert not CarrierNumber.objects.exists()
    assert not NumberOrder.objects.exists()


def test_number_of_an_open_port_can_be_ported_again(worker, owner_client, other_business_client):
    assert submit_port(owner_client).status_code == 201

    owner_client.delete(OWNER_PATH)
    worker.run_jobs()

    assert submit_port(other_business_client).status_code == 201


def test_used_receipt_stays_used(worker, owner_client, other_business_client):
    receipt = create_receipt()
    send_receipt(owner_client, receipt)

    owner_client.delete(OWNER_PATH)
    worker.run_jobs()

    assert get_error(send_receipt(other_business_client, receipt))["code"] == "receipt_used"
