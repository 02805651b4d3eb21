from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from deskbell.accounts.models import DeviceToken, SignInCode
from deskbell.accounts.sign_in import send_code
from deskbell.accounts.tasks import prune_credentials
from deskbell.accounts.tokens import TOKEN_LIFETIME, issue_token
from deskbell.businesses.removal import remove_member
from deskbell.core import pruning
from deskbell.memos.models import MemoOperation
from deskbell.memos.tasks import prune_memo_operations
from deskbell.messaging.models import Message
from deskbell.telephony.ingestion import ingest_event
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.tasks import DEDUPLICATION_WINDOW, prune_provider_events
from tests.messaging.phones import Customer
from tests.support.api import get_error

SECOND = timedelta(seconds=1)


def test_only_events_applied_before_the_window_are_pruned(worker, clock):
    now = timezone.now()
    for event_id, applied_at in {"old": now - SECOND, "recent": now, "pending": None}.items():
        ProviderEvent.objects.create(event_id=event_id, payload={}, applied_at=applied_at)
    clock.shift(DEDUPLICATION_WINDOW)

    prune_provider_events()

    assert set(ProviderEvent.objects.values_list("pk", flat=True)) == {"recent", "pending"}


def test_text_redelivered_after_pruning_is_not_doubled(worker, clock, number):
    Customer(worker, number).send_text("Leaking tap")
    event = ProviderEvent.objects.get().parse_event()
    clock.shift(DEDUPLICATION_WINDOW + SECOND)
    prune_provider_events()

    ingest_event(event)
    worker.run_jobs()

    assert Message.objects.count() == 1
    assert ProviderEvent.objects.get().applied_at == timezone.now()


def test_one_run_deletes_a_limited_number_of_batches(worker, monkeypatch):
    monkeypatch.setattr(pruning, "BATCH_SIZE", 2)
    monkeypatch.setattr(pruning, "BATCHES_PER_RUN", 2)
    ProviderEvent.objects.bulk_create(ProviderEvent(str(index), payload={}) for index in range(5))

    pruning.delete_in_batches(ProviderEvent.objects.all())

    assert ProviderEvent.objects.count() == 1


def test_code_is_kept_while_it_counts_to_a_rate_limit(worker, clock):
    for email in ("old@harbor.example", "recent@harbor.example"):
        send_code(email=email, client_address="127.0.0.1")
        clock.shift(timedelta(minutes=30))

    prune_credentials()

    assert SignInCode.objects.get().email == "recent@harbor.example"


def test_only_expired_tokens_are_pruned(clock, owner, employee):
    issue_token(user=owner.user)
    clock.shift(SECOND)
    issue_token(user=employee.user)
    clock.shift(TOKEN_LIFETIME - SECOND)

    prune_credentials()

    assert DeviceToken.objects.get().user == employee.user


def test_removed_member_is_still_told_the_cause(clock, employee, employee_client):
    remove_member(member=employee)
    clock.shift(TOKEN_LIFETIME - SECOND)

    prune_credentials()

    assert get_error(employee_client.get("/session"))["code"] == "member_removed"


def test_removed_members_token_is_pruned_after_its_lifetime(clock, employee):
    issue_token(user=employee.user)
    remove_member(member=employee)
    clock.shift(TOKEN_LIFETIME)

    prune_credentials()

    assert not DeviceToken.objects.exists()


def test_only_memo_operations_of_removed_members_are_pruned(owner, employee):
    for member in (owner, employee):
        MemoOperation.objects.create(member=member, key=uuid4())
    remove_member(member=employee)

    prune_memo_operations()

    assert MemoOperation.objects.get().member == owner
