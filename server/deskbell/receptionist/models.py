from typing import ClassVar, TypeAlias

from django.db import models
from django.db.models import Q

from deskbell.businesses.models import NAME_MAX_LENGTH, Business, Member
from deskbell.core.models import BaseModel

# Where a call goes next. None is voicemail.
Target: TypeAlias = "Member | RingGroup | Menu | None"


class TargetModel(BaseModel):
    """A row that sends a call on: a number, a menu key, a menu's timeout, an unanswered group."""

    target_member = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    target_group = models.ForeignKey(
        "receptionist.RingGroup", models.RESTRICT, null=True, related_name="+"
    )
    target_menu = models.ForeignKey(
        "receptionist.Menu", models.RESTRICT, null=True, related_name="+"
    )

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            models.CheckConstraint(
                condition=Q(target_member=None, target_group=None)
                | Q(target_member=None, target_menu=None)
                | Q(target_group=None, target_menu=None),
                name="%(class)s_one_target",
            )
        ]

    @property
    def target(self) -> Target:
        return self.target_member or self.target_group or self.target_menu

    @target.setter
    def target(self, target: Target) -> None:
        self.target_member = target if isinstance(target, Member) else None
        self.target_group = target if isinstance(target, RingGroup) else None
        self.target_menu = target if isinstance(target, Menu) else None


class Greeting(BaseModel):
    business = models.ForeignKey(Business, models.CASCADE, related_name="greetings")
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    audio = models.FileField(upload_to="greetings")
    duration_sec = models.PositiveSmallIntegerField()


class RingGroup(TargetModel):
    """Rings its online members at once. `target` is the no-answer target."""

    business = models.ForeignKey(Business, models.CASCADE, related_name="ring_groups")
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    members = models.ManyToManyField(Member, related_name="ring_groups")
    ring_sec = models.PositiveSmallIntegerField()


class Menu(TargetModel):
    """`target` is the timeout action. Without a greeting, callers hear a built-in prompt."""

    business = models.ForeignKey(Business, models.CASCADE, related_name="menus")
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    greeting = models.ForeignKey(Greeting, models.RESTRICT, null=True, related_name="menus")
    timeout_sec = models.PositiveSmallIntegerField()
    allow_extension_dial = models.BooleanField()


class MenuOption(TargetModel):
    menu = models.ForeignKey(Menu, models.CASCADE, related_name="options")
    key = models.CharField(max_length=1)
    # When set, the key texts this to the caller and has no `target`.
    text_body = models.TextField(blank=True, default="")

    class Meta(TargetModel.Meta):
        ordering = ["key"]
        constraints = [
            *TargetModel.Meta.constraints,
            models.UniqueConstraint(fields=["menu", "key"], name="menuoption_key"),
            models.CheckConstraint(
                condition=Q(text_body="")
                | Q(target_member=None, target_group=None, target_menu=None),
                name="menuoption_text_or_target",
            ),
        ]


def get_target_name(target: Target) -> str:
    if target is None:
        return "Voicemail"
    return target.display_name if isinstance(target, Member) else target.name
