import pytest

from deskbell.contacts.models import Contact
from deskbell.contacts.services import save_contact
from tests.calls.phones import CUSTOMER


@pytest.fixture
def contact(business):
    contact = Contact(business=business)
    save_contact(contact=contact, name="Dana Whitfield", company="", phones=[CUSTOMER])
    return contact
