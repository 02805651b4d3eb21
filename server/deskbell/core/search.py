import re
import unicodedata

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db.models import Q, TextField, Transform, Value
from django.db.models.functions import StrIndex, Upper
from django.db.models.lookups import GreaterThan

TRIGRAM_LENGTH = 3


@TextField.register_lookup
class NonAsciiCharacters(Transform):
    """An index on these finds words that have no trigram, such as emoji."""

    lookup_name = "non_ascii_characters"
    template = "string_to_array(regexp_replace(%(expressions)s, '[[:ascii:]]+', '', 'g'), NULL)"
    output_field = ArrayField(TextField())


def normalize_search_text(text: str) -> str:
    """Return `text` without case, accents or curly quotes, with single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.replace("’", "'")).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(unaccented.split())


def build_word_condition(query: str) -> Q:
    """Return the condition that a row's `search_text` contains every word of `query`."""
    words = normalize_search_text(query).split()
    if is_indexable(query):
        return Q(*map(_build_substring_condition, words))
    # The planner estimates only LIKE from the column's statistics.
    return Q(*(Q(search_text__contains=word) for word in words))


def is_indexable(query: str) -> bool:
    """Return whether an index on trigrams and NonAsciiCharacters can serve `query`."""
    text = normalize_search_text(query)
    return not text.isascii() or any(map(_has_trigram, text.split()))


def _has_trigram(word: str) -> bool:
    return len(word) >= TRIGRAM_LENGTH and any(character.isalnum() for character in word)


def _build_substring_condition(word: str) -> Q:
    if _has_trigram(word):
        return Q(search_text__contains=word)
    # A LIKE pattern without a trigram would make the planner avoid the index.
    condition = Q(GreaterThan(StrIndex("search_text", Value(word)), 0))
    if characters := [character for character in word if not character.isascii()]:
        condition &= Q(search_text__non_ascii_characters__contains=characters)
    return condition


def extract_search_digits(query: str) -> str:
    """Return the digits of a `query` that is part of a phone number in any formatting, or ""."""
    text = normalize_search_text(query).removeprefix("tel:")
    return "" if any(character.isalpha() for character in text) else re.sub(r"[^0-9]", "", text)


def build_substring_index(field_name: str, *, name: str) -> GinIndex:
    """Return a trigram index for `icontains` on `field_name`.

    PostgreSQL would also choose one on the bare column for equality, which a B-tree serves faster.
    """
    return GinIndex(OpClass(Upper(field_name), "gin_trgm_ops"), fastupdate=False, name=name)
