import os

from dev.settings import *  # noqa: F403

REDIS_NAMESPACE = f"deskbell-pytest-{os.getpid()}"
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "tests.support.socket_events.RecordingChannelLayer"}}
CELERY_BROKER_URL = "memory://"
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
TELEPHONY_TIMEOUT_SECONDS = 0
