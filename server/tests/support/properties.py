from contextlib import contextmanager

from django.db import transaction
from hypothesis import strategies as st

from deskbell.telephony.ingestion import ingest_event


@contextmanager
def roll_back_example(worker):
    with transaction.atomic():
        yield
        worker.drop_tasks()
        transaction.set_rollback(True)


def deliver_events(worker, events, order):
    for index in order:
        ingest_event(events[index])
        worker.run_jobs()


def create_delivery_orders(event_count):
    """Every event at least once, some twice, in any order."""
    indexes = list(range(event_count))
    repeats = st.lists(st.sampled_from(indexes), max_size=3)
    return repeats.flatmap(lambda repeated: st.permutations(indexes + repeated))
