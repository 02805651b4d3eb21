import pytest

from tests.messaging.phones import Customer, Messenger


@pytest.fixture(autouse=True)
def limit_send_rate(settings):
    settings.TEXTS_PER_SECOND_PER_NUMBER = 1


@pytest.fixture
def customer(worker, number):
    return Customer(worker, number)


@pytest.fixture
def owner_messenger(worker, owner, number):
    return Messenger(worker, owner, number)


@pytest.fixture
def employee_messenger(worker, employee, number):
    number.assigned_members.add(employee)
    return Messenger(worker, employee, number)
