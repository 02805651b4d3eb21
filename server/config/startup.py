import gc
from importlib import import_module

from django.conf import settings


def preload_and_freeze_heap() -> None:
    """Import all application code, and exempt its objects from garbage collection.

    A full collection would otherwise pause a request or task for about 90 ms to scan them.
    """
    import_module(settings.ROOT_URLCONF)
    gc.collect()
    gc.freeze()
