"""The app store interface. Card data never reaches the server."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from deskbell.billing.models import Payment


class StoreUnavailableError(Exception):
    """The store gave no answer, so nothing is known about the receipt or the subscription."""


class InvalidReceiptError(Exception):
    """The store did not issue the receipt."""


@dataclass(frozen=True)
class StoreTransaction:
    transaction_id: str
    sku: str
    # None unless declined, and then a sentence that users may read.
    decline_reason: str | None
    is_pending: bool = False
    # The subscription's first transaction. None means that this is the first.
    original_transaction_id: str | None = None


@dataclass(frozen=True)
class StoreCharge:
    """A purchase or renewal attempt. `failure_reason` is a sentence that users may read."""

    transaction_id: str
    state: Payment.State
    charged_at: datetime
    failure_reason: str = ""


@dataclass(frozen=True)
class StoreSubscription:
    # The end of the last period paid for. It excludes any grace period of the store's own.
    period_ends_at: datetime
    will_renew: bool
    # Every charge, oldest first.
    charges: Sequence[StoreCharge]


class BillingService(ABC):
    @abstractmethod
    def verify_receipt(self, *, receipt: str) -> StoreTransaction:
        """Return the transaction behind `receipt`, with the same `transaction_id` every time.

        Raises InvalidReceiptError or StoreUnavailableError.
        """

    def get_subscription(self, *, original_transaction_id: str) -> StoreSubscription:
        """Return the current state of the subscription that `original_transaction_id` started.

        Raises StoreUnavailableError. Without an override, no subscription renews or lapses.
        """
        raise StoreUnavailableError(f"{type(self).__name__} does not implement get_subscription")


def get_billing_service() -> BillingService:
    service_class: type[BillingService] = import_string(settings.BILLING_SERVICE)
    return service_class()
