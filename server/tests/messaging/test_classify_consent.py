import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskbell.messaging.consent import classify_consent


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("STOP", "opt_out"),
        (" stop. ", "opt_out"),
        ("Revoke", "opt_out"),
        ("optout", "opt_out"),
        ("Opt-out!", "opt_out"),
        ("Stop, thanks", "opt_out"),
        ("please unsubscribe", "opt_out"),
        ("Stop all", "opt_out"),
        ("Cancel", "opt_out"),
        ("Please stop texting me", "possible_opt_out"),
        ("remove me from your list", "possible_opt_out"),
        ("Don’t text me again", "possible_opt_out"),
        ("STOP STOP STOP", "possible_opt_out"),
        ("Can you stop by at 3?", "none"),
        ("Cancel my Tuesday visit", "none"),
        ("Cancel please", "none"),
        ("Yes", "none"),
        ("Help, the sink is leaking", "none"),
        ("", "none"),
        ("start", "opt_in"),
        ("UNSTOP", "opt_in"),
        ("help?", "help"),
        ("Info", "help"),
    ],
)
def test_body_is_classified(body, expected):
    assert classify_consent(body) == expected


@given(
    keyword=st.sampled_from(["STOP", "stopall", "Unsubscribe", "cancel", "END", "quit", "opt out"]),
    prefix=st.text(" \n\t.!\"'“\u200b🛑"),
    suffix=st.text(" \n\t.!?,”\u00a0🛑"),
)
def test_surrounding_punctuation_never_hides_an_opt_out(keyword, prefix, suffix):
    assert classify_consent(prefix + keyword + suffix) == "opt_out"
