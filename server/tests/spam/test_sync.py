import pytest

from deskbell.spam.models import SpamReport
from dev.carrier.faults import set_fault
from dev.carrier.spam import SPAM_CALLER
from tests.calls.phones import CUSTOMER


def test_sync_stores_the_bundled_list(report_number):
    report_number(0)

    assert SpamReport.objects.get(remote=SPAM_CALLER).report_count == 5


def test_sync_removes_a_number_that_dropped_out(report_number):
    report_number(5)

    report_number(0)

    assert not SpamReport.objects.filter(remote=CUSTOMER).exists()


@pytest.mark.parametrize("fault", ["refuse", "stall"])
def test_failed_sync_keeps_the_stored_list(report_number, fault):
    report_number(5)
    set_fault("list_spam_reports", fault)

    report_number(0)

    assert SpamReport.objects.get(remote=CUSTOMER).report_count == 5


def test_sync_adds_up_the_formats_of_one_number(report_number):
    report_number(2, "(202) 555-0143")
    report_number(1, CUSTOMER)

    assert SpamReport.objects.get(remote=CUSTOMER).report_count == 3


def test_reports_never_block_private_callers(report_number, place_call):
    report_number(99, "anonymous")

    assert place_call("anonymous").get_call().state == "ringing"
