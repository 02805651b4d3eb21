from unittest.mock import Mock

import pytest

from deskbell.calls.routing import provider_events as call_events
from deskbell.messaging import provider_events as text_events
from deskbell.messaging.models import Message
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.retries import MAX_RETRY_SECONDS
from deskbell.telephony.tasks import sweep_provider_events
from dev.carrier import outside
from tests.calls.phones import Caller
from tests.factories import MenuFactory
from tests.messaging.phones import Customer


def run_sweeps(worker, *, count, interval_seconds=2):
    for _ in range(count):
        worker.advance_clock(interval_seconds)
        sweep_provider_events()
        worker.run_jobs()


@pytest.fixture
def failing_handler(worker, number, monkeypatch, caplog):
    """A text has arrived whose handler raises until the mock's `side_effect` is cleared."""
    handler = Mock(wraps=text_events.count_customer_activity, side_effect=RuntimeError)
    monkeypatch.setattr(text_events, "count_customer_activity", handler)
    Customer(worker, number).send_text("Leaking tap")
    yield handler
    caplog.get_records("call").clear()


def test_retry_delay_doubles(worker, failing_handler):
    run_sweeps(worker, count=32)

    # At 0, 2, 4, 8, 16, 32 and 64 s.
    assert failing_handler.call_count == 7


def test_text_is_applied_once_its_handler_recovers(worker, failing_handler):
    run_sweeps(worker, count=20, interval_seconds=MAX_RETRY_SECONDS)
    failing_handler.side_effect = None

    run_sweeps(worker, count=1, interval_seconds=MAX_RETRY_SECONDS)

    assert Message.objects.get().body == "Leaking tap"


def test_failure_is_logged_with_the_event_id(failing_handler, caplog):
    (record,) = caplog.get_records("setup")

    assert (record.levelname, record.args) == ("ERROR", (ProviderEvent.objects.get().pk,))


def test_failing_event_does_not_block_the_rest_of_its_leg(worker, number, monkeypatch, caplog):
    number.target = MenuFactory(business=number.business)
    number.save()
    caller = Caller(worker, number)
    monkeypatch.setattr(call_events, "handle_digit", Mock(side_effect=RuntimeError))

    outside.press_key(caller.leg_id, "1")
    caller.hang_up()

    assert caller.get_call().ended_at is not None
    assert ProviderEvent.objects.get(applied_at=None).payload["type"] == "call.dtmf"
    caplog.clear()
