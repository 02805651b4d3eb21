"""Requests through the ASGI application. A body given as an iterator has no Content-Length."""

import httpx
import pytest

from config.asgi import application
from deskbell.core.body_limits import MAX_MULTIPART_BYTES
from tests.support.api import get_error

CHUNK = bytes(2**20)
JSON = "application/json"
MULTIPART = "multipart/form-data; boundary=part"


class InfiniteBody:
    chunk_count = 0

    async def __aiter__(self):
        while True:
            self.chunk_count += 1
            yield CHUNK


async def post_body(content, headers):
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        return await client.post("/auth/code?a=%C3%A9", content=content, headers=headers)


async def test_declared_oversized_body_is_refused_unread():
    body = InfiniteBody()
    headers = {"Content-Type": MULTIPART, "Content-Length": str(MAX_MULTIPART_BYTES + 1)}

    response = await post_body(body, headers)

    assert (response.status_code, body.chunk_count) == (413, 0)
    assert get_error(response)["detail"] == "This is too large to send. The limit is 30 MB."


@pytest.mark.parametrize(("content_type", "expected_chunk_count"), [(JSON, 3), (MULTIPART, 31)])
async def test_chunked_body_is_refused_at_the_limit(content_type, expected_chunk_count):
    body = InfiniteBody()

    response = await post_body(body, {"Content-Type": content_type})

    assert (response.status_code, body.chunk_count) == (413, expected_chunk_count)


async def test_chunked_body_within_the_limit_is_parsed():
    async def iterate_chunks():
        yield b'{"email": '
        yield b'"not an address"}'

    response = await post_body(iterate_chunks(), {"Content-Type": JSON})

    assert get_error(response)["detail"] == "Enter a valid email address"


async def test_charset_that_is_no_text_encoding_is_ignored():
    response = await post_body(b'{"email": "a"}', {"Content-Type": f"{JSON}; charset=hex"})

    assert get_error(response)["detail"] == "Enter a valid email address"
