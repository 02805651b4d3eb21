from smtplib import SMTPException

import pytest

from deskbell.billing import mail, sync
from deskbell.billing.models import Subscription
from tests.billing.actions import run_sweep


def list_subjects(mailoutbox):
    return [message.subject for message in mailoutbox]


def test_failed_renewal_is_mailed_once(worker, line, owner, mailoutbox):
    line.simulate_actions("fail_renewal")
    for _ in range(6):
        run_sweep(worker, days=1)

    assert [(message.to, message.subject) for message in mailoutbox] == [
        ([owner.email], "The renewal of (415) 555-0150 failed")
    ]


def test_mail_gives_the_deadline_in_the_business_time_zone(line, mailoutbox):
    line.simulate_actions("fail_renewal")

    assert "until January 18 at 9:00 AM" in mailoutbox[0].body


@pytest.mark.parametrize(
    ("actions", "expected_reason"),
    [
        (["fail_renewal", "skip_grace_period"], "renewal wasn’t paid"),
        (["cancel", "skip_period"], "was cancelled"),
        (["refund"], "was refunded"),
    ],
)
def test_suspension_is_mailed_once(worker, line, mailoutbox, actions, expected_reason):
    line.simulate_actions(*actions)
    run_sweep(worker, hours=2)

    assert list_subjects(mailoutbox).count("(415) 555-0150 is suspended") == 1
    assert expected_reason in mailoutbox[-1].body


def test_renewal_and_cancellation_are_not_mailed(line, mailoutbox):
    line.simulate_actions("renew", "cancel")

    assert mailoutbox == []


@pytest.fixture
def fail_first_mail(line, monkeypatch):
    def raise_error(*_arguments):
        raise SMTPException

    with monkeypatch.context() as patch:
        patch.setattr(mail, "send_mail", raise_error)
        with pytest.raises(SMTPException):
            line.simulate_actions("fail_renewal")


@pytest.mark.usefixtures("fail_first_mail")
def test_sweep_resends_after_an_smtp_error(worker, mailoutbox):
    run_sweep(worker, minutes=1)

    assert list_subjects(mailoutbox) == ["The renewal of (415) 555-0150 failed"]


@pytest.mark.usefixtures("fail_first_mail")
def test_delayed_mail_is_dropped_after_a_payment(worker, line, mailoutbox):
    line.change_store("pay")

    run_sweep(worker, minutes=10)

    assert mailoutbox == []


@pytest.mark.usefixtures("fail_first_mail")
def test_mail_sent_during_a_store_check_is_not_sent_again(worker, mailoutbox, monkeypatch):
    subscription = Subscription.objects.get()
    with monkeypatch.context() as patch:
        patch.setattr(
            sync, "label_payments", lambda *_: mail.send_subscription_mail(str(subscription.id))
        )
        sync.sync_subscription(subscription)

    run_sweep(worker, minutes=1)

    assert list_subjects(mailoutbox) == ["The renewal of (415) 555-0150 failed"]
