from datetime import UTC, datetime

import pytest
import time_machine
from celery import Task
from channels.layers import DEFAULT_CHANNEL_LAYER, channel_layers
from django.core.cache import cache
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from deskbell.businesses.models import Member
from deskbell.telephony import retries
from tests.factories import BusinessFactory, MemberFactory, PhoneNumberFactory
from tests.messaging.phones import Customer, Messenger
from tests.support.api import create_client
from tests.support.worker import Worker

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_shared_state():
    cache.clear()
    channel_layers.backends.clear()


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 11, 17, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def worker(db, clock, monkeypatch, caplog):
    worker = Worker(clock)
    monkeypatch.setattr(
        Task,
        "apply_async",
        lambda task, *args, **kwargs: worker.enqueue_task(task, *args, **kwargs),
    )
    yield worker
    # Production logs a handler's exception and retries. A test that expects one clears `caplog`.
    failures = [record for record in caplog.get_records("call") if record.name == retries.__name__]
    assert failures == []


@pytest.fixture
def get_socket_payloads(worker):
    """Return a function of (member, event name) that lists the payloads sent so far."""

    def get_payloads(member, name):
        worker.run_jobs()
        return channel_layers[DEFAULT_CHANNEL_LAYER].get_payloads(member, name)

    return get_payloads


@pytest.fixture
def business(worker):
    return BusinessFactory()


@pytest.fixture
def owner(business):
    return MemberFactory(
        business=business, role=Member.Role.OWNER, display_name="Maya Chen", extension="801"
    )


@pytest.fixture
def employee(business):
    return MemberFactory(business=business, display_name="Theo Brandt", extension="802")


@pytest.fixture
def other_business_owner(worker):
    return MemberFactory(business__name="Lakeside Café", role=Member.Role.OWNER, extension="801")


@pytest.fixture
def number(owner):
    """The main line. It routes to the owner and is assigned to nobody else."""
    number = PhoneNumberFactory(business=owner.business, e164="+14155550132", target=owner)
    number.assigned_members.add(owner)
    return number


@pytest.fixture
def owner_client(owner):
    return create_client(owner.user)


@pytest.fixture
def employee_client(employee):
    return create_client(employee.user)


@pytest.fixture
def other_business_client(other_business_owner):
    return create_client(other_business_owner.user)


@pytest.fixture
def customer(worker, number):
    return Customer(worker, number)


@pytest.fixture
def owner_messenger(worker, owner, number):
    return Messenger(worker, owner, number)
