import pytest

from tests.availability.support import ScheduledMember


@pytest.fixture
def scheduled(worker, employee):
    """An online employee in New York, on Monday 2027-01-11 at 12:00 local time."""
    scheduled = ScheduledMember(employee, worker)
    scheduled.change_time_zone("America/New_York")
    return scheduled
