from deskbell.core.pagination import PAGE_SIZE
from tests.calls.phones import CUSTOMER
from tests.factories import CallFactory
from tests.messaging.phones import Customer

SECOND_PHONE = "+15105550164"


def test_pages_interleave_calls_and_texts_of_every_number(
    worker, number, owner_client, create_contact, django_assert_max_num_queries
):
    path = f"/contacts/{create_contact(phones=[CUSTOMER, SECOND_PHONE]).json()['id']}/history"
    CallFactory(number=number, remote="+14155550118")
    expected_values = []
    for index in range(17):
        Customer(worker, number, SECOND_PHONE).send_text(f"Text {index}")
        worker.advance_clock(1)
        call = CallFactory(number=number, remote=CUSTOMER)
        expected_values[:0] = [str(call.id), f"Text {index}"]

    with django_assert_max_num_queries(8):
        first_page = owner_client.get(path).json()
    last_page = owner_client.get(path, {"cursor": first_page["nextCursor"]}).json()

    items = first_page["results"] + last_page["results"]
    values = [item["call"]["id"] if item["call"] else item["text"]["body"] for item in items]
    assert (values, last_page["nextCursor"]) == (expected_values, None)


def test_call_behind_a_full_page_of_texts_is_on_the_next_page(
    worker, number, owner_client, contact_path
):
    older_call = CallFactory(number=number, remote=CUSTOMER)
    worker.advance_clock(1)
    for index in range(PAGE_SIZE + 1):
        Customer(worker, number).send_text(f"Text {index}")
    worker.advance_clock(1)
    newer_call = CallFactory(number=number, remote=CUSTOMER)

    path = f"{contact_path}/history"
    first_page = owner_client.get(path).json()
    last_page = owner_client.get(path, {"cursor": first_page["nextCursor"]}).json()

    call_ids = [
        [item["id"] for item in page["results"] if item["call"]] for page in [first_page, last_page]
    ]
    assert call_ids == [[str(newer_call.id)], [str(older_call.id)]]


def test_employee_sees_only_their_own_call_on_an_unassigned_number(
    worker, number, employee, employee_client, contact_path
):
    Customer(worker, number).send_text("For the owner")
    CallFactory(number=number, remote=CUSTOMER)
    own_call = CallFactory(number=number, remote=CUSTOMER, participant_ids=[employee.id])

    items = employee_client.get(f"{contact_path}/history").json()["results"]

    assert [item["id"] for item in items] == [str(own_call.id)]
