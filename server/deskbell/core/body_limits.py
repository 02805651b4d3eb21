"""Limits request bodies before Django, which spools a whole body before any view sees it."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

from django.conf import settings

from deskbell.core.errors import build_error_response

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]

# Above each upload's own limit, which has the more specific message.
MAX_MULTIPART_BYTES = 30 * 2**20


@dataclass(frozen=True)
class BodyLimitMiddleware:
    application: Application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        is_multipart = headers.get(b"content-type", b"").lower().startswith(b"multipart/")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if int(headers.get(b"content-length", 0)) > max_bytes:
            await _send_too_large(send, max_bytes)
            return
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_bytes:
                await _send_too_large(send, max_bytes)
                return {"type": "http.disconnect"}
            is_last_chunk = message["type"] == "http.request" and not message.get("more_body")
            if is_last_chunk and b"content-length" not in headers:
                # Without it DRF ignores a chunked body. Django reads the headers after the body.
                scope["headers"] = [*scope["headers"], (b"content-length", b"%d" % byte_count)]
            return message

        await self.application(scope, receive_within_limit, send)


async def _send_too_large(send: Send, max_bytes: int) -> None:
    detail = f"This is too large to send. The limit is {max_bytes / 2**20:g} MB."
    response = build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", detail)
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
