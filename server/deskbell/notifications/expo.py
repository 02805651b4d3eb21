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
RECEIPT_BATCH_SIZE = 1000
TIMEOUT_SECONDS = 5
DEVICE_NOT_REGISTERED = "DeviceNotRegistered"


class ExpoPushSender(PushSender):
    def __init__(self, transport: httpx.BaseTransport | None = None) -> None:
        self._transport = transport

    def send_message(self, *, push_tokens: Sequence[str], message: PushMessage) -> PushResult:
        result = PushResult()
        with self._create_client() as client:
            for batch in _split_batches(push_tokens, MESSAGE_BATCH_SIZE):
                payload = [_format_message(push_token, message) for push_token in batch]
                try:
                    response = client.post("send", json=payload).raise_for_status()
                except httpx.HTTPError as error:
                    logger.warning("Push request for token_count=%d failed: %s", len(batch), error)
                    if _is_retryable(error):
                        result.retryable_tokens += batch
                    continue
                for push_token, ticket in zip(batch, response.json()["data"], strict=True):
                    _record_ticket(result, push_token, ticket)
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


def _split_batches(items: Sequence[str], size: int) -> Iterator[list[str]]:
    for start in range(0, len(items), size):
        yield list(items[start : start + size])


def _format_message(push_token: str, message: PushMessage) -> dict[str, object]:
    return {
        "to": push_token,
        "title": message.title,
        "body": message.body,
        "data": message.data,
        "channelId": message.channel,
        "priority": "high",
        "sound": "default",
        **({} if message.ttl_seconds is None else {"ttl": message.ttl_seconds}),
    }


def _is_retryable(error: httpx.HTTPError) -> bool:
    if not isinstance(error, httpx.HTTPStatusError):
        return True
    response = error.response
    return response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error


def _get_error_code(ticket_or_receipt: dict[str, Any]) -> str | None:
    error_code: str | None = ticket_or_receipt.get("details", {}).get("error")
    return error_code


def _record_ticket(result: PushResult, push_token: str, ticket: dict[str, Any]) -> None:
    if ticket["status"] == "ok":
        result.tokens_by_ticket_id[ticket["id"]] = push_token
    elif _get_error_code(ticket) == DEVICE_NOT_REGISTERED:
        result.unregistered_tokens.append(push_token)
    else:
        logger.warning("Push ticket has error_code=%s", _get_error_code(ticket))
