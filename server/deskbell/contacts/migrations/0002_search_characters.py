from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.operations import AddIndexConcurrently
from django.db import migrations

from deskbell.core.search import NonAsciiCharacters


class Migration(migrations.Migration):
    atomic = False

    dependencies = [("contacts", "0001_initial")]

    operations = [
        AddIndexConcurrently(
            model_name="contact",
            index=GinIndex(NonAsciiCharacters("search_text"), name="contact_search_characters"),
        )
    ]
