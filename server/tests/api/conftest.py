import pytest

from tests.api.tenants import Tenant


@pytest.fixture
def tenant(worker):
    return Tenant(worker, area_code=415)
