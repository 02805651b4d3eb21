import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from rest_framework.authtoken.models import Token

from deskbell.core.models import BaseModel


class User(BaseModel, AbstractBaseUser):
    """Signs in with a mailed code. `email` is stored in lower case."""

    USERNAME_FIELD = "email"

    password = None  # type: ignore[assignment]
    last_login = None  # type: ignore[assignment]
    email = models.EmailField(unique=True)

    objects = BaseUserManager["User"]()


class DeviceToken(Token):
    """One signed-in device. `key` is the SHA-256 digest of its bearer token."""

    key = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, models.CASCADE, related_name="device_tokens")  # type: ignore[assignment]
    device_id = models.UUIDField(default=uuid.uuid4, unique=True)
    expires_at = models.DateTimeField()
    push_token = models.CharField(max_length=255, null=True, unique=True)
