from datetime import UTC, datetime

import factory
from factory.django import DjangoModelFactory, FileField

from deskbell.accounts.models import User
from deskbell.businesses.models import Business, Member
from deskbell.calls.models import Call
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.receptionist.models import Greeting, Menu, MenuOption, RingGroup
from tests.support.audio import create_wav


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@harbor.example")


class BusinessFactory(DjangoModelFactory):
    class Meta:
        model = Business

    name = "Harbor Plumbing"
    time_zone = "America/Los_Angeles"


class MemberFactory(DjangoModelFactory):
    """An online employee. Pass `user=None` and an `email` for an invitation."""

    class Meta:
        model = Member

    business = factory.SubFactory(BusinessFactory)
    user = factory.SubFactory(UserFactory)
    email = factory.SelfAttribute("user.email")
    role = Member.Role.EMPLOYEE
    display_name = factory.Sequence(lambda index: f"Member {index}")
    extension = factory.Sequence(lambda index: str(810 + index % 90))
    status = Member.Status.ONLINE


class PhoneNumberFactory(DjangoModelFactory):
    """An active number. Pass `target` for a route other than voicemail."""

    class Meta:
        model = PhoneNumber

    business = factory.SubFactory(BusinessFactory)
    e164 = factory.Sequence(lambda index: f"+120655501{index % 100:02}")
    label = "Main line"
    state = PhoneNumber.State.ACTIVE
    created_at = datetime(2026, 1, 1, tzinfo=UTC)


class GreetingFactory(DjangoModelFactory):
    class Meta:
        model = Greeting

    business = factory.SubFactory(BusinessFactory)
    name = "Welcome greeting"
    audio = FileField(filename="greeting.wav", data=create_wav(4))
    duration_sec = 4


class MenuFactory(DjangoModelFactory):
    class Meta:
        model = Menu

    business = factory.SubFactory(BusinessFactory)
    name = "Main menu"
    greeting = factory.SubFactory(GreetingFactory, business=factory.SelfAttribute("..business"))
    timeout_sec = 5
    allow_extension_dial = True


class MenuOptionFactory(DjangoModelFactory):
    class Meta:
        model = MenuOption

    menu = factory.SubFactory(MenuFactory)
    key = "1"


class RingGroupFactory(DjangoModelFactory):
    class Meta:
        model = RingGroup
        skip_postgeneration_save = True

    business = factory.SubFactory(BusinessFactory)
    name = "Sales"
    ring_sec = 20

    @factory.post_generation
    def members(self, _create, members):
        self.members.set(members or [])


class CallFactory(DjangoModelFactory):
    """A finished row of the call log."""

    class Meta:
        model = Call

    number = factory.SubFactory(PhoneNumberFactory)
    business = factory.SelfAttribute("number.business")
    direction = Call.Direction.IN
    remote = "+12025550143"
    state = Call.State.ENDED
