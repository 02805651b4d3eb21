import pytest

from tests.billing.actions import run_sweep
from tests.phone_numbers.actions import E164, create_receipt, pay_for_slot, send_receipt
from tests.support.api import create_client


def list_subscriptions(client):
    return client.get("/billing/subscriptions").json()


def get_invoice_page(client, **query):
    return client.get("/billing/invoices", query).json()


def test_subscription_has_its_number_price_and_dates(line, owner_client):
    line.simulate_actions("fail_renewal")

    assert list_subscriptions(owner_client) == [
        {
            "id": str(line.subscription_id),
            "slot": 1,
            "sku": "number_slot_1",
            "state": "past_due",
            "monthlyPrice": 499,
            "currency": "USD",
            "periodEndsAt": "2027-01-11T17:00:00Z",
            "graceEndsAt": "2027-01-18T17:00:00Z",
            "number": {"id": line.number_id, "e164": E164, "label": "Main line", "state": "active"},
        }
    ]


def test_free_slot_is_listed_without_a_number(owner_client):
    pay_for_slot(owner_client)

    assert [row["number"] for row in list_subscriptions(owner_client)] == [None]


def test_replaced_subscription_is_not_listed(line, owner_client):
    line.simulate_actions("refund")
    send_receipt(owner_client, create_receipt("number_slot_1"))

    assert [row["state"] for row in list_subscriptions(owner_client)] == ["active"]


def test_invoices_are_paged_newest_first(worker, line, owner):
    run_sweep(worker, days=2 * 366)
    owner_client = create_client(owner.user)

    first_page = get_invoice_page(owner_client)
    second_page = get_invoice_page(owner_client, cursor=first_page["nextCursor"])

    dates = [row["createdAt"] for row in first_page["results"] + second_page["results"]]
    assert (len(dates), dates) == (25, sorted(set(dates), reverse=True))


def test_invoice_keeps_its_number_after_the_slot_is_freed(line, owner_client):
    line.simulate_actions("renew")
    line.get_number().delete()

    assert [row["e164"] for row in get_invoice_page(owner_client)["results"]] == [E164, E164]


@pytest.mark.usefixtures("line")
def test_another_business_sees_nothing(other_business_client):
    assert list_subscriptions(other_business_client) == []
    assert get_invoice_page(other_business_client)["results"] == []


@pytest.mark.parametrize(
    ("method", "path"),
    [("get", "/billing/subscriptions"), ("get", "/billing/invoices"), ("post", "/billing/refresh")],
)
def test_employee_is_forbidden(employee_client, method, path):
    assert getattr(employee_client, method)(path).status_code == 403
