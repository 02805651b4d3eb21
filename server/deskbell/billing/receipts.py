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
from deskbell.billing.sync import sync_subscription
from deskbell.billing.tasks import request_checks
from deskbell.businesses.locks import lock_business
from deskbell.core.database import release_connection
from deskbell.core.errors import ConflictError
from deskbell.phone_numbers.suspension import update_number_states
from deskbell.realtime.publishing import Resource, publish_resource_change

INVALID_RECEIPT = "The store doesn’t recognize this purchase."
PAYMENT_PENDING = "The store is still processing your payment."
SUBSCRIPTION_ENDED = "This subscription has ended. Subscribe again to continue."


def redeem_receipt(*, business_id: UUID, receipt: str) -> None:
    """Give the business the slot that `receipt` paid for. Repeating it has no further effect."""
    release_connection()
    try:
        _redeem_transaction(business_id, get_billing_service().verify_receipt(receipt=receipt))
    except InvalidReceiptError as error:
        raise PaymentRequiredError(INVALID_RECEIPT, code="invalid_receipt") from error
    except StoreUnavailableError as error:
        raise StoreTimeoutError from error


def _redeem_transaction(business_id: UUID, store_transaction: StoreTransaction) -> None:
    slot = parse_sku(store_transaction.sku)
    if slot is None:
        raise InvalidReceiptError(f"sku={store_transaction.sku!r} is not a slot")

    subscription = _record_transaction(business_id, slot, store_transaction)
    if subscription is None or store_transaction.decline_reason is not None:
        raise PaymentRequiredError(store_transaction.decline_reason, code="payment_declined")
    if store_transaction.is_pending:
        raise PaymentRequiredError(PAYMENT_PENDING, code="payment_pending")
    if not subscription.is_usable:
        # A settled or repeated purchase. An old receipt looks the same, so the store decides.
        release_connection()
        sync_subscription(subscription)
    if not subscription.is_usable:
        raise PaymentRequiredError(SUBSCRIPTION_ENDED, code="subscription_ended")


@transaction.atomic
def _record_transaction(
    business_id: UUID, slot: int, store_transaction: StoreTransaction
) -> Subscription | None:
    """Return the subscription of `store_transaction`, or None for a declined first purchase."""
    lock_business(business_id)
    state = _get_payment_state(store_transaction)
    # A concurrent replay blocks on the unique `provider_ref`, then reads the committed row.
    payment, is_new = Payment.objects.get_or_create(
        provider_ref=store_transaction.transaction_id,
        defaults={
            "business_id": business_id,
            "amount": settings.NUMBER_MONTHLY_PRICE,
            "currency": settings.NUMBER_CURRENCY,
            "state": state,
            "failure_reason": store_transaction.decline_reason or "",
        },
    )
    _check_business(payment, business_id)
    if payment.subscription is None and state != Payment.State.FAILED:
        payment.state, payment.failure_reason = state, ""
        payment.subscription = _get_or_create_subscription(business_id, slot, store_transaction)
        payment.save()
        update_number_states(business_id)
    if payment.subscription:
        request_checks(Subscription.objects.filter(pk=payment.subscription.pk))
    if is_new:
        publish_resource_change(business_id, Resource.BILLING)
    return payment.subscription


def _get_payment_state(store_transaction: StoreTransaction) -> Payment.State:
    if store_transaction.decline_reason is not None:
        return Payment.State.FAILED
    return Payment.State.PENDING if store_transaction.is_pending else Payment.State.PAID


def _get_or_create_subscription(
    business_id: UUID, slot: int, store_transaction: StoreTransaction
) -> Subscription:
    is_pending = store_transaction.is_pending
    original_id = store_transaction.original_transaction_id or store_transaction.transaction_id
    subscription, _ = Subscription.objects.get_or_create(
        original_transaction_id=original_id,
        defaults={
            "business_id": business_id,
            "slot": slot,
            "monthly_price": settings.NUMBER_MONTHLY_PRICE,
            "currency": settings.NUMBER_CURRENCY,
            "state": Subscription.State.PENDING if is_pending else Subscription.State.ACTIVE,
        },
    )
    _check_business(subscription, business_id)
    return subscription


def _check_business(row: Payment | Subscription, business_id: UUID) -> None:
    if row.business_id != business_id:
        raise ConflictError("This purchase belongs to another business.", code="receipt_used")
