from functools import cached_property
from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone

from deskbell.accounts.models import User
from deskbell.core.models import BaseModel

NAME_MAX_LENGTH = 60


class Business(BaseModel):
    class ChecklistState(models.TextChoices):
        OPEN = "open"
        DISMISSED = "dismissed"
        COMPLETED = "completed"

    name = models.CharField(max_length=NAME_MAX_LENGTH)
    time_zone = models.CharField(max_length=64)
    announce_recording = models.BooleanField(default=True)
    spam_blocking = models.BooleanField(default=True)
    voicemail_greeting = models.OneToOneField(
        "receptionist.Greeting", models.SET_NULL, null=True, related_name="voicemail_business"
    )
    # Set when the owner deletes the account. The rows remain until the purge reaches them.
    deleted_at = models.DateTimeField(null=True, db_index=True)
    checklist_state = models.CharField(
        max_length=16, choices=ChecklistState, default=ChecklistState.OPEN
    )

    def get_owner(self) -> "Member":
        return self.members.get(role=Member.Role.OWNER)


class CurrentMemberManager(models.Manager["Member"]):
    def get_queryset(self) -> models.QuerySet["Member"]:
        return super().get_queryset().filter(removed_at=None)


class Member(BaseModel):
    """A person in a business. Until `user` is set, the row is an invitation to `email`.

    A removed member's row stays, without `user` or `email`, so that history keeps their name.
    `objects` and reverse relations omit it; foreign keys and joins still reach it.
    """

    class Role(models.TextChoices):
        OWNER = "owner"
        EMPLOYEE = "employee"

    class Status(models.TextChoices):
        ONLINE = "online"
        OFFLINE = "offline"

    class StatusSource(models.TextChoices):
        MANUAL = "manual"
        SCHEDULE = "schedule"

    class InviteState(models.TextChoices):
        PENDING = "pending"
        ACCEPTED = "accepted"

    business = models.ForeignKey(Business, models.CASCADE, related_name="members")
    user = models.OneToOneField(User, models.PROTECT, null=True, related_name="member")
    role = models.CharField(max_length=16, choices=Role)
    display_name = models.CharField(max_length=NAME_MAX_LENGTH)
    email = models.EmailField(db_index=True)
    extension = models.CharField(max_length=4)
    status = models.CharField(max_length=16, choices=Status, default=Status.OFFLINE)
    status_source = models.CharField(
        max_length=16, choices=StatusSource, default=StatusSource.MANUAL
    )
    # Both derive from the schedule. A boundary that keeps the status does not end `status_until`.
    next_boundary_at = models.DateTimeField(null=True, db_index=True)
    status_until = models.DateTimeField(
        null=True, help_text="When the schedule next changes the status, if it ever does."
    )
    calls_seen_at = models.DateTimeField(default=timezone.now)
    removed_at = models.DateTimeField(null=True)

    objects = CurrentMemberManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["business", "extension"],
                condition=Q(removed_at=None),
                name="member_extension_key",
            ),
            models.UniqueConstraint(
                fields=["business", "email"], condition=Q(removed_at=None), name="member_email_key"
            ),
            models.CheckConstraint(
                condition=Q(removed_at=None) | Q(user=None, email=""),
                name="member_removed_has_no_account",
            ),
            models.UniqueConstraint(
                fields=["business"], condition=Q(role="owner"), name="member_one_owner"
            ),
        ]

    @property
    def is_owner(self) -> bool:
        return self.role == self.Role.OWNER

    @property
    def is_removed(self) -> bool:
        return self.removed_at is not None

    @cached_property
    def assigned_number_ids(self) -> list[UUID]:
        """Literal ids, unlike a subquery, let the planner choose an index by their selectivity."""
        assignments = Member.assigned_numbers.through.objects.filter(member_id=self.id)
        return list(assignments.values_list("phonenumber_id", flat=True))

    @property
    def invite_state(self) -> InviteState:
        return self.InviteState.PENDING if self.user_id is None else self.InviteState.ACCEPTED
