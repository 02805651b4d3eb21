import re
from dataclasses import dataclass
from typing import Any

from deskbell.core.body_limits import Application, Receive, Send

CHARSET_PATTERN = re.compile(rb";\s*charset[^;]*", re.IGNORECASE)


@dataclass(frozen=True)
class ForceUtf8Middleware:
    """Django would decode the query with any codec that Content-Type names, and fail on "hex"."""

    application: Application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        headers = [
            (name, CHARSET_PATTERN.sub(b"", value) if name == b"content-type" else value)
            for name, value in scope["headers"]
        ]
        await self.application({**scope, "headers": headers}, receive, send)
