"""One run of the fault test against processes that have been started."""

import asyncio
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress

import httpx
from asgiref.sync import sync_to_async

from dev.faults.injection import redeliver_deferred_events
from dev.faults.invariants import check_calls, check_phones, check_texts
from dev.faults.phone import REQUEST_TIMEOUT_SECONDS, Phone
from dev.faults.processes import ServerProcess
from dev.faults.schedule import Fault, list_infrastructure_faults, list_provider_faults
from dev.faults.traffic import BusinessTraffic, TrafficLog
from dev.load.businesses import LoadBusiness
from dev.load.polling import wait_until

# The last fault starts at this share of the calls, so that it still meets traffic.
LAST_FAULT_PROGRESS = 0.8
RECOVERY_TIMEOUT_SECONDS = 120


class FaultRun:
    def __init__(
        self,
        businesses: Sequence[LoadBusiness],
        processes: Mapping[str, ServerProcess],
        *,
        api_urls: Sequence[str],
        seed: int,
        write_line: Callable[[str], object],
    ) -> None:
        self.businesses = businesses
        self.processes = processes
        self.write_line = write_line
        self.http = httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)
        self.log = TrafficLog()
        self.violations: list[str] = []
        self.traffic = [
            BusinessTraffic(
                business, self._create_phones(business, api_urls), self.log, index=index, seed=seed
            )
            for index, business in enumerate(businesses)
        ]
        self.phones = [phone for traffic in self.traffic for phone in traffic.phones]

    async def find_violations(self) -> list[str]:
        async with self.http, asyncio.TaskGroup() as group:
            await asyncio.gather(*(traffic.open_conversations() for traffic in self.traffic))
            background_tasks = [
                group.create_task(redeliver_deferred_events()),
                *(group.create_task(phone.maintain_connection()) for phone in self.phones),
                *(group.create_task(phone.refetch_when_stale()) for phone in self.phones),
            ]
            await asyncio.gather(
                *(traffic.run() for traffic in self.traffic),
                self._inject_faults(list_infrastructure_faults(self.processes)),
                self._inject_faults(list_provider_faults()),
            )
            self._report_traffic()
            self.violations += await self._wait_for_recovery()
            for task in background_tasks:
                task.cancel()
        return self.violations + [
            f"Process {name} exited by itself"
            for name, process in self.processes.items()
            if not process.is_running
        ]

    def _create_phones(self, business: LoadBusiness, api_urls: Sequence[str]) -> list[Phone]:
        """Put the members' sockets on different ASGI processes."""
        return [
            Phone(self.http, token=token, api_urls=[*api_urls[index:], *api_urls[:index]])
            for index, token in enumerate(business.tokens)
        ]

    async def _inject_faults(self, faults: Sequence[Fault]) -> None:
        for position, (name, inject_fault) in enumerate(faults, start=1):
            while self.log.progress < LAST_FAULT_PROGRESS * position / len(faults):
                await asyncio.sleep(0.1)
            progress = self.log.progress
            hit_count = await inject_fault()
            self.write_line(f"{progress:>4.0%}  {name}: hit_count={hit_count}")
            if hit_count == 0 or progress == 1:
                self.violations.append(f"Fault had no effect on the traffic: {name}")

    def _report_traffic(self) -> None:
        completed_count = sum(call.is_completed for call in self.log.calls)
        placed_count = sum(call.is_placed for call in self.log.calls)
        self.write_line(
            f"{placed_count} calls ({completed_count} ran to the end of their script), "
            f"{len(self.log.inbound_bodies)} inbound and "
            f"{len(self.log.outbound_bodies)} outbound texts. {len(self.phones)} phones "
            f"connected {sum(phone.connect_count for phone in self.phones)} times and "
            f"resynced {sum(phone.resync_count for phone in self.phones)} times."
        )

    async def _wait_for_recovery(self) -> list[str]:
        """Return the violations that remain after RECOVERY_TIMEOUT_SECONDS."""

        async def has_recovered() -> bool:
            return not (await self._check_storage() or await check_phones(self.phones))

        with suppress(TimeoutError):
            await wait_until(
                has_recovered, timeout_seconds=RECOVERY_TIMEOUT_SECONDS, interval_seconds=2
            )
            return []
        return await self._check_storage() + await check_phones(self.phones)

    @sync_to_async
    def _check_storage(self) -> list[str]:
        return check_texts(self.businesses, self.log) + check_calls(self.businesses, self.log)
