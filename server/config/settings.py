"""Production settings. Secrets and service implementations have no default."""

from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from celery.schedules import crontab
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

django_stubs_ext.monkeypatch()
env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY: str = env.str("SECRET_KEY")
DEBUG = False
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

INSTALLED_APPS = [
    "django.contrib.contenttypes",
    "django.contrib.auth",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "drf_standardized_errors",
    "deskbell.core",
    "deskbell.accounts",
    "deskbell.businesses",
    "deskbell.availability",
    "deskbell.billing",
    "deskbell.phone_numbers",
    "deskbell.receptionist",
    "deskbell.telephony",
    "deskbell.contacts",
    "deskbell.calls",
    "deskbell.messaging",
    "deskbell.saved_replies",
    "deskbell.memos",
    "deskbell.spam",
    "deskbell.notifications",
    "deskbell.realtime",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^ready$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = SECURE_HSTS_PRELOAD = env.bool("HSTS_SUBDOMAINS", default=True)
# CSRF does not apply: no request is authenticated by a cookie.
SILENCED_SYSTEM_CHECKS = ["security.W003"]

DATABASES: dict[str, dict[str, Any]] = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 2,
    "max_size": env.int("DATABASE_POOL_SIZE", default=20),
}

REDIS_URL: str = env.str("REDIS_URL")
REDIS_NAMESPACE: str = env.str("REDIS_NAMESPACE", default="deskbell")
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": f"{REDIS_NAMESPACE}:cache",
    }
}
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        # The list-based default layer drops messages in a burst and expires its groups.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            # Without a retry, the first publish after a Redis restart is lost.
            "hosts": [{"address": REDIS_URL, "retry": Retry(NoBackoff(), retries=1)}],
            "prefix": f"{REDIS_NAMESPACE}:channels",
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_NAMESPACE}:celery:"}
CELERY_TASK_DEFAULT_QUEUE = "default"
# Call events, text events and pushes each have a queue, so that no other backlog delays them.
CELERY_TASK_ROUTES = {
    "deskbell.calls.tasks.apply_leg_events": {"queue": "calls"},
    "deskbell.calls.tasks.end_removed_member_legs": {"queue": "calls"},
    "deskbell.calls.tasks.expire_deadline": {"queue": "calls"},
    "deskbell.calls.tasks.send_commands": {"queue": "calls"},
    "deskbell.calls.tasks.sweep_calls": {"queue": "calls"},
    "deskbell.realtime.tasks.sweep_publications": {"queue": "calls"},
    "deskbell.telephony.tasks.sweep_provider_events": {"queue": "calls"},
    "deskbell.messaging.tasks.apply_sms_event": {"queue": "texts"},
    "deskbell.messaging.tasks.release_scheduled_texts": {"queue": "texts"},
    "deskbell.notifications.tasks.deliver_push": {"queue": "pushes"},
}
CELERY_TASK_IGNORE_RESULT = True
# Celery's own log handler would bypass the redacting formatter.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_DB_REUSE_MAX = 10_000
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    task: {"task": task, "schedule": seconds, "options": {"expires": seconds}}
    for task, seconds in {
        "deskbell.telephony.tasks.sweep_provider_events": 2,
        "deskbell.realtime.tasks.sweep_publications": 2,
        "deskbell.calls.tasks.sweep_calls": 2,
        "deskbell.calls.tasks.reconcile_legs": 30,
        "deskbell.calls.tasks.end_removed_member_legs": 10,
        "deskbell.messaging.tasks.release_removed_member_conversations": 60,
        "deskbell.messaging.tasks.sweep_messages": 2,
        "deskbell.messaging.tasks.release_scheduled_texts": 2,
        "deskbell.messaging.tasks.delete_unsent_uploads": 60 * 60,
        "deskbell.receptionist.tasks.delete_unused_greetings": 60 * 60,
        "deskbell.accounts.tasks.sweep_deleted_businesses": 60,
        "deskbell.accounts.tasks.prune_credentials": 60 * 60,
        "deskbell.memos.tasks.prune_memo_operations": 60 * 60,
        "deskbell.telephony.tasks.prune_provider_events": 10 * 60,
        "deskbell.spam.tasks.sync_spam_reports": 60 * 60,
        "deskbell.notifications.tasks.check_push_receipts": 15 * 60,
        "deskbell.billing.tasks.sweep_subscriptions": 60,
        "deskbell.phone_numbers.tasks.release_expired_orders": 60,
        "deskbell.phone_numbers.port_tasks.resend_unconfirmed_ports": 60,
        "deskbell.phone_numbers.port_tasks.activate_paid_ports": 60,
    }.items()
}
# A crontab fires at the start of each minute, where an interval would drift with beat's start time.
CELERY_BEAT_SCHEDULE["deskbell.availability.tasks.evaluate_schedules"] = {
    "task": "deskbell.availability.tasks.evaluate_schedules",
    "schedule": crontab(),
    "options": {"expires": 60},
}

