from uuid import UUID

from django.conf import settings
from django.db import transaction

from deskbell.billing.errors import PaymentRequiredError, StoreTimeoutError
from deskbell.billing.models import Payment, Subscription
from deskbell.billing.slots import parse_sku
from deskbell.billing.store import (
    InvalidReceiptError,
    StoreTransaction,
    StoreUnavailableError,
    get_billing_service,
)
from deskbell.core.database import release_connection
from deskbell.core.errors import ConflictError

INVALID_RECEIPT = "The store doesn’t recognize this purchase."


def redeem_receipt(*, business_id: UUID, receipt: str) -> None:
    """Give the business the slot that `receipt` paid for. Repeating it has no further effect."""
    release_connection()
    try:
        store_transaction = get_billing_service().verify_receipt(receipt=receipt)
    except InvalidReceiptError as error:
        raise PaymentRequiredError(INVALID_RECEIPT, code="invalid_receipt") from error
    except StoreUnavailableError as error:
        raise StoreTimeoutError from error
    slot = parse_sku(store_transaction.sku)
    if slot is None:
        raise PaymentRequiredError(INVALID_RECEIPT, code="invalid_receipt")

    payment = _record_payment(business_id, slot, store_transaction)
    if payment.business_id != business_id:
        raise ConflictError("This purchase belongs to another business.", code="receipt_used")
    if payment.state != Payment.State.PAID:
        raise PaymentRequiredError(payment.failure_reason, code="payment_declined")


@transaction.atomic
def _record_payment(business_id: UUID, slot: int, store_transaction: StoreTransaction) -> Payment:
    is_paid = store_transaction.decline_reason is None
    # A concurrent replay blocks on the unique `provider_ref`, then reads the committed row.
    payment, is_new = Payment.objects.get_or_create(
        provider_ref=store_transaction.transaction_id,
        defaults={
            "business_id": business_id,
            "amount": settings.NUMBER_MONTHLY_PRICE,
            "currency": settings.NUMBER_CURRENCY,
            "state": Payment.State.PAID if is_paid else Payment.State.FAILED,
            "failure_reason": store_transaction.decline_reason or "",
        },
    )
    if is_new and is_paid:
        payment.subscription = Subscription.objects.create(
            business_id=business_id,
            slot=slot,
            monthly_price=payment.amount,
            currency=payment.currency,
        )
        payment.save(update_fields=["subscription"])
    return payment
