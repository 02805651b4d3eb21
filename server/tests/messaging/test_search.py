import pytest

from deskbell.core.pagination import PAGE_SIZE
from deskbell.core.query_serializers import MAX_QUERY_LENGTH
from deskbell.messaging.search import MAX_CONVERSATION_COUNT
from tests.factories import PhoneNumberFactory
from tests.messaging.phones import Customer
from tests.messaging.test_inbox import count_queries

REMOTE = "+13125550147"


def get_search_page(client, query, **parameters):
    return client.get("/conversations/search", {"query": query, **parameters}).json()


def list_matching_bodies(client, query, **parameters):
    return [match["body"] for match in get_search_page(client, query, **parameters)["results"]]


def list_matching_remotes(client, query, **parameters):
    return [row["remote"] for row in get_search_page(client, query, **parameters)["conversations"]]


def create_contact(client, phone):
    body = {"name": "José Álvarez", "company": "Northside Bakery", "phones": [phone]}
    assert client.post("/contacts", body).status_code == 201


@pytest.fixture
def named_customer(worker, number, owner_client):
    create_contact(owner_client, REMOTE)
    Customer(worker, number, REMOTE).send_text("Hello from José at 555-0147")


@pytest.mark.parametrize(
    "query", ["creme", "CRÈME BRÛLÉE", "  ready   brulee ", "rûlé", "it's", "it’s", "🎂🎂🎂"]
)
def test_text_matches_its_words_in_any_case_accent_and_order(customer, owner_client, query):
    customer.send_text("The Crème brûlée? It’s ready 🎂🎂🎂")
    customer.send_text("Thanks")

    assert list_matching_bodies(owner_client, query) == ["The Crème brûlée? It’s ready 🎂🎂🎂"]


def test_text_must_contain_every_word(customer, owner_client):
    customer.send_text("The cake is ready")

    assert list_matching_bodies(owner_client, "cake late") == []


@pytest.mark.parametrize("query", ["50%", "5_0", "50\\", "%%%"])
def test_pattern_characters_are_literal(customer, owner_client, query):
    customer.send_text("500 or 50 cakes")
    customer.send_text(f"Only {query} left")

    assert list_matching_bodies(owner_client, query) == [f"Only {query} left"]


def test_two_characters_match_no_text(customer, owner_client):
    customer.send_text("ok")

    assert list_matching_bodies(owner_client, "ok") == []


@pytest.mark.usefixtures("named_customer")
@pytest.mark.parametrize("query", ["", "   ", "\u0301\u0301\u0301"])
def test_blank_query_matches_nothing(owner_client, query):
    page = get_search_page(owner_client, query)

    assert page == {"conversations": [], "results": [], "nextCursor": None}


def test_overlong_query_is_refused_with_the_limit(owner_client):
    page = get_search_page(owner_client, "a" * (MAX_QUERY_LENGTH + 1))

    assert page["errors"][0]["detail"] == "Search for up to 200 characters."


def test_match_names_its_entry_author_and_conversation(owner, owner_messenger, owner_client):
    entry = owner_messenger.send_text("Your order is ready").json()

    assert get_search_page(owner_client, "order")["results"] == [
        {
            "entryId": entry["id"],
            "occurredAt": entry["occurredAt"],
            "actorId": str(owner.id),
            "body": "Your order is ready",
            "conversation": owner_messenger.get_conversation(),
        }
    ]


def test_pages_hold_each_match_once_newest_first(customer, owner_client):
    bodies = [f"Order {index}" for index in range(PAGE_SIZE + 2)]
    for body in bodies:
        customer.send_text(body)

    first_page = get_search_page(owner_client, "order")
    second_page = get_search_page(owner_client, "order", cursor=first_page["nextCursor"])

    matches = first_page["results"] + second_page["results"]
    assert [match["body"] for match in matches] == bodies[::-1]
    assert second_page["nextCursor"] is None


def test_only_the_first_page_lists_conversations(worker, number, owner_client):
    for _ in range(PAGE_SIZE + 1):
        Customer(worker, number, REMOTE).send_text("Call 0147")

    cursor = get_search_page(owner_client, "0147")["nextCursor"]

    assert list_matching_remotes(owner_client, "0147", cursor=cursor) == []


