from dataclasses import dataclass

import pytest

from deskbell.billing.store import StoreUnavailableError
from dev.store import FakeBillingService
from tests.billing.actions import SubscribedNumber


@dataclass
class StoreConnection:
    is_available: bool = True
    request_count: int = 0


@pytest.fixture
def line(worker, owner_client):
    """Bought on January 11, so that its first period is 31 days long."""
    return SubscribedNumber(worker, owner_client)


@pytest.fixture
def store(monkeypatch):
    """Counts the calls to `get_subscription`, and fails them while `is_available` is false."""
    connection = StoreConnection()
    get_subscription = FakeBillingService.get_subscription

    def request_subscription(service, **arguments):
        connection.request_count += 1
        if not connection.is_available:
            raise StoreUnavailableError
        return get_subscription(service, **arguments)

    monkeypatch.setattr(FakeBillingService, "get_subscription", request_subscription)
    return connection
