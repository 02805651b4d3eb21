from uuid import uuid4

import pytest

from deskbell.messaging.models import AutoReply, ScheduledText
from deskbell.phone_numbers.models import NumberOrder, PhoneNumber
from deskbell.phone_numbers.purchases import ORDER_LIFETIME
from deskbell.phone_numbers.tasks import release_expired_orders
from dev.carrier.faults import set_fault
from dev.models import CarrierNumber
from tests.calls.phones import CUSTOMER, Caller, MemberPhone
from tests.factories import CallFactory, MenuFactory, RingGroupFactory
from tests.messaging.phones import Customer, Messenger
from tests.phone_numbers.actions import E164, buy_number, get_offer, pay_for_slot, submit_port
from tests.support.api import get_error


@pytest.fixture
def number(owner_client, employee):
    """Bought through the API, and assigned to the owner and `employee`."""
    pay_for_slot(owner_client)
    number = PhoneNumber.objects.get(pk=buy_number(owner_client).json()["id"])
    number.assigned_members.add(employee)
    return number


@pytest.fixture
def release_number(worker, owner_client, number):
    def send_request():
        response = owner_client.delete(f"/numbers/{number.id}")
        worker.run_jobs()
        number.refresh_from_db()
        return response

    return send_request


@pytest.fixture
def messenger(worker, employee, number):
    return Messenger(worker, employee, number)


def is_held_at_provider():
    return CarrierNumber.objects.filter(e164=E164).exists()


def run_next_sweep(worker):
    worker.advance_clock(ORDER_LIFETIME.total_seconds())
    release_expired_orders()


def test_release_reaches_the_provider(release_number, number):
    assert release_number().status_code == 204

    assert number.state == "released"
    assert not is_held_at_provider()
    assert not NumberOrder.objects.exists()


def test_release_frees_the_paid_slot(release_number, owner_client):
    release_number()

    assert get_offer(owner_client)["sku"] == "number_slot_1"
    assert buy_number(owner_client, "+14155550151").status_code == 201


def test_suspended_number_can_be_released(release_number, number):
    PhoneNumber.objects.update(state="suspended")

    release_number()

    assert number.state == "released"


def test_menu_route_refuses_the_release_and_names_the_menu(release_number, number, business):
    PhoneNumber.objects.update(target_member=None, target_menu=MenuFactory(business=business))

    error = get_error(release_number())

    assert error["code"] == "routes_to_menu"
    assert "Main menu" in error["detail"]
    assert number.state == "active"
    assert is_held_at_provider()


def test_number_with_an_open_port_is_refused(owner_client):
    number_id = submit_port(owner_client).json()["numberId"]

    assert get_error(owner_client.delete(f"/numbers/{number_id}"))["code"] == "number_porting"


def test_only_the_owner_can_release(number, employee_client, other_business_client):
    assert employee_client.delete(f"/numbers/{number.id}").status_code == 403
    assert other_business_client.delete(f"/numbers/{number.id}").status_code == 404


def test_released_number_cannot_be_edited(release_number, number, owner_client):
    release_number()
    body = {"label": "Old", "route": {"type": "voicemail", "id": None}, "assignedMemberIds": []}

    response = owner_client.put(f"/numbers/{number.id}", body)

    assert get_error(response)["code"] == "number_released"


def test_released_number_no_longer_uses_its_ring_group(release_number, business, owner_client):
    group = RingGroupFactory(business=business)
    PhoneNumber.objects.update(target_member=None, target_group=group)

    release_number()

    assert owner_client.delete(f"/ring-groups/{group.id}").status_code == 204


def test_released_number_cannot_be_assigned(release_number, number, employee, owner_client):
    release_number()

    response = owner_client.patch(f"/members/{employee.id}", {"numberIds": [number.id]})

    assert response.status_code == 400
    assert [member["numberIds"] for member in owner_client.get("/members").json()] == [[], []]


