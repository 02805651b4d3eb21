"""Makes the calls and sends the texts, and records what the server accepted."""

import asyncio
from dataclasses import dataclass, field
from random import Random
from uuid import UUID

from asgiref.sync import sync_to_async

from dev.carrier.texts import send_customer_text
from dev.faults.calls import CALL_SCRIPTS, CallScript, ScriptedCall
from dev.faults.phone import Phone
from dev.load.businesses import LoadBusiness, get_customer_number

BUSINESS_COUNT = 10
CALLS_PER_BUSINESS = 20
TEXT_PAIRS_PER_CALL = 5
CONVERSATIONS_PER_BUSINESS = 3
MAX_TEXT_INTERVAL_SECONDS = 1.5


@dataclass(frozen=True)
class CallResult:
    remote: str
    script: CallScript
    is_placed: bool
    is_completed: bool


@dataclass
class TrafficLog:
    calls: list[CallResult] = field(default_factory=list)
    inbound_bodies: list[str] = field(default_factory=list)
    outbound_bodies: list[str] = field(default_factory=list)

    @property
    def progress(self) -> float:
        return len(self.calls) / (BUSINESS_COUNT * CALLS_PER_BUSINESS)


class BusinessTraffic:
    """One business's calls, one after another, each with texts in both directions beside it."""

    def __init__(
        self, business: LoadBusiness, phones: list[Phone], log: TrafficLog, *, index: int, seed: int
    ) -> None:
        self.business = business
        self.phones = phones
        self.log = log
        self.index = index
        self.random = Random(f"{seed}/{index}")  # noqa: S311
        self.conversation_ids: dict[str, str] = {}

    async def open_conversations(self) -> None:
        for customer_index in range(CONVERSATIONS_PER_BUSINESS):
            body = {
                "numberId": str(self.business.number.id),
                "to": get_customer_number(customer_index),
            }
            conversation = await self.phones[0].send_request("POST", "/conversations", body)
            self.conversation_ids[body["to"]] = conversation["id"]
        for phone in self.phones:
            phone.open_conversation_ids.update(self.conversation_ids.values())

    async def run(self) -> None:
        scripts = CALL_SCRIPTS * (CALLS_PER_BUSINESS // len(CALL_SCRIPTS))
        self.random.shuffle(scripts)
        first_customer_index = CONVERSATIONS_PER_BUSINESS + self.index * CALLS_PER_BUSINESS
        for customer_index, script in enumerate(scripts, start=first_customer_index):
            call = ScriptedCall(self.business, self.phones, get_customer_number(customer_index))
            is_completed, _ = await asyncio.gather(call.run(script), self._exchange_texts())
            self.log.calls.append(CallResult(call.remote, script, call.is_placed, is_completed))

    async def _exchange_texts(self) -> None:
        for _ in range(TEXT_PAIRS_PER_CALL):
            await asyncio.sleep(self.random.uniform(0, MAX_TEXT_INTERVAL_SECONDS))
            remote, conversation_id = self.random.choice(list(self.conversation_ids.items()))
            text_id = UUID(int=self.random.getrandbits(128), version=4)
            question, reply = f"Question {text_id}", f"Reply {text_id}"
            await sync_to_async(send_customer_text)(
                from_number=remote, to_number=self.business.number.e164, body=question
            )
            self.log.inbound_bodies.append(question)
            path = f"/conversations/{conversation_id}/messages"
            phone = self.random.choice(self.phones)
            await phone.send_request("POST", path, {"id": str(text_id), "body": reply})
            self.log.outbound_bodies.append(reply)
