import pytest

from tests.calls.phones import Caller, MemberPhone
from tests.factories import MemberFactory, MenuFactory, MenuOptionFactory, RingGroupFactory


@pytest.fixture
def teammate(business):
    return MemberFactory(business=business, display_name="June Okafor", extension="803")


@pytest.fixture
def group(business, employee, teammate):
    """Rings `employee` and `teammate` for 20 s, then goes to voicemail."""
    return RingGroupFactory(business=business, members=[employee, teammate], ring_sec=20)


@pytest.fixture
def menu(business, owner, employee, group):
    """A 4 s greeting; 1 is `group`, 2 is `employee`; after 5 s it rings `owner`."""
    menu = MenuFactory(business=business, timeout_sec=5, target=owner)
    MenuOptionFactory(menu=menu, key="1", target=group)
    MenuOptionFactory(menu=menu, key="2", target=employee)
    return menu


@pytest.fixture
def call_target(worker, number):
    """Return a function that routes the main line to `target` and dials it."""

    def start_call(target, **options):
        number.target = target
        number.save()
        return Caller(worker, number, **options)

    return start_call


@pytest.fixture
def employee_phone(worker, employee):
    return MemberPhone(worker, employee)


@pytest.fixture
def teammate_phone(worker, teammate):
    return MemberPhone(worker, teammate)


@pytest.fixture
def caller(call_target, employee, employee_phone, teammate):
    """A caller who is talking to `employee`."""
    caller = call_target(employee)
    employee_phone.answer_call(caller.get_call())
    return caller
