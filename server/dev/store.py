from hashlib import sha256

from deskbell.billing.store import BillingService, StoreTransaction

DECLINE_REASON = "You weren’t charged. Check your payment method and try again."


class FakeBillingService(BillingService):
    """Approves every `<sku>:<uuid>:<outcome>` receipt except one that ends in "decline"."""

    def verify_receipt(self, *, receipt: str) -> StoreTransaction:
        return StoreTransaction(
            transaction_id=sha256(receipt.encode()).hexdigest(),
            sku=receipt.partition(":")[0],
            decline_reason=DECLINE_REASON if receipt.endswith("decline") else None,
        )
