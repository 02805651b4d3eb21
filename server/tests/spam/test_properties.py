from hypothesis import given, settings
from hypothesis import strategies as st

from tests.calls.phones import CUSTOMER
from tests.support.properties import roll_back_example

ACTION_NAMES = ["mark", "unblock", "report", "remove_reports", "switch_on", "switch_off"]


@settings(max_examples=25)
@given(action_names=st.lists(st.sampled_from(ACTION_NAMES), max_size=6))
def test_conversation_is_spam_exactly_when_a_call_is_blocked(
    worker,
    owner_messenger,
    mark_spam,
    unblock_number,
    report_number,
    set_spam_blocking,
    place_call,
    action_names,
):
    actions = {
        "mark": lambda: mark_spam(CUSTOMER),
        "unblock": lambda: unblock_number(CUSTOMER),
        "report": lambda: report_number(3),
        "remove_reports": lambda: report_number(0),
        "switch_on": lambda: set_spam_blocking(True),
        "switch_off": lambda: set_spam_blocking(False),
    }
    with roll_back_example(worker):
        for name in action_names:
            actions[name]()

        is_spam = owner_messenger.get_conversation()["isSpam"]

        assert is_spam == (place_call().get_call().state == "blocked")
