"""Starts, kills and restarts the server processes under test."""

import os
import signal
import subprocess
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path


class ServerProcess:
    """A child in its own process group, which includes a Celery worker's pool."""

    def __init__(self, command: str, log_path: Path) -> None:
        self.command = command
        self.log_path = log_path
        self.start()

    @property
    def is_running(self) -> bool:
        return self.child.poll() is None

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.child = subprocess.Popen(  # noqa: S602
                self.command,
                shell=True,
                env={**os.environ, "DJANGO_SETTINGS_MODULE": "dev.faults.settings"},
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.child.pid, signal.SIGKILL)
        self.child.wait()


@contextmanager
def run_processes(
    commands: Mapping[str, str], *, log_directory: Path
) -> Iterator[dict[str, ServerProcess]]:
    """Run each shell command of `commands`, and yield the processes by name."""
    processes = {}
    with ExitStack() as stack:
        for name, command in commands.items():
            processes[name] = ServerProcess(command, log_directory / f"{name}.log")
            stack.callback(processes[name].kill)
        yield processes
