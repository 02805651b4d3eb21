"""Expo's push service: https://docs.expo.dev/push-notifications/sending-notifications/"""

import logging
from collections.abc import Iterator, Sequence
from typing import Any

import httpx
from django.conf import settings

from deskbell.notifications.messages import PushMessage
from deskbell.notifications.sender import PushResult, PushSender

logger = logging.getLogger(__name__)

BASE_URL = "https://exp.host/--/api/v2/push/"
MESSAGE_BATCH_SIZE = 100
RECEIPT_BATCH_SIZE = 300
TIMEOUT_SECONDS = 5
DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"
TAG_DATA_KEYS = ("callId", "conversationId")


class ExpoPushSender(PushSender):
    def __init__(self, transport: httpx.BaseTransport | None = None) -> None:
        self._transport = transport

    def send_message(self, *, push_tokens: Sequence[str], message: PushMessage) -> PushResult:
        result = PushResult()
        with self._create_client() as client:
            for batch in _split_batches(push_tokens, MESSAGE_BATCH_SIZE):
                _send_batch(client, batch, message, result)
        return result

    def find_unregistered_tickets(self, *, ticket_ids: Sequence[str]) -> set[str]:
        receipts: dict[str, dict[str, Any]] = {}
        with self._create_client() as client:
            for batch in _split_batches(ticket_ids, RECEIPT_BATCH_SIZE):
                response = client.post("getReceipts", json={"ids": batch}).raise_for_status()
                receipts |= response.json()["data"]
        error_codes = {
            ticket_id: _get_error_code(receipt)
            for ticket_id, receipt in receipts.items()
            if receipt["status"] == "error"
        }
        for error_code in set(error_codes.values()) - {DEVICE_NOT_REGISTERED}:
            logger.warning("Push receipt has error_code=%s", error_code)
        return {
            ticket_id for ticket_id, code in error_codes.items() if code == DEVICE_NOT_REGISTERED
        }

    def _create_client(self) -> httpx.Client:
        access_token = settings.EXPO_ACCESS_TOKEN
        return httpx.Client(
            base_url=BASE_URL,
            headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
            timeout=TIMEOUT_SECONDS,
            transport=self._transport,
        )


def _send_batch(
    client: httpx.Client, push_tokens: list[str], message: PushMessage, result: PushResult
) -> None:
    payload = [_format_message(push_token, message) for push_token in push_tokens]
    try:
        response = client.post("send", json=payload)
    except httpx.HTTPError as error:
        logger.warning("Push request for token_count=%d failed: %r", len(push_tokens), error)
        result.retryable_tokens += push_tokens
        return
    if response.status_code == httpx.codes.BAD_REQUEST and len(push_tokens) > 1:
        # One token of another Expo project makes Expo refuse the whole request.
        for push_token in push_tokens:
            _send_batch(client, [push_token], message, result)
    elif response.is_success and (tickets := response.json().get("data")):
        for push_token, ticket in zip(push_tokens, tickets, strict=True):
            _record_ticket(result, push_token, ticket)
    else:
        logger.warning("Push request returned no tickets, with status=%d", response.status_code)
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
            result.retryable_tokens += push_tokens


def _split_batches(items: Sequence[str], size: int) -> Iterator[list[str]]:
    for start in range(0, len(items), size):
        yield list(items[start : start + size])


def _get_tag(message: PushMessage) -> str | None:
    """Return the Android tag, by which the app finds a notification that it did not present.

    A push replaces the presented notification that has the same tag.
    """
    for key in TAG_DATA_KEYS:
        if key in message.data:
            return f"{key}.{message.data[key]}"
    return None


def _format_message(push_token: str, message: PushMessage) -> dict[str, object]:
    tag = _get_tag(message)
    return {
        "to": push_token,
        "title": message.title,
        "body": message.body,
        "data": message.data,
        "channelId": message.channel,
        "priority": "high",
        "sound": "default",
        **({} if tag is None else {"tag": tag}),
        **({} if message.ttl_seconds is None else {"ttl": message.ttl_seconds}),
        **({} if message.badge_count is None else {"badge": message.badge_count}),
    }


def _get_error_code(ticket_or_receipt: dict[str, Any]) -> str | None:
    error_code: str | None = ticket_or_receipt.get("details", {}).get("error")
    return error_code


def _record_ticket(result: PushResult, push_token: str, ticket: dict[str, Any]) -> None:
    if ticket["status"] == "ok":
        result.tokens_by_ticket_id[ticket["id"]] = push_token
    elif _get_error_code(ticket) == DEVICE_NOT_REGISTERED:
        result.unregistered_tokens.append(push_token)
    elif _get_error_code(ticket) == MESSAGE_RATE_EXCEEDED:
        result.retryable_tokens.append(push_token)
    else:
        logger.warning("Push ticket has error_code=%s", _get_error_code(ticket))
