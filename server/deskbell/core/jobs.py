from typing import TYPE_CHECKING, Any

from django.db import transaction

if TYPE_CHECKING:
    from celery import Task
    from celery.canvas import Signature


def enqueue_on_commit(
    task: "Task[..., Any] | Signature[Any]", *args: object, **options: Any
) -> None:
    """Enqueue `task` after the commit. A broker failure is logged and does not fail the caller."""
    transaction.on_commit(lambda: task.apply_async(args, **options), robust=True)
