import re
from dataclasses import dataclass
from uuid import UUID

from deskbell.core.text import remove_categories
from deskbell.phone_numbers.models import NumberOrder
from deskbell.phone_numbers.selectors import list_held_numbers, list_open_ports
from deskbell.telephony.api_errors import use_provider_in_request
from deskbell.telephony.provider import AvailableNumber

RESULT_LIMIT = 20
# More than RESULT_LIMIT, because some candidates are filtered out.
CANDIDATE_LIMIT = 100
STATE_CODES = (
    "AL|AK|AZ|AR|CA|CO|CT|DC|DE|FL|GA|HI|ID|IL|IN|IA|KS|KY|LA|ME|MD|MA|MI|MN|MS|MO|MT|NE|NV|NH|NJ|"
    "NM|NY|NC|ND|OH|OK|OR|PA|RI|SC|SD|TN|TX|UT|VT|VA|WA|WV|WI|WY|AB|BC|MB|NB|NL|NS|ON|PE|QC|SK"
)


class InvalidSearchError(ValueError):
    pass


@dataclass(frozen=True)
class SearchQuery:
    area_code_or_city: str
    state_code: str | None = None


def parse_search_query(text: str) -> SearchQuery:
    """Parse an area code, the start of a phone number, or a city with an optional state."""
    words = " ".join(remove_categories(text, {"Cf"}).split())
    if digits := re.sub(r"[^0-9]", "", words):
        # Five digits alone are a ZIP code, whose prefix is unrelated to its area code.
        match = re.match(r"1?([2-9][0-9]{2})", digits)
        if match is None or re.search(r"(?<![0-9])[0-9]{5}$", words):
            raise InvalidSearchError(f"text={text!r} starts with no area code")
        return SearchQuery(match[1])

    state_match = re.fullmatch(rf"(.+?)[, ]+({STATE_CODES})\.?", words, re.IGNORECASE)
    city = (state_match[1] if state_match else words).partition(",")[0].strip()
    if not any(char.isalpha() for char in city):
        raise InvalidSearchError(f"text={text!r} names no city")
    return SearchQuery(city, state_match[2].upper() if state_match else None)


def search_available_numbers(*, business_id: UUID, query: SearchQuery) -> list[AvailableNumber]:
    """Return up to RESULT_LIMIT numbers that nobody holds, is porting or is buying."""
    with use_provider_in_request() as provider:
        candidates = provider.search_numbers(query=query.area_code_or_city, limit=CANDIDATE_LIMIT)
    if query.state_code:
        candidates = [number for number in candidates if number.locality.endswith(query.state_code)]

    e164_values = [number.e164 for number in candidates]
    held, ported, ordered = (
        rows.filter(e164__in=e164_values).values_list("e164", flat=True)
        for rows in (
            list_held_numbers(),
            list_open_ports(),
            NumberOrder.objects.exclude(business_id=business_id),
        )
    )
    unavailable = set(held.union(ported, ordered))
    return [number for number in candidates if number.e164 not in unavailable][:RESULT_LIMIT]
