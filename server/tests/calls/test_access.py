import pytest

from tests.support.routes import UNKNOWN_ID

CALL_REQUESTS = [
    ("get", ""),
    ("post", "/answer"),
    ("post", "/decline"),
    ("post", "/hang-up"),
    ("post", "/dtmf"),
    ("put", "/recording"),
    ("delete", "/recording"),
    ("delete", f"/recordings/{UNKNOWN_ID}"),
    ("post", "/transfer"),
    ("delete", "/transfer"),
    ("post", "/transfer/complete"),
    ("post", "/voicemail/heard"),
]


@pytest.fixture(params=["employee_client", "other_business_client"])
def unauthorized_client(request):
    """A member with no access to the main line."""
    return request.getfixturevalue(request.param)


def test_unauthorized_member_has_an_empty_log(call_target, owner, unauthorized_client):
    call_target(owner)

    assert unauthorized_client.get("/calls").json()["results"] == []


def test_unauthorized_member_has_no_live_call(call_target, owner, unauthorized_client):
    call_target(owner)

    assert unauthorized_client.get("/calls/live").json() == []


def test_unauthorized_member_has_no_unseen_call(worker, call_target, owner, unauthorized_client):
    worker.advance_clock(1)
    call_target(owner).hang_up()

    assert unauthorized_client.get("/calls/summary").json()["unseenCount"] == 0


@pytest.mark.parametrize(("method", "path"), CALL_REQUESTS)
def test_unauthorized_member_cannot_reach_a_call(
    call_target, owner, unauthorized_client, method, path
):
    call = call_target(owner).get_call()

    assert getattr(unauthorized_client, method)(f"/calls/{call.id}{path}").status_code == 404


@pytest.mark.parametrize("event_name", ["call.updated", "leg.updated"])
@pytest.mark.parametrize("member_name", ["employee", "other_business_owner"])
def test_unauthorized_member_gets_no_socket_event(
    request, call_target, owner, get_socket_payloads, member_name, event_name
):
    unauthorized_member = request.getfixturevalue(member_name)

    call_target(owner).hang_up()

    assert get_socket_payloads(unauthorized_member, event_name) == []
