import pytest

from deskbell.businesses.models import Member
from tests.calls.phones import CUSTOMER
from tests.messaging.auto_replies.actions import AWAY_BODY, MISSED_CALL_BODY, miss_call, set_status
from tests.messaging.phones import Customer


@pytest.fixture(autouse=True)
def enable_auto_replies(number):
    number.auto_replies.create(kind="missed_call", is_enabled=True, body=MISSED_CALL_BODY)
    number.auto_replies.create(kind="away", is_enabled=True, body=AWAY_BODY)


@pytest.fixture(autouse=True)
def take_owner_offline(owner):
    set_status(owner, Member.Status.OFFLINE)


@pytest.fixture(params=["missed_call", "text"])
def contact_business(request, worker, number):
    """Return a function by which `remote` either calls unanswered or texts."""

    def make_contact(remote=CUSTOMER):
        if request.param == "text":
            Customer(worker, number, remote).send_text("Are you open?")
        else:
            miss_call(worker, number, remote)

    return make_contact
