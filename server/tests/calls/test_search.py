import pytest

from tests.calls.test_log import list_call_ids
from tests.factories import CallFactory, PhoneNumberFactory

DANA_NUMBER = "+14155550118"


@pytest.fixture
def dana_call(number, owner_client):
    body = {"name": "Dana O’Neil", "company": "Lakeside Café", "phones": [DANA_NUMBER]}
    owner_client.post("/contacts", body)
    CallFactory(number=number, remote="+12025550143")
    return CallFactory(number=number, remote=DANA_NUMBER)


@pytest.mark.parametrize("query", ["DANA", "cafe dan", "o'neil", "(415) 555", "0118", "tel:+1-415"])
def test_finds_call_by_name_company_or_number(dana_call, owner_client, query):
    assert list_call_ids(owner_client, query=query) == [str(dana_call.id)]


@pytest.mark.parametrize("query", ["dana smith", "suite 415", "0119", "%"])
def test_other_query_finds_nothing(dana_call, owner_client, query):
    assert list_call_ids(owner_client, query=query) == []


def test_finds_number_that_has_no_contact(dana_call, owner_client):
    assert len(list_call_ids(owner_client, query="555-0143")) == 1


def test_finds_call_when_remotes_are_too_many_to_inline(dana_call, owner_client, monkeypatch):
    monkeypatch.setattr("deskbell.calls.search.MAX_INLINE_CONTACT_COUNT", 0)

    assert list_call_ids(owner_client, query="dana") == [str(dana_call.id)]


def test_name_in_another_business_matches_nothing(
    dana_call, other_business_owner, other_business_client
):
    other_number = PhoneNumberFactory(business=other_business_owner.business)
    CallFactory(number=other_number, remote=DANA_NUMBER)

    assert list_call_ids(other_business_client, query="dana") == []


@pytest.mark.parametrize("query", ["x" * 201, "\x00"])
def test_malformed_query_is_refused(owner_client, query):
    assert owner_client.get("/calls", {"query": query}).status_code == 400


@pytest.mark.parametrize("path", ["/calls/snapshot", "/calls?query=0118"])
def test_employee_gets_no_call_of_unassigned_number(business, employee_client, path):
    CallFactory(number=PhoneNumberFactory(business=business), remote=DANA_NUMBER)

    assert employee_client.get(path).json()["results"] == []


@pytest.mark.parametrize("path", ["/calls/snapshot", "/contacts/snapshot", "/calls?query=0118"])
def test_another_business_gets_nothing(dana_call, other_business_client, path):
    assert other_business_client.get(path).json()["results"] == []


def test_call_snapshot_holds_200_calls(number, owner_client, django_assert_max_num_queries):
    CallFactory.create_batch(201, number=number)

    with django_assert_max_num_queries(4):
        snapshot = owner_client.get("/calls/snapshot").json()

    assert len(snapshot["results"]) == 200
    assert snapshot["nextCursor"] is not None


def test_contact_snapshot_reaches_past_the_first_page(owner_client):
    entries = [
        {"name": f"Customer {index}", "company": "", "phones": [f"+120255501{index:02}"]}
        for index in range(40)
    ]
    owner_client.post("/contacts/import", {"entries": entries})

    snapshot = owner_client.get("/contacts/snapshot").json()

    assert len(snapshot["results"]) == 40
    assert snapshot["nextCursor"] is None
