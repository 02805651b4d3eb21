"""Account deletion takes its row locks in the same order as the transactions that it meets."""

from uuid import UUID

import pytest

from deskbell.accounts.deletion import delete_account
from deskbell.accounts.models import User
from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Member
from deskbell.businesses.removal import remove_member
from tests.factories import MemberFactory
from tests.support.concurrency import block_function

pytestmark = pytest.mark.django_db(transaction=True)


def block_deletion(user, acquire_lock):
    return block_function(lambda: delete_account(user=user), acquire_lock=acquire_lock)


@pytest.mark.usefixtures("owner", "employee_client")
def test_employee_deletes_their_account_during_their_removal(business, employee):
    with block_deletion(employee.user, lambda: lock_business(business.id)):
        remove_member(member=employee)

    assert not User.objects.filter(pk=employee.user_id).exists()


def test_owner_deletes_the_business_during_a_schedule_evaluation(business, owner):
    """The evaluation locks members by id, and has reached only the first one."""
    first_member = MemberFactory(id=UUID(int=1), business=business, extension="803")
    first_rows = Member.objects.filter(pk=first_member.pk)

    with block_deletion(owner.user, lambda: first_rows.select_for_update(no_key=True).get()):
        Member.objects.select_for_update(no_key=True).get(pk=owner.pk)

    assert not Member.objects.exists()
