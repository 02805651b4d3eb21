import pytest

from tests.calls.phones import CUSTOMER
from tests.support.api import create_client
from tests.support.routes import UNKNOWN_ID

CONVERSATION_REQUESTS = [
    ("get", ""),
    ("get", "/timeline"),
    ("post", "/read"),
    ("post", "/unread"),
    ("post", "/opt-out"),
    ("post", "/messages"),
    ("post", f"/messages/{UNKNOWN_ID}/retry"),
    ("post", "/done"),
    ("post", "/reopen"),
    ("put", "/assignee"),
    ("post", "/typing"),
    ("post", "/notes"),
    ("delete", f"/notes/{UNKNOWN_ID}"),
    ("get", "/scheduled-texts"),
    ("post", "/scheduled-texts"),
    ("put", f"/scheduled-texts/{UNKNOWN_ID}"),
    ("delete", f"/scheduled-texts/{UNKNOWN_ID}"),
    ("post", f"/scheduled-texts/{UNKNOWN_ID}/send"),
    ("delete", f"/messages/{UNKNOWN_ID}"),
]


@pytest.fixture(params=["employee", "other_business_owner"])
def unauthorized_member(request):
    """A member with no access to the main line."""
    return request.getfixturevalue(request.param)


@pytest.fixture
def unauthorized_client(unauthorized_member):
    return create_client(unauthorized_member.user)


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/conversations", {"results": [], "nextCursor": None}),
        ("/conversations/summary", {"unreadCount": 0}),
    ],
)
def test_unauthorized_member_has_an_empty_inbox(unauthorized_client, customer, path, expected):
    customer.send_text("Hello")

    assert unauthorized_client.get(path).json() == expected


@pytest.mark.parametrize(("method", "path"), CONVERSATION_REQUESTS)
def test_unauthorized_member_cannot_reach_a_conversation(
    unauthorized_client, owner_messenger, method, path
):
    assert getattr(unauthorized_client, method)(owner_messenger.path + path).status_code == 404


def test_unauthorized_member_cannot_text_from_the_number(unauthorized_client, number):
    response = unauthorized_client.post("/conversations", {"numberId": number.id, "to": CUSTOMER})

    assert response.status_code == 404


@pytest.mark.parametrize("event_name", ["conversation.updated", "timeline.updated"])
def test_unauthorized_member_gets_no_socket_event(
    unauthorized_member, customer, get_socket_payloads, event_name
):
    customer.send_text("Hello")

    assert get_socket_payloads(unauthorized_member, event_name) == []
