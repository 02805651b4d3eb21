import pytest

from deskbell.saved_replies.models import SavedReply
from deskbell.saved_replies.services import MAX_REPLY_COUNT
from tests.support.api import get_error

PATH = "/saved-replies"
REPLY = {"title": "Café hours", "body": "Hi {first name}, we open at 8."}


@pytest.fixture
def reply_path(owner_client):
    return f"{PATH}/{owner_client.post(PATH, REPLY).json()['id']}"


@pytest.fixture
def reach_reply_limit(business, reply_path):
    SavedReply.objects.bulk_create(
        SavedReply(business=business, title=f"Reply {index}", body="Thanks")
        for index in range(MAX_REPLY_COUNT - 1)
    )


def test_employee_creates_a_reply_for_the_whole_business(owner_client, employee_client):
    reply_id = employee_client.post(PATH, REPLY).json()["id"]

    assert owner_client.get(PATH).json() == [{"id": reply_id, **REPLY}]


def test_list_is_sorted_by_title_ignoring_case(owner_client):
    for title in ["Thanks", "address", "Hours"]:
        owner_client.post(PATH, {**REPLY, "title": title})

    titles = [reply["title"] for reply in owner_client.get(PATH).json()]

    assert titles == ["address", "Hours", "Thanks"]


def test_employee_edits_the_body_under_the_same_title(employee_client, reply_path):
    employee_client.put(reply_path, {**REPLY, "body": " We open at 9. "})

    assert [reply["body"] for reply in employee_client.get(PATH).json()] == ["We open at 9."]


def test_employee_deletes_a_reply(employee_client, reply_path):
    employee_client.delete(reply_path)

    assert employee_client.get(PATH).json() == []


@pytest.mark.usefixtures("reply_path")
@pytest.mark.parametrize(
    ("field", "value", "expected_detail"),
    [
        ("title", " ", "Enter a title"),
        ("title", "a" * 61, "Use 60 characters or fewer"),
        ("title", " café  HOURS ", "Another saved reply has this title"),
        ("body", "\n", "Enter a message"),
        ("body", "🙏" * 801, "Shorten this to 1,600 characters or fewer."),
    ],
    ids=["blank_title", "long_title", "duplicate_title", "blank_body", "long_body"],
)
def test_invalid_field_is_reported(owner_client, field, value, expected_detail):
    error = get_error(owner_client.post(PATH, {"title": "New", "body": "Hi", field: value}))

    assert (error["attr"], error["detail"]) == (field, expected_detail)


@pytest.mark.usefixtures("reach_reply_limit")
def test_creation_past_the_limit_states_the_limit(owner_client):
    error = get_error(owner_client.post(PATH, {"title": "New", "body": "Hi"}))

    assert error["detail"] == "You can have up to 100 saved replies. Delete one to add another."


@pytest.mark.usefixtures("reach_reply_limit")
def test_editing_works_at_the_limit(owner_client, reply_path):
    assert owner_client.put(reply_path, REPLY).status_code == 200


def test_changes_are_published_to_the_business_only(
    owner_client, employee, other_business_owner, reply_path, get_socket_payloads
):
    owner_client.delete(reply_path)

    assert get_socket_payloads(employee, "resource.changed") == [{"resource": "saved-replies"}] * 2
    assert get_socket_payloads(other_business_owner, "resource.changed") == []


@pytest.mark.usefixtures("reply_path")
def test_other_business_lists_nothing(other_business_client):
    assert other_business_client.get(PATH).json() == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_other_business_gets_404(other_business_client, reply_path, method):
    assert other_business_client.generic(method, reply_path).status_code == 404


@pytest.mark.usefixtures("reach_reply_limit")
def test_other_business_has_its_own_titles_and_limit(other_business_client):
    assert other_business_client.post(PATH, REPLY).status_code == 201
