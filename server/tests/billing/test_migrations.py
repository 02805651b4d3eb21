from hashlib import sha256

import pytest

from deskbell.billing.models import Payment, Subscription
from tests.billing.actions import run_sweep
from tests.phone_numbers.actions import buy_number, create_receipt, send_receipt
from tests.support.migrations import apply_all_migrations, revert_to_migration

RECEIPT = create_receipt()


@pytest.fixture(autouse=True)
def migrate_released_rows(owner):
    """Store a paid slot under the released schema, then upgrade, in the test's transaction."""
    apps = revert_to_migration("billing", "0002_initial")
    fields = {"business_id": owner.business_id, "currency": "USD"}
    subscription = apps.get_model("billing", "Subscription").objects.create(
        slot=1, monthly_price=399, **fields
    )
    apps.get_model("billing", "Payment").objects.create(
        subscription=subscription,
        amount=399,
        state="paid",
        provider_ref=sha256(RECEIPT.encode()).hexdigest(),
        **fields,
    )
    apply_all_migrations()


def test_released_subscription_keeps_its_slot_and_renews_at_its_price(worker, owner_client):
    assert send_receipt(owner_client, RECEIPT).status_code == 204
    assert buy_number(owner_client).json()["state"] == "active"

    run_sweep(worker, days=31)

    assert Subscription.objects.get().number.state == "active"
    assert list(Payment.objects.values_list("state", "amount")) == [("paid", 399)] * 2
