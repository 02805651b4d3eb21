from typing import Any

from rest_framework import serializers

MAX_BODY_LENGTH = 1600


def count_utf16_units(text: str) -> int:
    """Return the length of `text` as the app's JavaScript counts it."""
    return len(text.encode("utf-16-le", errors="surrogatepass")) // 2


class MessageBodyField(serializers.CharField):
    default_error_messages = {
        "too_long": f"Shorten this to {MAX_BODY_LENGTH:,} characters or fewer."
    }

    def to_internal_value(self, data: Any) -> str:
        body = super().to_internal_value(data)
        if count_utf16_units(body) > MAX_BODY_LENGTH:
            self.fail("too_long")
        return body
