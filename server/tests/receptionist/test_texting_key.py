import pytest

from tests.receptionist.payloads import build_menu_body
from tests.support.api import get_error

TEXT_TARGET = {"type": "text", "id": None, "body": "Book at harbor.example/book"}


def test_key_keeps_its_text(owner_client):
    options = [{"key": "3", "target": TEXT_TARGET}]

    response = owner_client.post("/menus", build_menu_body(options=options))

    assert response.json()["options"] == options


@pytest.mark.parametrize(
    ("body", "expected_detail"),
    [(" ", "Write a text."), ("a" * 1601, "Shorten this to 1,600 characters or fewer.")],
    ids=["blank", "too_long"],
)
def test_invalid_text_is_refused(owner_client, body, expected_detail):
    options = [{"key": "3", "target": {**TEXT_TARGET, "body": body}}]

    error = get_error(owner_client.post("/menus", build_menu_body(options=options)))

    assert (error["attr"], error["detail"]) == ("options.0.target.body", expected_detail)


def test_timeout_action_cannot_be_a_text(owner_client):
    error = get_error(owner_client.post("/menus", build_menu_body(timeoutAction=TEXT_TARGET)))

    assert error["attr"] == "timeoutAction.type"
