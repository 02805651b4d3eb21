import unicodedata


def normalize_search_text(text: str) -> str:
    """Return `text` without case, accents or curly quotes, with single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.replace("’", "'")).casefold()
    return " ".join("".join(c for c in decomposed if not unicodedata.combining(c)).split())
