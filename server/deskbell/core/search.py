import re
import unicodedata

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db.models import Q
from django.db.models.functions import Upper


def normalize_search_text(text: str) -> str:
    """Return `text` without case, accents or curly quotes, with single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.replace("’", "'")).casefold()
    return " ".join("".join(c for c in decomposed if not unicodedata.combining(c)).split())


def build_word_condition(query: str) -> Q:
    """Return the condition that a row's `search_text` contains every word of `query`."""
    return Q(*(Q(search_text__contains=word) for word in normalize_search_text(query).split()))


def extract_search_digits(query: str) -> str:
    """Return the digits of a `query` that is part of a phone number in any formatting, or ""."""
    text = normalize_search_text(query).removeprefix("tel:")
    return "" if any(character.isalpha() for character in text) else re.sub(r"[^0-9]", "", text)


def build_substring_index(field_name: str, *, name: str) -> GinIndex:
    """Return a trigram index for `icontains` on `field_name`.

    PostgreSQL would also choose one on the bare column for equality, which a B-tree serves faster.
    """
    return GinIndex(OpClass(Upper(field_name), "gin_trgm_ops"), fastupdate=False, name=name)
