from celery import shared_task

from deskbell.core.pruning import delete_in_batches
from deskbell.memos.models import MemoOperation


@shared_task
def prune_memo_operations() -> None:
    """Delete the keys of removed members. Any other member may replay one after any delay."""
    delete_in_batches(MemoOperation.objects.filter(member__removed_at__isnull=False))
