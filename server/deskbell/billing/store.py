"""The app store interface. Card data never reaches the server."""

from abc import ABC, abstractmethod
from dataclasses import dataclass

from django.conf import settings
from django.utils.module_loading import import_string


class StoreUnavailableError(Exception):
    """The store did not respond, so the receipt is neither accepted nor declined."""


class InvalidReceiptError(Exception):
    """The store did not issue the receipt."""


@dataclass(frozen=True)
class StoreTransaction:
    """`decline_reason` is None when paid, and otherwise a sentence that users may read."""

    transaction_id: str
    sku: str
    decline_reason: str | None


class BillingService(ABC):
    @abstractmethod
    def verify_receipt(self, *, receipt: str) -> StoreTransaction:
        """Return the transaction behind `receipt`, with the same `transaction_id` every time.

        Raises InvalidReceiptError or StoreUnavailableError.
        """


def get_billing_service() -> BillingService:
    service_class: type[BillingService] = import_string(settings.BILLING_SERVICE)
    return service_class()
