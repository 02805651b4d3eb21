"""The responses follow https://docs.expo.dev/push-notifications/sending-notifications/."""

import json

import httpx
import pytest

from deskbell.notifications.expo import ExpoPushSender
from deskbell.notifications.messages import PushChannel, PushMessage
from deskbell.notifications.sender import PushResult

TOKEN = "ExponentPushToken[maya]"
MESSAGE = PushMessage(
    title="Harbor Plumbing",
    body="(202) 555-0143 is calling",
    data={"type": "call.incoming"},
    channel=PushChannel.INCOMING_CALLS,
    ttl_seconds=30,
)


def create_error(code):
    return {"status": "error", "message": "The push failed.", "details": {"error": code}}


def accept_messages(request):
    tickets = [{"status": "ok", "id": f"id-{item['to']}"} for item in json.loads(request.content)]
    return httpx.Response(200, json={"data": tickets})


def create_sender(create_response=accept_messages):
    """Return a sender, and the list that collects its requests."""
    requests = []

    def handle_request(request):
        requests.append(request)
        return create_response(request)

    return ExpoPushSender(httpx.MockTransport(handle_request)), requests


def test_request_has_priority_ttl_sound_and_channel():
    sender, requests = create_sender()

    sender.send_message(push_tokens=[TOKEN], message=MESSAGE)

    assert requests[0].url == "https://exp.host/--/api/v2/push/send"
    assert json.loads(requests[0].content) == [
        {
            "to": TOKEN,
            "title": "Harbor Plumbing",
            "body": "(202) 555-0143 is calling",
            "data": {"type": "call.incoming"},
            "channelId": "incoming-calls",
            "priority": "high",
            "sound": "default",
            "ttl": 30,
        }
    ]


@pytest.mark.parametrize("key", ["callId", "conversationId"])
def test_tag_names_the_call_or_conversation(key):
    sender, requests = create_sender()
    message = MESSAGE.model_copy(update={"data": {key: "7"}})

    sender.send_message(push_tokens=[TOKEN], message=message)

    assert json.loads(requests[0].content)[0]["tag"] == f"{key}.7"


def test_message_without_ttl_omits_it():
    sender, requests = create_sender()
    message = MESSAGE.model_copy(update={"ttl_seconds": None})

    sender.send_message(push_tokens=[TOKEN], message=message)

    assert "ttl" not in json.loads(requests[0].content)[0]


@pytest.mark.parametrize(("access_token", "expected"), [("", None), ("abc", "Bearer abc")])
def test_access_token_is_sent_when_set(settings, access_token, expected):
    settings.EXPO_ACCESS_TOKEN = access_token
    sender, requests = create_sender()

    sender.send_message(push_tokens=[TOKEN], message=MESSAGE)

    assert requests[0].headers.get("Authorization") == expected


def test_tokens_are_sent_in_batches_of_100():
    sender, requests = create_sender()
    tokens = [f"ExponentPushToken[{index}]" for index in range(201)]

    result = sender.send_message(push_tokens=tokens, message=MESSAGE)

    assert [len(json.loads(request.content)) for request in requests] == [100, 100, 1]
    assert result.tokens_by_ticket_id == {f"id-{token}": token for token in tokens}


def test_only_device_not_registered_marks_a_token_unregistered():
    tickets = [create_error("MessageTooBig"), create_error("DeviceNotRegistered")]
    sender, _ = create_sender(lambda _: httpx.Response(200, json={"data": tickets}))

    result = sender.send_message(push_tokens=["first", "second"], message=MESSAGE)

    assert result == PushResult(unregistered_tokens=["second"])


@pytest.mark.parametrize(
    ("status", "expected"), [(429, [TOKEN]), (500, [TOKEN]), (503, [TOKEN]), (400, []), (401, [])]
)
def test_only_429_and_5xx_are_retryable(status, expected):
    sender, _ = create_sender(lambda _: httpx.Response(status, json={"errors": []}))

    result = sender.send_message(push_tokens=[TOKEN], message=MESSAGE)

    assert result == PushResult(retryable_tokens=expected)


def test_network_error_is_retryable():
    def raise_timeout(_request):
        raise httpx.ConnectTimeout("timed out")

    sender, _ = create_sender(raise_timeout)

    assert sender.send_message(push_tokens=[TOKEN], message=MESSAGE).retryable_tokens == [TOKEN]


def test_receipts_report_unregistered_tickets():
    receipts = {
        "delivered": {"status": "ok"},
        "gone": create_error("DeviceNotRegistered"),
        "throttled": create_error("MessageRateExceeded"),
    }
    sender, requests = create_sender(lambda _: httpx.Response(200, json={"data": receipts}))

    ticket_ids = sender.find_unregistered_tickets(ticket_ids=[*receipts, "pending"])

    assert ticket_ids == {"gone"}
    assert requests[0].url == "https://exp.host/--/api/v2/push/getReceipts"
    assert json.loads(requests[0].content) == {"ids": [*receipts, "pending"]}


def test_badge_count_is_sent_as_badge():
    sender, requests = create_sender()

    sender.send_message(push_tokens=[TOKEN], message=MESSAGE.model_copy(update={"badge_count": 0}))

    assert json.loads(requests[0].content)[0]["badge"] == 0


def test_rate_limited_ticket_is_retryable():
    tickets = [create_error("MessageRateExceeded")]
    sender, _ = create_sender(lambda _: httpx.Response(200, json={"data": tickets}))

    assert sender.send_message(push_tokens=[TOKEN], message=MESSAGE).retryable_tokens == [TOKEN]


def test_errors_in_a_200_response_yield_no_tickets():
    sender, _ = create_sender(lambda _: httpx.Response(200, json={"errors": [{"code": "ERROR"}]}))

    assert sender.send_message(push_tokens=[TOKEN], message=MESSAGE) == PushResult()


def test_token_of_another_project_does_not_block_the_others():
    def refuse_mixed_projects(request):
        if b"other-project" in request.content:
            return httpx.Response(400, json={"errors": [{"code": "PUSH_TOO_MANY_EXPERIENCE_IDS"}]})
        return accept_messages(request)

    sender, _ = create_sender(refuse_mixed_projects)

    result = sender.send_message(push_tokens=["other-project", TOKEN], message=MESSAGE)

    assert list(result.tokens_by_ticket_id.values()) == [TOKEN]


def test_receipts_are_requested_in_batches_of_300():
    sender, requests = create_sender(lambda _: httpx.Response(200, json={"data": {}}))

    sender.find_unregistered_tickets(ticket_ids=[str(index) for index in range(301)])

    assert [len(json.loads(request.content)["ids"]) for request in requests] == [300, 1]
