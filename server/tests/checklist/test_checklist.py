import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from deskbell.businesses.removal import remove_member
from deskbell.messaging.models import Message
from deskbell.phone_numbers.models import PhoneNumber, PortRequest
from tests.factories import MemberFactory, MenuFactory, PhoneNumberFactory, RingGroupFactory
from tests.messaging.phones import Customer
from tests.support.properties import roll_back_example


def get_progress(client):
    return client.get("/checklist").json()["progress"]


def get_state(client):
    return client.get("/checklist").json()["state"]


def get_session_state(client):
    return client.get("/session").json()["business"]["checklistState"]


def set_dismissed(client, is_dismissed):
    return client.put("/checklist", {"isDismissed": is_dismissed})


def route_number(number, target):
    number.target = target
    number.save()


def create_port(business, state, number=None):
    return PortRequest.objects.create(
        business=business,
        e164="+12025550143",
        state=state,
        number=number,
        submitted_at=timezone.now(),
    )


@pytest.fixture
def completed_steps(business, number, employee, owner_messenger):
    route_number(number, MenuFactory(business=business))
    owner_messenger.send_text("Hello")


def test_new_business_has_no_step_done(owner_client):
    assert get_state(owner_client) == "open"
    assert not any(get_progress(owner_client).values())


@pytest.mark.usefixtures("completed_steps")
def test_steps_of_another_business_do_not_count(other_business_client):
    assert not any(get_progress(other_business_client).values())


def test_employee_has_no_access(employee_client):
    assert employee_client.get("/checklist").status_code == 403
    assert set_dismissed(employee_client, True).status_code == 403


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("active", (True, True)),
        ("suspended", (True, False)),
        ("porting", (False, False)),
        ("released", (False, False)),
    ],
)
def test_number_step_follows_the_number_state(business, owner_client, state, expected):
    released_at = timezone.now() if state == "released" else None
    PhoneNumberFactory(business=business, state=state, released_at=released_at)

    progress = get_progress(owner_client)

    assert (progress["hasNumber"], progress["hasActiveNumber"]) == expected


@pytest.mark.parametrize(
    ("state", "number_state"),
    [("in_review", "porting"), ("rejected", None), ("completed", "porting")],
)
def test_unfinished_port_is_reported(business, owner_client, state, number_state):
    number = number_state and PhoneNumberFactory(business=business, state=number_state)
    port = create_port(business, state, number)

    expected = {"id": str(port.id), "e164": port.e164, "state": state}
    assert get_progress(owner_client)["unfinishedPort"] == expected


def test_completed_and_paid_port_is_not_reported(business, number, owner_client):
    create_port(business, "completed", number)

    assert get_progress(owner_client)["unfinishedPort"] is None


def test_invitation_counts_as_a_teammate(business, owner_client):
    MemberFactory(business=business, user=None, email="rosa@harbor.example")

    assert get_progress(owner_client)["hasTeammate"]


def test_removed_employee_does_not_count(employee, owner_client):
    remove_member(member=employee)

    assert not get_progress(owner_client)["hasTeammate"]


@pytest.mark.usefixtures("number")
def test_menu_that_no_caller_reaches_does_not_count(business, owner_client):
    menu = MenuFactory(business=business)

    progress = get_progress(owner_client)

    assert (progress["firstMenuId"], progress["hasRoutedMenu"]) == (str(menu.id), False)


def test_menu_after_an_unanswered_ring_group_counts(business, number, owner_client):
    route_number(number, RingGroupFactory(business=business, target=MenuFactory(business=business)))

    assert get_progress(owner_client)["hasRoutedMenu"]


def test_customer_text_and_automatic_reply_do_not_count(worker, number, owner_client):
    customer = Customer(worker, number)
    customer.send_text("HELP")
    assert customer.list_received_bodies()

    assert not get_progress(owner_client)["hasSentText"]


def test_failed_text_does_not_count(owner_messenger, owner_client):
    owner_messenger.send_text("Hello")
    Message.objects.update(state=Message.State.FAILED)

    assert not get_progress(owner_client)["hasSentText"]


@pytest.mark.usefixtures("completed_steps")
def test_completion_stays_after_a_step_is_undone(number, owner_client):
    assert get_state(owner_client) == "completed"

    route_number(number, None)

    assert get_state(owner_client) == get_session_state(owner_client) == "completed"


def test_dismissal_is_stored(owner_client):
    set_dismissed(owner_client, True)

    assert get_session_state(owner_client) == "dismissed"


def test_dismissal_is_published(owner, owner_client, get_socket_payloads):
    set_dismissed(owner_client, True)

    assert get_socket_payloads(owner, "resource.changed") == [{"resource": "session"}]


def test_unchanged_state_is_not_published(owner, owner_client, get_socket_payloads):
    get_state(owner_client)

    assert get_socket_payloads(owner, "resource.changed") == []


@pytest.mark.usefixtures("employee")
def test_state_is_completed_once_evaluated_complete_and_else_the_last_request(
    worker, business, number, owner_messenger, owner_client
):
    owner_messenger.send_text("Hello")
    menu = MenuFactory(business=business)
    numbers = PhoneNumber.objects.filter(pk=number.pk)

    @given(st.lists(st.tuples(st.booleans(), st.none() | st.booleans()), max_size=4))
    def check_sequence(steps):
        with roll_back_example(worker):
            expected = "open"
            for is_routed, is_dismissed in steps:
                numbers.update(target_member=None, target_menu=menu if is_routed else None)
                if is_dismissed is not None:
                    set_dismissed(owner_client, is_dismissed)
                if is_routed or expected == "completed":
                    expected = "completed"
                elif is_dismissed is not None:
                    expected = "dismissed" if is_dismissed else "open"

                assert get_state(owner_client) == expected

    check_sequence()
