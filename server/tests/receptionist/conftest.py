import pytest

from tests.factories import MenuFactory, RingGroupFactory


@pytest.fixture
def menu(business):
    return MenuFactory(business=business)


@pytest.fixture
def group(owner):
    return RingGroupFactory(business=owner.business, members=[owner])
