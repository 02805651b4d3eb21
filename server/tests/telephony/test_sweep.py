from deskbell.messaging.models import Message
from deskbell.telephony import tasks
from dev.carrier import outside
from dev.carrier.texts import send_customer_text
from tests.calls.phones import CUSTOMER


def test_sweep_enqueues_one_batch_of_a_text_backlog_and_still_the_call(worker, number, monkeypatch):
    monkeypatch.setattr(tasks, "SWEEP_BATCH_SIZE", 2)
    for index in range(5):
        send_customer_text(from_number=CUSTOMER, to_number=number.e164, body=f"Text {index}")
    outside.place_call(from_number=CUSTOMER, to_number=number.e164)
    worker.drop_tasks()
    worker.advance_clock(2)

    tasks.sweep_provider_events()
    worker.run_jobs()

    assert (Message.objects.count(), number.calls.count()) == (2, 1)
