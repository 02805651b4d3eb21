from typing import Any

from django.db.models import QuerySet

BATCH_SIZE = 1000
# Bounds how long one run occupies a worker. The next run continues.
BATCHES_PER_RUN = 200


def delete_in_batches(rows: QuerySet[Any]) -> None:
    """Delete `rows`, one short transaction per batch."""
    for _ in range(BATCHES_PER_RUN):
        row_ids = list(rows.order_by().values_list("pk", flat=True)[:BATCH_SIZE])
        if not row_ids:
            return
        rows.filter(pk__in=row_ids).delete()
