import pytest
from rest_framework.test import APIClient

from tests.phone_numbers.actions import submit_port
from tests.support.api import get_error


@pytest.fixture
def port_path(owner_client):
    submit_port(owner_client)
    (port,) = APIClient().get("/dev/ports").json()
    return f"/dev/ports/{port['id']}"


def test_rejected_port_leaves_the_list(port_path):
    APIClient().post(f"{port_path}/reject", {"reason": "Wrong PIN."})

    assert APIClient().get("/dev/ports").json() == []


def test_rejection_needs_a_reason(port_path):
    response = APIClient().post(f"{port_path}/reject", {"reason": " "})

    assert get_error(response)["detail"] == "Enter a reason"
