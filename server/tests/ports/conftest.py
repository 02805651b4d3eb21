import pytest

from tests.phone_numbers.actions import submit_port
from tests.ports.actions import reject_port


@pytest.fixture
def port_id(owner_client):
    return submit_port(owner_client).json()["id"]


@pytest.fixture
def rejected_port_id(worker, port_id):
    reject_port(worker, port_id)
    return port_id
