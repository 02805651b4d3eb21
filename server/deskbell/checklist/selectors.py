from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from deskbell.businesses.models import Member
from deskbell.businesses.selectors import list_members
from deskbell.messaging.models import Message
from deskbell.phone_numbers.models import PhoneNumber, PortRequest
from deskbell.phone_numbers.selectors import list_business_numbers, list_submitted_ports
from deskbell.receptionist.models import Menu, RingGroup


@dataclass(frozen=True)
class Progress:
    has_number: bool
    has_active_number: bool
    unfinished_port: PortRequest | None
    has_teammate: bool
    first_menu_id: UUID | None
    has_routed_menu: bool
    has_sent_text: bool

    @property
    def is_complete(self) -> bool:
        return self.has_number and self.has_teammate and self.has_routed_menu and self.has_sent_text


def get_progress(business_id: UUID) -> Progress:
    number_states = set(list_business_numbers(business_id).values_list("state", flat=True))
    menus = Menu.objects.filter(business_id=business_id).order_by("created_at")
    return Progress(
        has_number=bool(number_states & {PhoneNumber.State.ACTIVE, PhoneNumber.State.SUSPENDED}),
        has_active_number=PhoneNumber.State.ACTIVE in number_states,
        unfinished_port=_find_unfinished_port(business_id),
        has_teammate=list_members(business_id).filter(role=Member.Role.EMPLOYEE).exists(),
        first_menu_id=menus.values_list("id", flat=True).first(),
        has_routed_menu=_has_routed_menu(business_id),
        has_sent_text=_has_sent_text(business_id),
    )


def _find_unfinished_port(business_id: UUID) -> PortRequest | None:
    """Return the newest port that is open, rejected, or completed and not yet paid for."""
    ports = list_submitted_ports(business_id).filter(
        ~Q(state=PortRequest.State.COMPLETED) | Q(number__state=PhoneNumber.State.PORTING)
    )
    return ports.order_by("submitted_at").last()


def _has_routed_menu(business_id: UUID) -> bool:
    """Return whether a number, or a ring group that nobody answers, sends callers to a menu."""
    groups = RingGroup.objects.filter(business_id=business_id, target_menu__isnull=False)
    numbers = list_business_numbers(business_id)
    return numbers.filter(Q(target_menu__isnull=False) | Q(target_group__in=groups)).exists()


def _has_sent_text(business_id: UUID) -> bool:
    return Message.objects.filter(
        number__business_id=business_id,
        origin=Message.Origin.MEMBER,
        state__in=[Message.State.SENT, Message.State.DELIVERED],
    ).exists()
