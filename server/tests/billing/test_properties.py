from datetime import timedelta

from django.core import mail
from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st

from deskbell.billing.models import GRACE_PERIOD, Subscription
from deskbell.billing.tasks import request_checks
from dev.models import FakeStoreSubscription
from dev.store import FakeBillingService
from dev.store.actions import list_actions
from tests.billing.actions import run_sweep
from tests.support.properties import roll_back_example

STEPS = st.lists(
    st.tuples(
        st.integers(0, 11),
        st.sampled_from([0, 1, 6 * 24, 8 * 24, 32 * 24]),
        st.sampled_from(["run", "run", "miss", "outage"]),
    ),
    max_size=8,
)


def read_store(line):
    original_id = line.get_subscription().original_transaction_id
    return FakeBillingService().get_subscription(original_transaction_id=original_id)


def change_store(line, action_index):
    read_store(line)
    actions = list_actions(FakeStoreSubscription.objects.get())
    line.change_store(actions[action_index % len(actions)])


def take_snapshot(line):
    return line.get_states(), line.list_payment_states(), len(mail.outbox)


def assert_matches_store(line):
    store_data = read_store(line)
    overdue_time = timezone.now() - store_data.period_ends_at
    is_failing = store_data.charges[-1].state == "failed"
    assert line.list_payment_states() == sorted(charge.state for charge in store_data.charges)
    if overdue_time < timedelta(0):
        assert line.get_number().state == "active"
    elif not is_failing or overdue_time >= GRACE_PERIOD:
        assert line.get_number().state == "suspended"


@settings(max_examples=25)
@given(steps=STEPS)
def test_number_follows_the_store_through_any_changes_and_runs(worker, line, store, steps):
    with roll_back_example(worker):
        for action_index, hours, run in steps:
            change_store(line, action_index)
            snapshot = take_snapshot(line)
            if run == "miss":
                worker.advance_clock(hours * 3600)
                continue
            store.is_available = run == "run"
            run_sweep(worker, hours=hours + 1)
            store.is_available = True
            if run == "outage":
                assert take_snapshot(line) == snapshot
                continue
            assert_matches_store(line)

            snapshot = take_snapshot(line)
            request_checks(Subscription.objects.all())
            worker.run_jobs()
            assert take_snapshot(line) == snapshot
