from contextlib import contextmanager

from django.db import transaction
from django.utils import timezone
from hypothesis import strategies as st

from deskbell.telephony.ingestion import ingest_event


@contextmanager
def roll_back_example(worker):
    """Restore the rows, the queued tasks and the clock, so that examples can share one setup."""
    started_at, queued_tasks = timezone.now(), list(worker.queued_tasks)
    try:
        with transaction.atomic():
            yield
            worker.run_commit_callbacks()
            transaction.set_rollback(True)
    finally:
        worker.queued_tasks = queued_tasks
        worker.clock.move_to(started_at)


def deliver_events(worker, events, order):
    for index in order:
        ingest_event(events[index])
        worker.run_jobs()


def create_delivery_orders(event_count):
    """Every event at least once, some twice, in any order."""
    indexes = list(range(event_count))
    repeats = st.lists(st.sampled_from(indexes), max_size=3)
    return repeats.flatmap(lambda repeated: st.permutations(indexes + repeated))
