import pytest
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from deskbell.businesses.models import Business
from tests.factories import MemberFactory, MenuFactory
from tests.messaging.phones import Messenger


def reapply_checklist_migrations():
    """Drop the checklist's column and upgrade again, in the test's transaction."""
    with connection.cursor() as cursor:
        # PostgreSQL cannot alter a table that has deferred constraint checks pending.
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
    executor = MigrationExecutor(connection)
    executor.migrate([("businesses", "0003_member_removal")])
    executor = MigrationExecutor(connection)
    executor.migrate(executor.loader.graph.leaf_nodes())


@pytest.mark.parametrize(
    ("missing_step", "expected"),
    [(None, "completed"), ("team", "open"), ("menu", "open"), ("text", "open")],
)
def test_upgrade_completes_only_a_business_with_every_step(
    worker, owner, number, other_business_owner, missing_step, expected
):
    if missing_step != "team":
        MemberFactory(business=owner.business)
    if missing_step != "menu":
        MenuFactory(business=owner.business)
    if missing_step != "text":
        Messenger(worker, owner, number).send_text("Hello")

    reapply_checklist_migrations()

    assert dict(Business.objects.values_list("id", "checklist_state")) == {
        owner.business_id: expected,
        other_business_owner.business_id: "open",
    }
