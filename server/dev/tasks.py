"""Celery discovers an app's tasks through this module."""

from dev.carrier.events import ingest_delayed_event, release_deferred_events
from dev.carrier.playback import finish_playback

__all__ = ["finish_playback", "ingest_delayed_event", "release_deferred_events"]