MEDIA_ROOT: str = env.str("MEDIA_ROOT")

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 5
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

SIGN_IN_CODES_PER_EMAIL_PER_HOUR: int = env.int("SIGN_IN_CODES_PER_EMAIL_PER_HOUR", default=5)
SIGN_IN_CODES_PER_IP_PER_HOUR: int = env.int("SIGN_IN_CODES_PER_IP_PER_HOUR", default=30)
INVITATION_MAILS_PER_HOUR: int = env.int("INVITATION_MAILS_PER_HOUR", default=50)

# Import paths of the classes that implement the outside services.
TELEPHONY_PROVIDER: str = env.str("TELEPHONY_PROVIDER")
BILLING_SERVICE: str = env.str("BILLING_SERVICE")
PUSH_SENDER = "deskbell.notifications.expo.ExpoPushSender"
# Required only when the Expo project has enhanced push security switched on.
EXPO_ACCESS_TOKEN: str = env.str("EXPO_ACCESS_TOKEN", default="")

# The price is in minor units, and must match that of every slot SKU in the stores.
NUMBER_MONTHLY_PRICE: int = env.int("NUMBER_MONTHLY_PRICE", default=499)
NUMBER_CURRENCY: str = env.str("NUMBER_CURRENCY", default="USD")
NUMBER_SLOT_COUNT: int = env.int("NUMBER_SLOT_COUNT", default=100)
# A Fernet key: 32 random bytes in URL-safe base64.
PORT_PIN_KEY: str = env.str("PORT_PIN_KEY")

TELEPHONY_TIMEOUT_SECONDS: float = 10
TEXTS_PER_SECOND_PER_NUMBER: float = env.float("TEXTS_PER_SECOND_PER_NUMBER", default=1)
OUTBOUND_REGIONS: list[str] = env.list("OUTBOUND_REGIONS", default=["US", "CA"])

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "deskbell.accounts.authentication.DeviceTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["deskbell.businesses.permissions.IsMember"],
    "DEFAULT_RENDERER_CLASSES": ["deskbell.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["deskbell.core.parsers.CamelCaseJSONParser"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "JSON_UNDERSCOREIZE": {"no_underscore_before_number": True},
    # With None, any client could defeat throttling by sending X-Forwarded-For.
    "NUM_PROXIES": env.int("NUM_PROXIES", default=0),
    # An error can echo a lone surrogate from the request, which only escaped JSON can carry.
    "UNICODE_JSON": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_FORMATTER_CLASS": "deskbell.core.errors.CamelCaseExceptionFormatter",
    "EXCEPTION_HANDLER_CLASS": "deskbell.core.errors.RequestExceptionHandler",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Deskbell API",
    "VERSION": "0.2.1",
    "SERVE_URLCONF": "config.urls",
    "SCHEMA_PATH_PREFIX": "/",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline, so equally named fields of different models cannot collide.
    "POSTPROCESSING_HOOKS": [
        "deskbell.realtime.schema.add_socket_events",
        "deskbell.core.schema.add_error_responses",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "deskbell.core.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Replaces the handlers that uvicorn installs, and keeps the levels that it sets.
    "loggers": {
        name: {"handlers": [], "propagate": True}
        for name in ("uvicorn", "uvicorn.error", "uvicorn.access")
    },
}
