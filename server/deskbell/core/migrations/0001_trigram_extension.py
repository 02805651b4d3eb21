from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations


class Migration(migrations.Migration):
    run_before = [
        ("calls", "0001_initial"),
        ("contacts", "0001_initial"),
        ("messaging", "0001_initial"),
    ]

    operations = [TrigramExtension()]
