import asyncio
import json
import signal
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.faults.processes import run_processes
from dev.faults.run import FaultRun
from dev.faults.traffic import BUSINESS_COUNT
from dev.load.businesses import create_businesses


class Command(BaseCommand):
    help = "Run calls and texts through faults, then check the outcome. See `npm run test:faults`."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--commands", type=json.loads, required=True, help="JSON, by name")
        parser.add_argument("--api-urls", nargs=2, required=True)
        parser.add_argument("--log-directory", type=Path, required=True)
        parser.add_argument("--seed", type=int, default=1)

    def handle(self, *args: Any, **options: Any) -> None:
        # The children are in their own sessions, so these signals must run the cleanup too.
        for signal_number in [signal.SIGTERM, signal.SIGHUP]:
            signal.signal(signal_number, signal.default_int_handler)
        log_directory = options["log_directory"]
        businesses = create_businesses(business_count=BUSINESS_COUNT, member_count=2)
        self.stdout.write(f"Running with seed={options['seed']}. Server logs: {log_directory}")
        with run_processes(options["commands"], log_directory=log_directory) as processes:
            run = FaultRun(
                businesses,
                processes,
                api_urls=options["api_urls"],
                seed=options["seed"],
                write_line=self.stdout.write,
            )
            violations = asyncio.run(run.find_violations())
        if violations:
            raise CommandError("\n  ".join(["The fault test failed:", *violations]))
        self.stdout.write("No text is lost or doubled, no call is stuck, every phone is current.")
