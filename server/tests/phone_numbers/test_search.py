import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskbell.phone_numbers.search import InvalidSearchError, SearchQuery, parse_search_query
from dev.carrier.faults import set_fault
from tests.factories import PhoneNumberFactory
from tests.phone_numbers.actions import submit_port
from tests.support.api import get_error


def search_numbers(client, query):
    return client.get("/numbers/available", {"query": query})


@pytest.mark.parametrize(
    "query",
    [
        *("415", "(415)", "415-", "+1 415", "\u202a(415) 555-0132\u202c", "14155550132"),
        *("san francisco, ca", " San  Francisco CA", "San Francisco, California"),
    ],
)
def test_typed_query_gives_twenty_priced_numbers(owner_client, query):
    numbers = search_numbers(owner_client, query).json()

    assert len(numbers) == 20
    assert numbers[0] == {
        "e164": "+14155550100",
        "locality": "San Francisco, CA",
        "monthlyPrice": 499,
        "currency": "USD",
    }


@pytest.mark.parametrize("query", ["", "41", "015", "94107", "()"])
def test_unusable_query_says_what_to_enter(owner_client, query):
    error = get_error(search_numbers(owner_client, query))

    assert (error["attr"], error["detail"]) == ("query", "Enter a 3-digit area code or a city")


def test_city_in_another_state_is_no_match(owner_client):
    assert search_numbers(owner_client, "Portland, ME").json() == []


def test_short_last_word_of_a_city_is_not_a_state():
    assert parse_search_query("Santa Fe") == SearchQuery("Santa Fe")


@given(st.text(max_size=60))
def test_any_text_is_parsed_or_rejected(text):
    try:
        query = parse_search_query(text)
    except InvalidSearchError:
        return
    assert query.area_code_or_city.strip()


def test_held_and_porting_numbers_are_left_out(owner_client, other_business_client):
    PhoneNumberFactory(e164="+14155550100")
    submit_port(other_business_client, e164="+14155550101")

    assert search_numbers(owner_client, "415").json()[0]["e164"] == "+14155550102"


def test_slow_provider_is_a_gateway_timeout(owner_client):
    set_fault("search_numbers", "stall")

    assert search_numbers(owner_client, "415").status_code == 504
