import pytest

from deskbell.businesses.locks import lock_business
from deskbell.saved_replies.models import SavedReply
from deskbell.saved_replies.services import delete_reply, save_reply
from tests.support.api import get_error
from tests.support.concurrency import block_function

pytestmark = pytest.mark.django_db(transaction=True)

FIELDS = {"title": "Hours", "body": "We open at 9."}


@pytest.fixture
def reply(business):
    return SavedReply.objects.create(business=business, title="Hours", body="We open at 8.")


def test_edit_during_a_deletion_does_not_recreate_the_reply(business, reply, owner_client):
    with block_function(
        lambda: owner_client.put(f"/saved-replies/{reply.id}", FIELDS),
        acquire_lock=lambda: lock_business(business.id),
    ) as edit:
        delete_reply(reply=reply)

    assert get_error(edit.result())["code"] == "does_not_exist"
    assert not SavedReply.objects.exists()


def test_deletion_during_an_edit_applies_after_it(business, reply, owner_client):
    with block_function(
        lambda: owner_client.delete(f"/saved-replies/{reply.id}"),
        acquire_lock=lambda: lock_business(business.id),
    ):
        save_reply(reply=reply, **FIELDS)

    assert not SavedReply.objects.exists()
