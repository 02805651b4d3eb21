"""Deletes an account. Access ends in this transaction; a task purges an owner's business."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from deskbell.accounts.devices import sign_out_device
from deskbell.accounts.models import SignInCode, User
from deskbell.accounts.tasks import purge_deleted_business
from deskbell.billing.models import Payment, Subscription
from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Member
from deskbell.businesses.removal import deactivate_member, remove_member
from deskbell.core.jobs import enqueue_on_commit
from deskbell.phone_numbers.models import NumberOrder, PortRequest
from deskbell.phone_numbers.releasing import mark_released, queue_provider_release
from deskbell.phone_numbers.selectors import list_business_numbers, list_open_ports


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete `user`, and an owner's business. An employee's history stays with theirs."""
    # The same lock as in onboarding, so that `user` cannot create or join a business meanwhile.
    if not User.objects.select_for_update(no_key=True).filter(pk=user.pk):
        return
    memberships = Member.objects.filter(user=user)
    # Before the device rows, which is the lock order of a removal.
    if business_id := memberships.values_list("business_id", flat=True).first():
        lock_business(business_id)
    for device in user.device_tokens.all():
        sign_out_device(device=device)
    if member := memberships.first():
        if member.is_owner:
            _delete_business(member.business_id)
        else:
            remove_member(member=member)
    SignInCode.objects.filter(email=user.email).delete()
    User.objects.filter(pk=user.pk).delete()


def _delete_business(business_id: UUID) -> None:
    """Touch only the tables whose size does not grow with calls and texts."""
    business = lock_business(business_id)
    business.deleted_at = timezone.now()
    business.save(update_fields=["deleted_at"])

    # A purchase in progress then fails, and the sweep releases its number.
    NumberOrder.objects.filter(business=business).update(business=None)
    # Releasing a number at the provider also cancels its port.
    for port in list_open_ports().filter(business=business):
        queue_provider_release(port.e164)
    PortRequest.objects.filter(business=business).delete()
    for number in list_business_numbers(business_id):
        mark_released(number)
    Subscription.objects.filter(business=business).delete()
    Payment.objects.filter(business=business).update(e164="")

    # In the order in which a schedule evaluation locks them.
    for member in business.members.order_by("pk"):
        deactivate_member(member)
    enqueue_on_commit(purge_deleted_business, business_id)
