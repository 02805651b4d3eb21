from functools import partial

import pytest

from deskbell.phone_numbers.models import PhoneNumber
from tests.phone_numbers.actions import E164, buy_number, pay_for_slot, submit_port
from tests.ports.actions import resubmit_port
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def list_statuses(*requests):
    return sorted(response.status_code for response in run_concurrently(*requests))


def test_purchase_and_port_of_one_number_have_one_winner(owner_client, other_business_client):
    pay_for_slot(other_business_client)

    statuses = list_statuses(
        partial(submit_port, owner_client, e164=E164), partial(buy_number, other_business_client)
    )

    assert statuses in ([201, 400], [201, 409])
    assert PhoneNumber.objects.count() == 1


def test_resubmission_and_port_of_one_number_have_one_winner(
    owner_client, other_business_client, rejected_port_id
):
    statuses = list_statuses(
        partial(resubmit_port, owner_client, rejected_port_id),
        partial(submit_port, other_business_client),
    )

    assert statuses in ([200, 400], [201, 400])
