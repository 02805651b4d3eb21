import pytest

from deskbell.spam.tasks import sync_spam_reports
from dev.carrier.spam import set_report_count
from tests.calls.phones import CUSTOMER, Caller
from tests.factories import PhoneNumberFactory


@pytest.fixture
def report_number(worker):
    def sync_report_count(report_count, remote=CUSTOMER):
        set_report_count(remote, report_count)
        sync_spam_reports()
        worker.run_jobs()

    return sync_report_count


@pytest.fixture
def mark_spam(employee_client):
    return lambda *remotes: employee_client.post("/blocked-numbers", {"remotes": remotes})


@pytest.fixture
def unblock_number(employee_client):
    return lambda *remotes: employee_client.post("/blocked-numbers/unblock", {"remotes": remotes})


@pytest.fixture
def set_spam_blocking(worker, owner_client):
    def patch_business(is_enabled):
        owner_client.patch("/business", {"spamBlocking": is_enabled})
        worker.run_jobs()

    return patch_business


@pytest.fixture
def place_call(worker, number):
    return lambda caller_id=CUSTOMER, to=number: Caller(worker, to, caller_id)


@pytest.fixture
def other_business_number(other_business_owner):
    return PhoneNumberFactory(business=other_business_owner.business, target=other_business_owner)
