"""Celery discovers an app's tasks through this module."""

from dev.carrier.events import ingest_delayed_event, release_deferred_events
from dev.carrier.playback import finish_playback
from dev.schedule_clock import evaluate_schedules_at

__all__ = [
    "evaluate_schedules_at",
    "finish_playback",
    "ingest_delayed_event",
    "release_deferred_events",
]
