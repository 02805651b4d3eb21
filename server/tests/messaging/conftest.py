import pytest

from tests.messaging.phones import Messenger


@pytest.fixture(autouse=True)
def limit_send_rate(settings):
    settings.TEXTS_PER_SECOND_PER_NUMBER = 1


@pytest.fixture
def employee_messenger(worker, employee, number):
    number.assigned_members.add(employee)
    return Messenger(worker, employee, number)
