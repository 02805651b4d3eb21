"""The behaviour that porting relies on from any TelephonyProvider."""

from dataclasses import replace
from uuid import uuid4

import pytest

from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.provider import PortSubmission


def list_reports(port_id):
    rows = ProviderEvent.objects.filter(payload__port_id=str(port_id))
    return {(event.state, event.reject_reason) for event in (row.parse_event() for row in rows)}


@pytest.fixture
def port_far_end(implementation):
    return implementation.port_far_end


@pytest.fixture
def submission(provider):
    submission = PortSubmission(
        port_id=uuid4(),
        e164="+17075550188",
        carrier="Coastline Wireless",
        account_number="48213-07",
        pin="739184",
        holder_name="Maya Chen",
    )
    provider.submit_port(submission=submission)
    return submission


def test_each_state_is_reported(port_far_end, submission):
    for _ in range(3):
        port_far_end.advance_port(submission.port_id)

    states = {state for state, _reason in list_reports(submission.port_id)}
    assert states == {"in_review", "approved", "completed"}


def test_rejection_is_final_even_if_the_command_is_repeated(provider, port_far_end, submission):
    port_far_end.reject_port(submission.port_id, reason="Wrong PIN.")

    provider.submit_port(submission=submission)
    port_far_end.advance_port(submission.port_id)

    assert list_reports(submission.port_id) == {("rejected", "Wrong PIN.")}


def test_rejected_number_can_be_submitted_under_a_new_id(provider, port_far_end, submission):
    port_far_end.reject_port(submission.port_id, reason="Wrong PIN.")
    resubmission = replace(submission, port_id=uuid4())

    provider.submit_port(submission=resubmission)
    port_far_end.advance_port(resubmission.port_id)

    assert list_reports(resubmission.port_id) == {("in_review", "")}


def test_release_cancels_an_open_port(provider, port_far_end, submission):
    provider.release_number(e164=submission.e164)

    port_far_end.advance_port(submission.port_id)

    assert list_reports(submission.port_id) == set()