def test_employee_keeps_the_history_after_their_numbers_are_edited(
    worker, release_number, number, messenger, employee, owner_client
):
    CallFactory(number=number)
    Customer(worker, number).send_text("Hello")
    release_number()

    assert owner_client.patch(f"/members/{employee.id}", {"numberIds": []}).status_code == 200

    (call,) = messenger.client.get("/calls").json()["results"]
    assert call["numberLabel"] == "Main line"
    assert [message["body"] for message in messenger.list_messages()] == ["Hello"]


def test_queued_texts_are_cancelled(worker, release_number, number, messenger):
    set_fault("send_sms", "refuse_temporarily")
    messenger.send_text("First")
    messenger.send_text("Second")
    set_fault("send_sms", None)

    release_number()

    reasons = [message["failureReason"] for message in messenger.list_messages()]
    assert reasons == ["number_inactive"] * 2
    assert Customer(worker, number).list_received_bodies() == []


def test_scheduled_texts_are_cancelled(release_number, messenger):
    assert messenger.schedule_text(sendsRegardless=True).json()["texts"]

    release_number()

    assert not ScheduledText.objects.exists()
    assert messenger.get_conversation()["nextScheduledAt"] is None


def test_released_number_cannot_text_or_call(release_number, number, messenger):
    release_number()
    recipient = {"numberId": number.id, "to": "+12025550144"}

    responses = [
        messenger.queue_text("Hello"),
        messenger.schedule_text(sendsRegardless=True),
        messenger.client.post("/conversations", recipient),
        messenger.client.post("/calls", {"id": uuid4(), **recipient}),
    ]

    assert [response.status_code for response in responses] == [409] * 4


def test_late_text_is_stored_without_an_auto_reply(worker, release_number, number, messenger):
    AutoReply.objects.create(number=number, kind="away", is_enabled=True, body="We’re closed")
    number.business.members.update(status="offline")
    set_fault("sms.received", "delay")
    Customer(worker, number).send_text("Hello")
    worker.advance_clock(1)

    release_number()
    worker.advance_clock(5)

    assert [message["body"] for message in messenger.list_messages()] == ["Hello"]


def test_new_call_is_rejected(worker, release_number, number):
    release_number()

    caller = Caller(worker, number, CUSTOMER)

    assert caller.get_carrier_leg().state == "ended"
    assert not number.calls.exists()


def test_live_call_finishes_before_the_provider_release(worker, release_number, number, owner):
    caller = Caller(worker, number)
    MemberPhone(worker, owner).answer_call(caller.get_call())

    release_number()
    assert caller.get_peer() == owner
    assert is_held_at_provider()

    caller.hang_up()
    run_next_sweep(worker)
    assert not is_held_at_provider()


@pytest.mark.parametrize("fault", ["refuse", "stall", "stall_after"])
def test_sweep_repeats_a_failed_provider_release(worker, release_number, fault):
    set_fault("release_number", fault)
    assert release_number().status_code == 204
    assert NumberOrder.objects.exists()
    set_fault("release_number", None)

    run_next_sweep(worker)

    assert not is_held_at_provider()
    assert not NumberOrder.objects.exists()


def test_sweep_replaces_a_lost_task(worker, owner_client, number):
    owner_client.delete(f"/numbers/{number.id}")
    worker.drop_tasks()

    release_expired_orders()

    assert not is_held_at_provider()


def test_number_is_not_sold_until_the_provider_confirms(release_number, other_business_client):
    set_fault("release_number", "stall_after")
    release_number()
    pay_for_slot(other_business_client)

    assert get_error(buy_number(other_business_client))["code"] == "number_taken"


def test_repeated_release_does_not_affect_the_next_holder(
    worker, release_number, other_business_client
):
    release_number()
    pay_for_slot(other_business_client)
    buy_number(other_business_client)

    assert release_number().status_code == 204
    run_next_sweep(worker)

    assert is_held_at_provider()
