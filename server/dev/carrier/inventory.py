"""The numbers for sale: 555-0100 to 555-0199, which are reserved for fiction, in each area code."""

import re
import unicodedata

from deskbell.telephony.provider import AvailableNumber

LOCALITIES_BY_AREA_CODE = {
    "202": "Washington, DC",
    "206": "Seattle, WA",
    "212": "New York, NY",
    "213": "Los Angeles, CA",
    "214": "Dallas, TX",
    "215": "Philadelphia, PA",
    "216": "Cleveland, OH",
    "303": "Denver, CO",
    "305": "Miami, FL",
    "310": "Los Angeles, CA",
    "312": "Chicago, IL",
    "313": "Detroit, MI",
    "314": "St. Louis, MO",
    "317": "Indianapolis, IN",
    "403": "Calgary, AB",
    "404": "Atlanta, GA",
    "407": "Orlando, FL",
    "408": "San Jose, CA",
    "410": "Baltimore, MD",
    "412": "Pittsburgh, PA",
    "415": "San Francisco, CA",
    "416": "Toronto, ON",
    "503": "Portland, OR",
    "504": "New Orleans, LA",
    "510": "Oakland, CA",
    "512": "Austin, TX",
    "514": "Montréal, QC",
    "602": "Phoenix, AZ",
    "604": "Vancouver, BC",
    "612": "Minneapolis, MN",
    "613": "Ottawa, ON",
    "615": "Nashville, TN",
    "617": "Boston, MA",
    "619": "San Diego, CA",
    "628": "San Francisco, CA",
    "646": "New York, NY",
    "702": "Las Vegas, NV",
    "704": "Charlotte, NC",
    "713": "Houston, TX",
    "718": "Brooklyn, NY",
    "801": "Salt Lake City, UT",
    "808": "Honolulu, HI",
    "916": "Sacramento, CA",
}
NUMBERS_PER_AREA_CODE = 100


def search_inventory(query: str) -> list[AvailableNumber]:
    """Return the numbers whose area code is `query`, or whose locality starts with it."""
    search_key = _create_search_key(query)
    return [
        AvailableNumber(e164=f"+1{area_code}55501{index:02}", locality=locality)
        for area_code, locality in LOCALITIES_BY_AREA_CODE.items()
        if search_key == area_code
        or (search_key and _create_search_key(locality).startswith(search_key))
        for index in range(NUMBERS_PER_AREA_CODE)
    ]


def is_in_inventory(e164: str) -> bool:
    match = re.fullmatch(r"\+1([0-9]{3})55501[0-9]{2}", e164)
    return match is not None and match[1] in LOCALITIES_BY_AREA_CODE


def _create_search_key(text: str) -> str:
    """Return `text` without case, accents, spaces or punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text.casefold())))
