import pytest

from tests.calls.phones import CUSTOMER


@pytest.fixture
def create_contact(owner_client):
    def post_contact(name="Dana Whitfield", phones=(CUSTOMER,), **fields):
        return owner_client.post("/contacts", {"name": name, "phones": phones, **fields})

    return post_contact


@pytest.fixture
def contact_path(create_contact):
    return f"/contacts/{create_contact().json()['id']}"