@pytest.mark.parametrize(
    "query",
    ["+13125550147", "(312) 555-0147", "1 312 555", "1-312", "312.555", "0147", "47", "55-01 47"],
)
def test_conversation_matches_any_part_of_its_number(worker, number, owner_client, query):
    Customer(worker, number, REMOTE).send_text("Hello")
    Customer(worker, number, "+12025550199").send_text("Hello")

    assert list_matching_remotes(owner_client, query) == [REMOTE]


@pytest.mark.usefixtures("named_customer")
@pytest.mark.parametrize("query", ["jose", "ÁLVAREZ jo", "bakery", "j", "0147"])
def test_conversation_matches_its_contact_once(owner_client, query):
    assert list_matching_remotes(owner_client, query) == [REMOTE]


def test_number_does_not_match_the_contacts_other_conversation(worker, number, owner_client):
    other_remote = "+12025550199"
    owner_client.post("/contacts", {"name": "Ana", "phones": [REMOTE, other_remote]})
    Customer(worker, number, REMOTE).send_text("Hello")
    Customer(worker, number, other_remote).send_text("Hello")

    assert list_matching_remotes(owner_client, "0147") == [REMOTE]


@pytest.mark.parametrize(("sender", "query"), [("MyBank", "bank"), ("55501", "555-01")])
def test_conversation_matches_its_sender_name_or_short_code(
    worker, number, owner_client, sender, query
):
    Customer(worker, number, sender).send_text("Hello")

    assert list_matching_remotes(owner_client, query) == [sender]


def test_conversation_outside_the_inbox_does_not_match(owner_client, number):
    owner_client.post("/conversations", {"numberId": number.id, "to": REMOTE})

    assert list_matching_remotes(owner_client, "0147") == []


def test_only_the_newest_conversations_are_listed(worker, number, owner_client):
    remotes = [f"+131255501{index:02}" for index in range(MAX_CONVERSATION_COUNT + 1)]
    for remote in remotes:
        Customer(worker, number, remote).send_text("Hello")

    assert list_matching_remotes(owner_client, "312") == remotes[:0:-1]


@pytest.mark.usefixtures("named_customer")
@pytest.mark.parametrize("query", ["jose", "0147"])
class TestAccess:
    def test_assigned_employee_gets_matches(self, number, employee, employee_client, query):
        number.assigned_members.add(employee)

        page = get_search_page(employee_client, query)

        assert (len(page["conversations"]), len(page["results"])) == (1, 1)

    @pytest.mark.parametrize("client_name", ["employee_client", "other_business_client"])
    @pytest.mark.parametrize("has_number_filter", [False, True])
    def test_member_without_access_gets_nothing(
        self, request, number, query, client_name, has_number_filter
    ):
        parameters = {"numberId": number.id} if has_number_filter else {}

        page = get_search_page(request.getfixturevalue(client_name), query, **parameters)

        assert (page["conversations"], page["results"]) == ([], [])

    def test_number_filter_excludes_other_lines(self, business, owner_client, query):
        other_number = PhoneNumberFactory(business=business)

        page = get_search_page(owner_client, query, numberId=other_number.id)

        assert (page["conversations"], page["results"]) == ([], [])


def test_contact_of_another_business_does_not_match(
    worker, number, owner_client, other_business_client
):
    create_contact(other_business_client, REMOTE)
    Customer(worker, number, REMOTE).send_text("Hello")

    assert list_matching_remotes(owner_client, "jose") == []


def test_query_count_does_not_depend_on_the_match_count(worker, number, owner_client):
    path = "/conversations/search?query=312"
    Customer(worker, number, REMOTE).send_text("Unit 312")
    query_count = count_queries(owner_client, path)

    for index in range(5):
        Customer(worker, number, f"+1312555010{index}").send_text("Unit 312")

    assert count_queries(owner_client, path) == query_count


def test_text_of_a_conversation_outside_the_inbox_is_found(owner_messenger, owner_client):
    owner_messenger.post_request("/opt-out")

    assert len(list_matching_bodies(owner_client, "resubscribe")) == 1
