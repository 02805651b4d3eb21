from django.db import models

from deskbell.businesses.models import Business, Member
from deskbell.calls.models import Call
from deskbell.contacts.models import Contact
from deskbell.core.models import BaseModel

# In Unicode code points, as the app counts.
TEXT_MAX_LENGTH = 2000


class Memo(BaseModel):
    """Shared by the business. One with no `contact` is visible only to the viewers of `call`."""

    business = models.ForeignKey(Business, models.CASCADE, related_name="memos")
    contact = models.ForeignKey(
        Contact, models.CASCADE, null=True, related_name="memos", db_index=False
    )
    call = models.ForeignKey(Call, models.SET_NULL, null=True, related_name="memos", db_index=False)
    author = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    text = models.CharField(max_length=TEXT_MAX_LENGTH)
    edited_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["contact", "-created_at", "-id"], name="memo_by_contact"),
            models.Index(fields=["call", "-created_at", "-id"], name="memo_by_call"),
        ]


class MemoOperation(models.Model):
    """The idempotency key of an applied create, update or delete. It outlives its memo."""

    member = models.ForeignKey(Member, models.CASCADE, related_name="+", db_index=False)
    key = models.UUIDField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["member", "key"], name="memooperation_once")]
