"""Account deletion takes its row locks in the same order as the transactions that it meets."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from time import sleep
from uuid import UUID

import pytest
from django.db import connection, transaction

from deskbell.accounts.deletion import delete_account
from deskbell.accounts.models import User
from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Member
from deskbell.businesses.removal import remove_member
from tests.factories import MemberFactory

pytestmark = pytest.mark.django_db(transaction=True)

BLOCKED_QUERY = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(BLOCKED_QUERY)
        return cursor.fetchone() is not None


@contextmanager
def block_deletion(user, acquire_lock):
    """Run the body in a transaction whose `acquire_lock` is blocking the deletion of `user`."""

    def delete_user():
        try:
            delete_account(user=user)
        finally:
            connection.close()

    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            acquire_lock()
            deletion = executor.submit(delete_user)
            while not (is_blocking_another_connection() or deletion.done()):
                sleep(0.01)
            yield
        deletion.result()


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
