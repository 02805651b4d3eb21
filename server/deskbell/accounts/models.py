import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from rest_framework.authtoken.models import Token

from deskbell.core.models import BaseModel

CODE_LENGTH = 6


class User(BaseModel, AbstractBaseUser):
    """Signs in with a mailed code. `email` is stored in lower case."""

    USERNAME_FIELD = "email"

    password = None  # type: ignore[assignment]
    last_login = None
    email = models.EmailField(unique=True)

    objects = BaseUserManager["User"]()


class DeviceToken(Token):
    """One signed-in device. `key` is the SHA-256 digest of its bearer token."""

    key = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, models.CASCADE, related_name="device_tokens")
    device_id = models.UUIDField(default=uuid.uuid4, unique=True)
    expires_at = models.DateTimeField()
    push_token = models.CharField(max_length=255, null=True, unique=True)  # noqa: DJ001
    # The row outlives a revocation by removal, so that the device can be told the cause.
    is_member_removed = models.BooleanField(default=False)


class SignInCode(BaseModel):
    """One requested code. Of the rows for `email`, only the newest sent one can sign in."""

    email = models.EmailField(db_index=True)
    client_address = models.TextField(db_index=True)
    code_hash = models.CharField(max_length=64)
    is_sent = models.BooleanField(default=False)
    is_used = models.BooleanField(default=False)
    wrong_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["created_at"], name="signincode_created_at")]
