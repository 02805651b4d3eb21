"""The order of the faults. The two lists run side by side, spread over the traffic."""

from collections.abc import Awaitable, Callable, Mapping
from functools import partial

from dev.carrier.faults import ALL_EVENTS, CommandFault, EventFault
from dev.faults import injection
from dev.faults.processes import ServerProcess

Fault = tuple[str, Callable[[], Awaitable[int]]]


def list_provider_faults() -> list[Fault]:
    faults: list[tuple[str, CommandFault | EventFault, int]] = [
        (ALL_EVENTS, "duplicate", 150),
        ("send_sms", "stall_after", 4),
        ("dial_leg", "stall_after", 2),
        (ALL_EVENTS, "reorder", 150),
        ("send_sms", "stall", 4),
        ("answer_leg", "stall", 2),
        ("hang_up_leg", "stall", 2),
    ]
    return [
        (
            f"Provider: {fault} on {method}",
            partial(injection.inject_provider_fault, method, fault, min_hit_count=min_hit_count),
        )
        for method, fault, min_hit_count in faults
    ]


def list_infrastructure_faults(processes: Mapping[str, ServerProcess]) -> list[Fault]:
    """Faults that make every phone refetch come first, since a refetch hides a lost event."""
    terminate_database_connections: Fault = (
        "Terminate PostgreSQL connections",
        injection.terminate_database_connections,
    )
    return [
        ("Kill api", partial(injection.kill_and_restart, processes["api"])),
        terminate_database_connections,
        ("Terminate Redis connections", injection.terminate_redis_connections),
        *(
            (f"Delete tasks of queue {queue}", partial(injection.delete_queued_tasks, queue))
            for queue in ["calls", "texts", "default"]
        ),
        terminate_database_connections,
        *(
            (f"Kill {name}", partial(injection.kill_and_restart, process))
            for name, process in processes.items()
            if name.startswith("worker")
        ),
    ]
