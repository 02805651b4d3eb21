"""Moves the schema inside the test's transaction, whose rollback restores it."""

from django.db import connection
from django.db.migrations.executor import MigrationExecutor


def revert_to_migration(app_label, migration_name):
    """Return the registry of the models as they were at that migration."""
    with connection.cursor() as cursor:
        # PostgreSQL cannot alter a table that has deferred constraint checks pending.
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
    return MigrationExecutor(connection).migrate([(app_label, migration_name)]).apps


def apply_all_migrations():
    executor = MigrationExecutor(connection)
    executor.migrate(executor.loader.graph.leaf_nodes())
