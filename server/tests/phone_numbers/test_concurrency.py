from functools import partial

import pytest

from deskbell.billing.models import Subscription
from deskbell.phone_numbers.models import PhoneNumber, PortRequest
from tests.phone_numbers.actions import (
    buy_number,
    create_receipt,
    get_offer,
    pay_for_slot,
    send_receipt,
    submit_port,
)
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def send_concurrent_requests(*requests):
    return [response.status_code for response in run_concurrently(*requests)]


def test_replayed_receipt_pays_for_one_slot(owner_client):
    request = partial(send_receipt, owner_client, create_receipt())

    assert send_concurrent_requests(request, request, request) == [204, 204, 204]
    assert Subscription.objects.count() == 1


def test_double_tap_buys_one_number(owner_client):
    pay_for_slot(owner_client)
    request = partial(buy_number, owner_client)

    assert send_concurrent_requests(request, request) == [201, 201]
    assert PhoneNumber.objects.count() == 1


def test_one_slot_buys_one_of_two_numbers(owner_client):
    pay_for_slot(owner_client)

    statuses = send_concurrent_requests(
        partial(buy_number, owner_client, "+14155550101"),
        partial(buy_number, owner_client, "+14155550102"),
    )

    assert sorted(statuses) == [201, 402]


def test_loser_of_a_race_keeps_a_paid_slot(owner_client, other_business_client):
    clients = [owner_client, other_business_client]
    for client in clients:
        pay_for_slot(client)

    statuses = send_concurrent_requests(*(partial(buy_number, client) for client in clients))

    assert sorted(statuses) == [201, 409]
    assert get_offer(clients[statuses.index(409)])["isPaid"]


def test_double_tap_submits_one_port(owner_client):
    request = partial(submit_port, owner_client)

    assert send_concurrent_requests(request, request) == [201, 201]
    assert PortRequest.objects.count() == 1
