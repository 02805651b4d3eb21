import re

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection
from django.test.utils import CaptureQueriesContext

from deskbell.accounts.deletion import delete_account
from deskbell.accounts.models import User
from deskbell.accounts.tasks import purge_deleted_business, sweep_deleted_businesses
from deskbell.businesses import purge
from deskbell.businesses.models import Business, Member
from deskbell.calls.models import Recording, Voicemail
from deskbell.calls.tasks import sweep_calls
from deskbell.contacts.models import Contact
from deskbell.memos.models import Memo
from deskbell.messaging.models import Attachment, Message
from deskbell.receptionist.models import Greeting
from deskbell.telephony.models import ProviderEvent
from dev.carrier.faults import set_fault
from dev.demo.texts import fill_conversation
from tests.calls.phones import CUSTOMER, Caller
from tests.factories import (
    CallFactory,
    MenuFactory,
    MenuOptionFactory,
    PhoneNumberFactory,
    RingGroupFactory,
)
from tests.messaging.phones import Customer


def create_file():
    return ContentFile(b"content", name="file.bin")


@pytest.fixture
def file_names(worker, business, owner, employee, number):
    """Gives the business a row of each main kind, and returns the names of its files."""
    menu = MenuFactory(business=business)
    MenuOptionFactory(menu=menu, target=RingGroupFactory(business=business, members=[employee]))
    PhoneNumberFactory(business=business, target=menu)
    Business.objects.filter(pk=business.pk).update(voicemail_greeting=menu.greeting)
    Customer(worker, number).send_text("Hello")
    call = CallFactory(number=number)
    contact = Contact.objects.create(business=business, name="Priya Nair")
    Memo.objects.create(business=business, contact=contact, call=call, author=owner, text="Memo")
    worker.advance_clock(1)
    files = [
        Greeting.objects.get().audio,
        Voicemail.objects.create(call=call, audio=create_file(), duration_sec=1).audio,
        Recording.objects.create(call=call, audio=create_file()).audio,
        Attachment.objects.create(message=Message.objects.get(), file=create_file()).file,
        Attachment.objects.create(uploader=employee, thumbnail=create_file()).thumbnail,
    ]
    return [file.name for file in files]


def list_models_with_rows():
    models = [model for model in apps.get_models() if model.__module__.startswith("deskbell.")]
    return [model for model in models if model._base_manager.exists()]


def run_sweep(worker):
    sweep_deleted_businesses()
    worker.run_jobs()


@pytest.mark.usefixtures("file_names")
def test_only_the_employee_account_remains(worker, owner, employee):
    delete_account(user=owner.user)
    worker.run_jobs()

    assert list_models_with_rows() == [User]
    assert User.objects.get() == employee.user


def test_files_are_deleted_without_a_commit_callback(worker, owner, file_names):
    assert all(default_storage.exists(name) for name in file_names)
    delete_account(user=owner.user)

    purge_deleted_business(owner.business_id)

    assert not any(default_storage.exists(name) for name in file_names)


def test_other_business_is_unaffected(worker, owner, number, other_business_owner):
    other_number = PhoneNumberFactory(business=other_business_owner.business)
    Customer(worker, other_number).send_text("Hello")

    delete_account(user=owner.user)
    worker.run_jobs()
    purge_deleted_business(other_business_owner.business_id)

    assert Member.objects.get() == other_business_owner
    assert Message.objects.get().number == other_number
    assert ProviderEvent.objects.count() == 1


def test_deletion_request_does_not_query_the_history(owner, number):
    fill_conversation(number, CUSTOMER, count=3)

    with CaptureQueriesContext(connection) as queries:
        delete_account(user=owner.user)

    statements = " ".join(query["sql"] for query in queries)
    assert re.findall(r'(?:FROM|JOIN|UPDATE) "(?:calls|messaging)_\w+', statements) == []


def test_sweep_resumes_a_purge_in_bounded_runs(worker, owner, number, monkeypatch):
    monkeypatch.setattr(purge, "BATCH_SIZE", 2)
    monkeypatch.setattr(purge, "BATCHES_PER_RUN", 2)
    fill_conversation(number, CUSTOMER, count=7)
    delete_account(user=owner.user)
    worker.drop_tasks()

    run_sweep(worker)
    assert Message.objects.count() == 3

    run_sweep(worker)
    run_sweep(worker)
    assert not Business.objects.exists()


def test_purge_waits_for_an_unsent_hang_up(worker, owner, number):
    caller = Caller(worker, number)
    set_fault("hang_up_leg", "stall")
    delete_account(user=owner.user)
    worker.run_jobs()
    assert Business.objects.exists()
    set_fault("hang_up_leg", None)

    worker.advance_clock(30)
    sweep_calls()
    run_sweep(worker)

    assert caller.get_carrier_leg().state == "ended"
    assert not Business.objects.exists()


def test_text_during_the_purge_is_discarded(worker, owner, number):
    set_fault("sms.received", "delay")
    Customer(worker, number).send_text("Hello")
    worker.advance_clock(1)
    Business.objects.update(deleted_at=number.created_at)

    worker.advance_clock(5)

    assert not Message.objects.exists()
