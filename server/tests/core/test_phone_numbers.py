import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskbell.core.phone_numbers import (
    InvalidPhoneNumberError,
    format_remote_party,
    normalize_phone_number,
    normalize_remote_party,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("(202) 555-0143", "+12025550143"),
        ("1-202-555-0143", "+12025550143"),
        ("202.555.0143", "+12025550143"),
        (" +1 202 555 0143\n", "+12025550143"),
        ("tel:+12025550143", "+12025550143"),
        ("\u202d202-555-0143\u202c", "+12025550143"),
        ("202\u2013555\u20130143", "+12025550143"),
        ("+44 20 7946 0958", "+442079460958"),
    ],
)
def test_typed_number_is_normalized(text, expected):
    assert normalize_phone_number(text) == expected


@pytest.mark.parametrize("text", ["555-0143", "202 555 0abc", "(123) 555-0143", "20255501431", ""])
def test_invalid_number_is_refused(text):
    with pytest.raises(InvalidPhoneNumberError):
        normalize_phone_number(text)


@given(st.lists(st.text(" ()-.\u00a0\u200b\u2011\u2014\u2212\ufeff"), min_size=10, max_size=10))
def test_separators_never_change_the_result(separators):
    text = "".join(map("".join, zip(separators, "2025550143", strict=True)))

    assert normalize_phone_number(text) == "+12025550143"


@pytest.mark.parametrize("caller_id", ["55501", "PIPESUPPLY"])
def test_short_code_or_alphanumeric_sender_is_kept_as_given(caller_id):
    assert normalize_remote_party(caller_id) == caller_id


@pytest.mark.parametrize(
    ("remote", "expected"),
    [
        ("+12025550143", "(202) 555-0143"),
        ("+442079460958", "+44 20 7946 0958"),
        ("55501", "55501"),
        ("", "Private caller"),
    ],
)
def test_remote_party_is_formatted_for_users(remote, expected):
    assert format_remote_party(remote) == expected
