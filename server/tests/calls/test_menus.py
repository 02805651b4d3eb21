import pytest

from tests.factories import MemberFactory, MenuFactory, MenuOptionFactory


def test_caller_hears_the_greeting(call_target, menu):
    caller = call_target(menu)

    assert caller.get_carrier_leg().playback_source.endswith(".wav")


def test_menu_without_a_greeting_plays_the_standard_prompt(call_target, business):
    caller = call_target(MenuFactory(business=business, greeting=None))

    assert caller.get_carrier_leg().playback_source == "menu"


def test_key_rings_only_its_member(call_target, menu, employee):
    caller = call_target(menu)

    caller.press_keys("2")

    assert caller.list_ringing_members() == [employee]


def test_key_interrupts_the_greeting(call_target, menu):
    caller = call_target(menu)

    caller.press_keys("2")

    assert caller.get_carrier_leg().playback_source == "ringback"


def test_ringing_phone_is_told_the_key_and_its_target(
    call_target, menu, employee, get_socket_payloads
):
    call_target(menu).press_keys("1")

    call = get_socket_payloads(employee, "leg.updated")[-1]["call"]
    assert (call["pressedDigits"], call["routeName"]) == ("1", "Sales")


def test_extension_rings_its_member_at_the_last_digit(call_target, menu, teammate):
    caller = call_target(menu)

    caller.press_keys("803")

    assert caller.list_ringing_members() == [teammate]


def test_four_digit_extension_rings_its_member(call_target, menu, business):
    member = MemberFactory(business=business, extension="7001")
    caller = call_target(menu)

    caller.press_keys("7001")

    assert caller.list_ringing_members() == [member]


def test_extension_is_ignored_when_extension_dialing_is_off(call_target, menu):
    menu.allow_extension_dial = False
    menu.save()
    caller = call_target(menu)

    caller.press_keys("8")

    assert caller.list_step_kinds()[-1] == "unknown_entry"


def test_extension_of_another_business_is_unknown(call_target, menu, other_business_owner):
    MemberFactory(business=other_business_owner.business, extension="777")
    caller = call_target(menu)

    caller.press_keys("777")

    assert caller.list_step_kinds()[-1] == "unknown_entry"


@pytest.mark.parametrize("digits", ["777", "*", "8#"])
def test_unknown_entry_replays_the_greeting(call_target, menu, digits):
    caller = call_target(menu)

    caller.press_keys(digits)

    assert caller.get_carrier_leg().playback_source.endswith(".wav")


def test_second_unknown_extension_applies_the_timeout_action(call_target, menu, owner):
    caller = call_target(menu)

    caller.press_keys("777777")

    assert caller.list_ringing_members() == [owner]


def test_partial_extension_then_silence_is_an_unknown_extension(worker, call_target, menu):
    caller = call_target(menu)

    caller.press_keys("80")
    worker.advance_clock(3)

    step = caller.get_call().steps.last()
    assert (step.kind, step.digits) == ("unknown_entry", "80")


def test_timeout_does_not_run_during_the_greeting(worker, call_target, menu):
    caller = call_target(menu)

    worker.advance_clock(8.9)

    assert caller.list_ringing_members() == []


def test_timeout_action_applies_after_the_greeting_and_timeout(worker, call_target, menu, owner):
    caller = call_target(menu)

    worker.advance_clock(9)

    assert caller.list_ringing_members() == [owner]


def test_sub_menu_has_its_own_keys(call_target, menu, business, teammate):
    sub_menu = MenuFactory(business=business, name="Billing")
    MenuOptionFactory(menu=sub_menu, key="2", target=teammate)
    MenuOptionFactory(menu=menu, key="3", target=sub_menu)
    caller = call_target(menu)

    caller.press_keys("32")

    assert caller.list_ringing_members() == [teammate]


def test_routing_loop_ends_in_voicemail_after_ten_hops(call_target, menu):
    MenuOptionFactory(menu=menu, key="0", target=menu)
    caller = call_target(menu)

    caller.press_keys("0" * 10)

    assert caller.list_step_kinds().count("heard_menu") == 10
    assert caller.is_sent_to_voicemail()


def test_menu_deleted_during_the_call_leads_to_voicemail(call_target, menu, number):
    caller = call_target(menu)
    number.target = None
    number.save()
    menu.delete()

    caller.press_keys("2")

    assert caller.is_sent_to_voicemail()


def test_hanging_up_in_the_menu_is_a_missed_call(call_target, menu):
    caller = call_target(menu)

    caller.hang_up()

    assert caller.get_call().state == "missed"


def test_steps_record_the_whole_route(call_target, menu, employee_phone):
    caller = call_target(menu)
    caller.press_keys("1")
    employee_phone.answer_call(caller.get_call())
    caller.hang_up()

    steps = employee_phone.client.get(f"/calls/{caller.get_call().id}").json()["steps"]

    assert [(step["kind"], step["digits"], sorted(step["names"])) for step in steps] == [
        ("called", "", ["Main line"]),
        ("heard_menu", "", ["Main menu"]),
        ("pressed_key", "1", ["Sales"]),
        ("rang", "", ["June Okafor", "Theo Brandt"]),
        ("answered", "", ["Theo Brandt"]),
        ("hung_up", "", []),
    ]
