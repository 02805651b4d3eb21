"""A member's app: it applies socket events by version, and refetches on connect and `resync`."""

import asyncio
import time
from collections.abc import Sequence
from contextlib import suppress
from itertools import cycle
from typing import Any

import httpx
import socketio

Row = dict[str, Any]

RETRY_SECONDS = 0.5
REQUEST_TIMEOUT_SECONDS = 90


class Phone:
    """Its socket is on the first of `api_urls`. Requests rotate, as behind a load balancer."""

    def __init__(self, http: httpx.AsyncClient, *, token: str, api_urls: Sequence[str]) -> None:
        self.http = http
        self.token = token
        self.socket_url = api_urls[0]
        self.api_urls = cycle(api_urls)
        self.open_conversation_ids: set[str] = set()
        self.rows: dict[str, dict[str, Row]] = {"call": {}, "conversation": {}, "entry": {}}
        self.legs_by_call_id: dict[str, Row] = {}
        self.connect_count = 0
        self.resync_count = 0
        self.is_stale = asyncio.Event()

    async def send_request(self, method: str, path: str, body: Row | None = None) -> Any:
        """Repeat the request while the server is down or failing. A 4xx raises HTTPStatusError."""
        headers = {"Authorization": f"Bearer {self.token}"}
        deadline = time.monotonic() + REQUEST_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            with suppress(httpx.TransportError):
                url = next(self.api_urls) + path
                response = await self.http.request(method, url, json=body, headers=headers)
                if not response.is_server_error:
                    return response.raise_for_status().json()
            await asyncio.sleep(RETRY_SECONDS)
        raise TimeoutError(f"{method} {path} kept failing for {REQUEST_TIMEOUT_SECONDS} s")

    async def maintain_connection(self) -> None:
        while True:
            socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
            socket.on("*", self._apply_event)
            try:
                await socket.connect(
                    self.socket_url,
                    auth={"token": self.token},
                    transports=["websocket"],
                    wait_timeout=REQUEST_TIMEOUT_SECONDS,
                )
                self.connect_count += 1
                self.is_stale.set()
                await socket.wait()
            except socketio.exceptions.ConnectionError:
                await asyncio.sleep(RETRY_SECONDS)
            finally:
                await socket.disconnect()

    async def refetch_when_stale(self) -> None:
        while True:
            await self.is_stale.wait()
            self.is_stale.clear()
            previous_legs = list(self.legs_by_call_id.values())
            live_legs = await self.send_request("GET", "/calls/live")
            for leg in previous_legs:
                if leg["id"] not in {live_leg["id"] for live_leg in live_legs}:
                    leg["state"] = "ended"
            for leg in live_legs:
                self.apply_leg(leg)
            for kind, row in await self._fetch_rows():
                self._apply_row(kind, row)

    def apply_leg(self, leg: Row) -> None:
        cached_leg = self.legs_by_call_id.get(leg["call"]["id"])
        if cached_leg is None or cached_leg["call"]["version"] <= leg["call"]["version"]:
            self.legs_by_call_id[leg["call"]["id"]] = leg

    async def list_outdated_rows(self) -> list[str]:
        """Compare what the phone shows with what the API returns now."""
        outdated_rows = [
            f"{kind} id={row['id']}"
            for kind, row in await self._fetch_rows()
            if self.rows[kind].get(row["id"], {}).get("version") != row["version"]
        ]
        live_ids = {leg["id"] for leg in await self.send_request("GET", "/calls/live")}
        shown_ids = {leg["id"] for leg in self.legs_by_call_id.values() if leg["state"] != "ended"}
        return outdated_rows + [f"leg id={leg_id}" for leg_id in live_ids ^ shown_ids]

    def _apply_event(self, name: str, payload: Row) -> None:
        match name:
            case "resync":
                self.resync_count += 1
                self.is_stale.set()
            case "leg.updated":
                self.apply_leg(payload)
            case "call.updated":
                self._apply_row("call", payload)
            case "conversation.updated":
                self._apply_row("conversation", payload)
            case "timeline.updated":
                self._apply_row("entry", payload)

    def _apply_row(self, kind: str, row: Row) -> None:
        if self.rows[kind].get(row["id"], row)["version"] <= row["version"]:
            self.rows[kind][row["id"]] = row

    async def _fetch_rows(self) -> list[tuple[str, Row]]:
        paths = [("call", "/calls"), ("conversation", "/conversations")] + [
            ("entry", f"/conversations/{conversation_id}/timeline")
            for conversation_id in self.open_conversation_ids
        ]
        return [(kind, row) for kind, path in paths for row in await self._fetch_pages(path)]

    async def _fetch_pages(self, path: str) -> list[Row]:
        page = await self.send_request("GET", path)
        rows: list[Row] = page["results"]
        while page["nextCursor"]:
            page = await self.send_request("GET", f"{path}?cursor={page['nextCursor']}")
            rows += page["results"]
        return rows
