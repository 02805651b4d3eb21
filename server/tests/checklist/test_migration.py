import pytest

from deskbell.businesses.models import Business
from tests.factories import MemberFactory, MenuFactory
from tests.messaging.phones import Messenger
from tests.support.migrations import apply_all_migrations, revert_to_migration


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

    revert_to_migration("businesses", "0003_member_removal")
    apply_all_migrations()

    assert dict(Business.objects.values_list("id", "checklist_state")) == {
        owner.business_id: expected,
        other_business_owner.business_id: "open",
    }
