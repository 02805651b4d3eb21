"""Plays the people on a call. Members act only on what their phone shows."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import UUID, uuid4

import httpx
from asgiref.sync import sync_to_async

from dev.carrier import outside
from dev.carrier.legs import filter_live_legs
from dev.faults.phone import Phone, Row
from dev.load.businesses import GROUP_KEY, VOICEMAIL_KEY, LoadBusiness
from dev.load.polling import wait_until
from dev.models import CarrierRecording

STEP_TIMEOUT_SECONDS = 25
VOICEMAIL_SECONDS = 1.5


class ScriptedCall:
    """One call between `remote` and `business`. `phones` are in the order of its members."""

    def __init__(self, business: LoadBusiness, phones: list[Phone], remote: str) -> None:
        self.business = business
        self.phones = phones
        self.remote = remote
        self.call_id: str | None = None
        self.is_placed = False

    async def run(self, script: "CallScript") -> bool:
        """Return whether `script` ran to its end. After a timeout or refusal, everyone hangs up."""
        try:
            await script(self)
            await wait_until(self._has_ended_on_phones, timeout_seconds=STEP_TIMEOUT_SECONDS)
        except (TimeoutError, httpx.HTTPStatusError):
            await self._hang_up_remote()
            if self.call_id:
                for phone in self.phones:
                    with suppress(httpx.HTTPStatusError):
                        await self._post_action(phone, "hang-up")
            return False
        return True

    async def answer_from_group(self) -> None:
        await self._dial_menu(GROUP_KEY)
        await self._answer(self.phones[1])
        await self._post_action(self.phones[1], "hang-up")

    async def transfer_blind(self) -> None:
        await self._start_transfer(is_announced=False)
        await self._hang_up_remote()

    async def transfer_announced(self) -> None:
        await self._start_transfer(is_announced=True)
        await self._post_action(self.phones[0], "transfer/complete")
        await self._post_action(self.phones[1], "hang-up")

    async def leave_voicemail(self) -> None:
        leg_id = await self._dial_menu(VOICEMAIL_KEY)
        recordings = CarrierRecording.objects.filter(leg=leg_id, stopped_at=None)
        await wait_until(
            recordings.aexists, timeout_seconds=STEP_TIMEOUT_SECONDS, interval_seconds=0.5
        )
        await asyncio.sleep(VOICEMAIL_SECONDS)
        await self._hang_up_remote()

    async def call_customer(self) -> None:
        phone = self.phones[0]
        self.call_id = str(uuid4())
        body = {"id": self.call_id, "numberId": str(self.business.number.id), "to": self.remote}
        leg = await phone.send_request("POST", "/calls", body)
        self.is_placed = True
        await self._connect_media(phone, leg)
        remote_leg = await wait_until(
            filter_live_legs(to_number=self.remote).afirst, timeout_seconds=STEP_TIMEOUT_SECONDS
        )
        await sync_to_async(outside.answer_leg)(remote_leg.id)
        await self._wait_for_leg(phone, lambda leg: leg["call"]["state"] == "active")
        await self._hang_up_remote()

    async def _dial_menu(self, key: str) -> UUID:
        leg_id = await sync_to_async(outside.place_call)(
            from_number=self.remote, to_number=self.business.number.e164
        )
        self.is_placed = True
        await wait_until(
            filter_live_legs(id=leg_id, state="answered").aexists,
            timeout_seconds=STEP_TIMEOUT_SECONDS,
            interval_seconds=0.5,
        )
        await sync_to_async(outside.press_key)(leg_id, key)
        return leg_id

    async def _start_transfer(self, *, is_announced: bool) -> None:
        await self._dial_menu(GROUP_KEY)
        await self._answer(self.phones[0])
        body = {"targetId": str(self.business.members[1].id), "isAnnounced": is_announced}
        await self._post_action(self.phones[0], "transfer", body)
        await self._wait_for_leg(self.phones[1], lambda leg: leg["call"]["transfer"] is not None)
        await self._answer(self.phones[1])

    async def _answer(self, phone: Phone) -> None:
        leg = await self._wait_for_leg(phone, lambda leg: leg["state"] == "ringing")
        self.call_id = leg["call"]["id"]
        await self._connect_media(phone, await self._post_action(phone, "answer"))

    async def _connect_media(self, phone: Phone, leg: Row) -> None:
        await sync_to_async(outside.answer_leg)(leg["id"])
        await self._wait_for_leg(phone, lambda leg: leg["state"] == "connected")

    async def _post_action(self, phone: Phone, action: str, body: Row | None = None) -> Row:
        leg: Row = await phone.send_request("POST", f"/calls/{self.call_id}/{action}", body)
        phone.apply_leg(leg)
        return leg

    async def _wait_for_leg(self, phone: Phone, predicate: Callable[[Row], bool]) -> Row:
        def find_leg() -> Row | None:
            legs = phone.legs_by_call_id.values()
            return next(
                (leg for leg in legs if leg["call"]["remote"] == self.remote and predicate(leg)),
                None,
            )

        found_leg: Row = await wait_until(find_leg, timeout_seconds=STEP_TIMEOUT_SECONDS)
        return found_leg

    def _has_ended_on_phones(self) -> bool:
        legs = [phone.legs_by_call_id.get(str(self.call_id)) for phone in self.phones]
        return all(leg is None or leg["state"] == "ended" for leg in legs)

    @sync_to_async
    def _hang_up_remote(self) -> None:
        legs = filter_live_legs(from_number=self.remote) | filter_live_legs(to_number=self.remote)
        for leg in legs:
            outside.hang_up(leg.id)


CallScript = Callable[[ScriptedCall], Awaitable[None]]

CALL_SCRIPTS: list[CallScript] = [
    ScriptedCall.answer_from_group,
    ScriptedCall.transfer_blind,
    ScriptedCall.transfer_announced,
    ScriptedCall.leave_voicemail,
    ScriptedCall.call_customer,
]
