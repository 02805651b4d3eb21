"""A deletion that overlaps another request's save."""

import pytest

from deskbell.businesses.call_settings import update_call_settings
from deskbell.businesses.locks import lock_business
from deskbell.phone_numbers.editing import update_number
from deskbell.receptionist import views
from deskbell.receptionist.models import Greeting, Menu, RingGroup
from deskbell.receptionist.tasks import UNUSED_GREETING_LIFETIME, delete_unused_greetings
from tests.factories import GreetingFactory
from tests.receptionist.payloads import build_group_body, build_menu_body
from tests.support.api import get_error
from tests.support.concurrency import block_function


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("target_name", "path"), [("menu", "/menus"), ("group", "/ring-groups")])
def test_deletion_is_refused_once_a_concurrent_save_routes_to_the_target(
    request, business, number, owner_client, target_name, path
):
    target = request.getfixturevalue(target_name)

    with block_function(
        lambda: owner_client.delete(f"{path}/{target.id}"),
        acquire_lock=lambda: lock_business(business.id),
    ) as deletion:
        update_number(number=number, label="Main line", target=target, assigned_members=[])

    assert get_error(deletion.result())["code"] == "in_use"


@pytest.mark.django_db(transaction=True)
def test_sweep_keeps_a_greeting_that_a_concurrent_save_uses(business, clock):
    greeting = GreetingFactory(business=business)
    clock.shift(2 * UNUSED_GREETING_LIFETIME)

    with block_function(delete_unused_greetings, acquire_lock=lambda: lock_business(business.id)):
        update_call_settings(business=business, voicemail_greeting=greeting)

    assert Greeting.objects.get() == greeting


def delete_rows_after_save(monkeypatch, function_name, model):
    """Delete every `model` row as soon as the views' `function_name` returns."""
    save_row = getattr(views, function_name)

    def save_and_delete_row(**arguments):
        save_row(**arguments)
        model.objects.all().delete()

    monkeypatch.setattr(views, function_name, save_and_delete_row)


def test_new_menu_that_is_deleted_before_the_response_is_not_found(owner_client, monkeypatch):
    delete_rows_after_save(monkeypatch, "save_menu", Menu)

    assert owner_client.post("/menus", build_menu_body()).status_code == 404


def test_new_group_that_is_deleted_before_the_response_is_not_found(
    owner, owner_client, monkeypatch
):
    delete_rows_after_save(monkeypatch, "save_ring_group", RingGroup)

    assert owner_client.post("/ring-groups", build_group_body(owner)).status_code == 404
