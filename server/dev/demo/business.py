"""Harbor Plumbing: its team, receptionist and numbers."""

from collections.abc import Sequence
from datetime import timedelta

from django.utils import timezone

from deskbell.accounts.models import User
from deskbell.billing.receipts import redeem_receipt
from deskbell.billing.slots import find_free_subscription, get_offer
from deskbell.businesses.models import Business, Member
from deskbell.phone_numbers.models import PhoneNumber
from deskbell.receptionist.models import Greeting, Menu, MenuOption, RingGroup, Target
from dev.demo.audio import load_audio
from dev.models import CarrierNumber

OWNER_EMAIL = "maya@harbor.example"
MAIN_LINE = "+14155550132"
REPAIRS_LINE = "+14155550177"
# Extensions.
MAYA, THEO, JUNE, SAM = "801", "802", "803", "804"


def create_business() -> Business:
    business = Business.objects.create(
        name="Harbor Plumbing",
        time_zone="America/Los_Angeles",
        checklist_state=Business.ChecklistState.COMPLETED,
    )
    maya = _create_member(business, "Maya Chen", MAYA, role=Member.Role.OWNER)
    theo = _create_member(business, "Theo Brandt", THEO)
    june = _create_member(business, "June Okafor", JUNE)
    sam = _create_member(business, "Sam Lindqvist", SAM, status=Member.Status.OFFLINE)
    rosa = Member.objects.create(
        business=business,
        role=Member.Role.EMPLOYEE,
        display_name="Rosa Delgado",
        email="rosa@harbor.example",
        extension="805",
        created_at=timezone.now() - timedelta(days=1),
    )

    bookings = _create_group(business, "Bookings", [maya, june, sam])
    repairs = _create_group(business, "Repairs", [maya, theo, sam])
    menu = _create_menu(business, {"1": bookings, "2": june, "9": None}, timeout_target=bookings)
    _create_number(business, MAIN_LINE, "Main line", menu, [maya, theo, june, rosa])
    _create_number(business, REPAIRS_LINE, "Repairs line", repairs, [maya, theo, sam])
    return business


def _create_member(
    business: Business,
    display_name: str,
    extension: str,
    *,
    role: Member.Role = Member.Role.EMPLOYEE,
    status: Member.Status = Member.Status.ONLINE,
) -> Member:
    email = f"{display_name.split()[0].lower()}@harbor.example"
    return Member.objects.create(
        business=business,
        user=User.objects.get_or_create(email=email)[0],
        role=role,
        display_name=display_name,
        email=email,
        extension=extension,
        status=status,
        calls_seen_at=timezone.now() - timedelta(days=1),
    )


def _create_group(business: Business, name: str, members: Sequence[Member]) -> RingGroup:
    group = RingGroup.objects.create(business=business, name=name, ring_sec=25)
    group.members.set(members)
    return group


def _create_menu(business: Business, targets: dict[str, Target], *, timeout_target: Target) -> Menu:
    audio = load_audio("main-greeting")
    greeting = Greeting.objects.create(
        business=business,
        name="Welcome greeting",
        audio=audio.file,
        duration_sec=round(audio.duration_seconds),
    )
    menu = Menu(
        business=business,
        name="Main menu",
        greeting=greeting,
        timeout_sec=5,
        allow_extension_dial=True,
    )
    menu.target = timeout_target
    menu.save()
    for key, target in targets.items():
        option = MenuOption(menu=menu, key=key)
        option.target = target
        option.save()
    return menu


def _create_number(
    business: Business, e164: str, label: str, target: Target, members: Sequence[Member]
) -> None:
    sku = get_offer(business.id).sku
    redeem_receipt(business_id=business.id, receipt=f"{sku}:{business.id}:approve")
    CarrierNumber.objects.get_or_create(e164=e164)
    number = PhoneNumber(
        business=business,
        e164=e164,
        label=label,
        state=PhoneNumber.State.ACTIVE,
        subscription=find_free_subscription(business.id),
    )
    number.target = target
    number.save()
    number.assigned_members.set(members)
