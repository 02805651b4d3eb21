import pytest

from deskbell.contacts.models import Contact
from tests.calls.phones import CUSTOMER
from tests.factories import CallFactory
from tests.support.api import create_client, get_error
from tests.support.concurrency import run_concurrently

OTHER_PHONE = "+15105550164"


def test_contact_stores_each_number_once_in_e164(create_contact):
    contact = create_contact(" Dana  W ", ["(510) 555-0164", CUSTOMER, "510.555.0164"]).json()

    assert (contact["name"], contact["phones"]) == ("Dana W", [OTHER_PHONE, CUSTOMER])


@pytest.mark.parametrize(
    ("fields", "attr", "detail"),
    [
        ({"name": " "}, "name", "Enter a name"),
        ({"company": "x" * 61}, "company", "Use 60 characters or fewer"),
        ({"phones": []}, "phones", "Enter a phone number"),
        ({"phones": [CUSTOMER, "555"]}, "phones.1", "Enter a valid phone number"),
        ({"phones": [CUSTOMER] * 11}, "phones", "A contact can have up to 10 numbers"),
    ],
)
def test_invalid_field_is_named(create_contact, fields, attr, detail):
    error = get_error(create_contact(**fields))

    assert (error["attr"], error["detail"]) == (attr, detail)


@pytest.mark.usefixtures("contact_path")
def test_duplicate_number_names_its_contact(create_contact):
    error = get_error(create_contact("Omar Reyes", [OTHER_PHONE, CUSTOMER]))

    assert (error["attr"], error["detail"]) == ("phones.1", "Already saved as Dana Whitfield")


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_give_a_number_to_one_contact(owner, employee):
    def build_request(member):
        client = create_client(member.user)
        return lambda: client.post("/contacts", {"name": member.display_name, "phones": [CUSTOMER]})

    responses = run_concurrently(build_request(owner), build_request(employee))

    refusal = max(responses, key=lambda response: response.status_code)
    assert get_error(refusal)["detail"] == f"Already saved as {Contact.objects.get().name}"


def test_employee_edits_a_contact_that_keeps_its_number(employee_client, contact_path):
    body = {"name": "Dana W", "company": "Dental", "phones": [OTHER_PHONE, CUSTOMER]}

    employee_client.put(contact_path, body)

    assert employee_client.get(contact_path).json().items() >= body.items()


def test_deletion_keeps_calls_and_removes_their_name(owner_client, number, contact_path):
    call_path = f"/calls/{CallFactory(number=number, remote=CUSTOMER).id}"
    assert owner_client.get(call_path).json()["contact"]["name"] == "Dana Whitfield"

    owner_client.delete(contact_path)

    assert owner_client.get(call_path).json()["contact"] is None


def test_save_and_deletion_are_published(owner_client, employee, contact_path, get_socket_payloads):
    owner_client.delete(contact_path)

    assert get_socket_payloads(employee, "resource.changed") == [{"resource": "contacts"}] * 2


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("GET", "/history")]
)
def test_other_business_gets_404(other_business_client, contact_path, method, suffix):
    assert other_business_client.generic(method, contact_path + suffix).status_code == 404


@pytest.mark.usefixtures("contact_path")
def test_other_business_saves_the_same_number(other_business_client):
    response = other_business_client.post("/contacts", {"name": "Dana", "phones": [CUSTOMER]})

    assert other_business_client.get("/contacts").json()["results"] == [response.json()]
