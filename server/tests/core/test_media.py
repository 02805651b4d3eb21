from datetime import timedelta

import pytest

from deskbell.core.media import sign_media_url
from tests.factories import GreetingFactory

CONTENT = b"0123456789"


@pytest.fixture
def file(business):
    return GreetingFactory(business=business, audio__data=CONTENT, audio__filename="a.m4a").audio


def test_signed_url_serves_the_file_without_a_bearer_token(client, file):
    response = client.get(sign_media_url(file))

    assert (response.status_code, response.content) == (200, CONTENT)
    assert response["Content-Type"] == "audio/mp4"
    assert response["Accept-Ranges"] == "bytes"


@pytest.mark.parametrize(
    ("range_header", "expected_content", "expected_range"),
    [
        ("bytes=0-1", b"01", "bytes 0-1/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=-2", b"89", "bytes 8-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
    ],
)
def test_range_request_gets_its_bytes(client, file, range_header, expected_content, expected_range):
    response = client.get(sign_media_url(file), headers={"Range": range_header})

    assert (response.status_code, response.content) == (206, expected_content)
    assert response["Content-Range"] == expected_range
    assert response["Content-Length"] == str(len(expected_content))


def test_range_past_the_end_is_not_satisfiable(client, file):
    response = client.get(sign_media_url(file), headers={"Range": "bytes=10-"})

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */10")


def test_malformed_range_is_ignored(client, file):
    response = client.get(sign_media_url(file), headers={"Range": "bytes=x"})

    assert (response.status_code, response.content) == (200, CONTENT)


def test_url_is_constant_within_an_hour(file, clock):
    url = sign_media_url(file)
    clock.shift(timedelta(minutes=59))

    assert sign_media_url(file) == url


@pytest.mark.parametrize(("minutes", "expected_status"), [(60, 200), (121, 404)])
def test_url_expires(client, file, clock, minutes, expected_status):
    url = sign_media_url(file)
    clock.shift(timedelta(minutes=minutes))

    assert client.get(url).status_code == expected_status


def test_altered_token_is_not_found(client, file):
    assert client.get(sign_media_url(file).replace("/media/", "/media/A")).status_code == 404


def test_deleted_file_is_not_found(client, file):
    url = sign_media_url(file)
    file.delete()

    assert client.get(url).status_code == 404
