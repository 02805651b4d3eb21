import unicodedata


def remove_categories(text: str, categories: set[str]) -> str:
    """Return `text` in NFKC form, without the characters of the Unicode `categories`."""
    characters = unicodedata.normalize("NFKC", text)
    return "".join(char for char in characters if unicodedata.category(char) not in categories)
