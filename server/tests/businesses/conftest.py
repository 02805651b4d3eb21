import pytest

from tests.factories import MemberFactory


@pytest.fixture
def invitation(owner):
    return MemberFactory(
        business=owner.business,
        user=None,
        email="rosa@harbor.example",
        display_name="Rosa Diaz",
        extension="805",
        status="offline",
    )
