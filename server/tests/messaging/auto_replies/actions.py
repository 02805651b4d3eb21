from deskbell.businesses.models import Member
from deskbell.messaging.models import Message
from tests.calls.phones import CUSTOMER, Caller

MISSED_CALL_BODY = "Sorry we missed you!"
AWAY_BODY = "We're away."


def set_status(member, status):
    Member.objects.filter(pk=member.pk).update(status=status)


def miss_call(worker, number, remote=CUSTOMER):
    worker.advance_clock(1)
    Caller(worker, number, remote).hang_up()


def count_auto_replies():
    return Message.objects.filter(origin=Message.Origin.AUTO_REPLY).count()
