import os

from celery import Celery
from celery.signals import celeryd_init, task_prerun, worker_init
from django.conf import settings
from django.db import close_old_connections

from config.startup import preload_and_freeze_heap

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("deskbell")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@celeryd_init.connect
def use_persistent_connection(**_kwargs: object) -> None:
    """Replace the pool with one connection per process: prefork reopens a pool for each task."""
    database = settings.DATABASES["default"]
    del database["OPTIONS"]["pool"]
    database["CONN_MAX_AGE"] = None


@worker_init.connect
def prepare_heap_for_fork(**_kwargs: object) -> None:
    preload_and_freeze_heap()


@task_prerun.connect
def close_broken_connections(**_kwargs: object) -> None:
    close_old_connections()
