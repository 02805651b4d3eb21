from django.db import transaction

from deskbell.businesses.events import publish_member
from deskbell.businesses.models import Member


@transaction.atomic
def set_status(*, member: Member, status: Member.Status) -> None:
    Member.objects.filter(pk=member.pk).update(
        status=status, status_source=Member.StatusSource.MANUAL
    )
    publish_member(member)
