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


def test_employee_sees_only_their_own_call_on_an_unassigned_number(
    worker, number, employee, employee_client, contact_path
):
    Customer(worker, number).send_text("For the owner")
    CallFactory(number=number, remote=CUSTOMER)
    own_call = CallFactory(number=number, remote=CUSTOMER, participant_ids=[employee.id])

    items = employee_client.get(f"{contact_path}/history").json()["results"]

    assert [item["id"] for item in items] == [str(own_call.id)]
