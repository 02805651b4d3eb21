import pytest

from tests.support.api import get_error


@pytest.fixture
def create_group(owner, owner_client):
    def post_group(name):
        target = {"type": "voicemail", "id": None}
        body = {"name": name, "ringSec": 20, "noAnswerTarget": target, "memberIds": [owner.id]}
        return owner_client.post("/ring-groups", body)

    return post_group


def test_pasted_name_is_stored_on_one_line(create_group):
    assert create_group("Front\n desk").json()["name"] == "Front desk"


def test_name_of_invisible_characters_is_refused(create_group):
    assert get_error(create_group("\u200b \u2060"))["detail"] == "Enter a name"
