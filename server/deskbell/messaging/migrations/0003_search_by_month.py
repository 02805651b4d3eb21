from django.contrib.postgres.indexes import GinIndex, OpClass
from django.contrib.postgres.operations import (
    AddIndexConcurrently,
    BtreeGinExtension,
    RemoveIndexConcurrently,
)
from django.db import migrations
from django.db.models.functions import TruncMonth

from deskbell.core.search import NonAsciiCharacters


class Migration(migrations.Migration):
    atomic = False

    dependencies = [("messaging", "0002_removedmessage")]

    operations = [
        BtreeGinExtension(),
        AddIndexConcurrently(
            model_name="message",
            index=GinIndex(
                TruncMonth("created_at"),
                OpClass("search_text", "gin_trgm_ops"),
                NonAsciiCharacters("search_text"),
                fastupdate=False,
                name="message_search_by_month",
            ),
        ),
        RemoveIndexConcurrently(model_name="message", name="message_search"),
    ]
