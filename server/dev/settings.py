"""Development settings: the production settings with local defaults and stand-ins."""

import copy
import os
from pathlib import Path

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "development-only",
    "PORT_PIN_KEY": "development-only-development-only-000000000=",
    "PUBLIC_URL": "http://127.0.0.1:8000",
    "DATABASE_URL": "postgres://localhost/deskbell_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_NAMESPACE": "deskbell-dev",
    "MEDIA_ROOT": str(Path(__file__).resolve().parent.parent / "var" / "media"),
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Deskbell <hello@deskbell.example>",
    "SIGN_IN_CODES_PER_EMAIL_PER_HOUR": "100",
    "SIGN_IN_CODES_PER_IP_PER_HOUR": "10000",
    "TEXTS_PER_SECOND_PER_NUMBER": "10",
    "TELEPHONY_PROVIDER": "dev.carrier.provider.FakeTelephonyProvider",
    "BILLING_SERVICE": "dev.store.FakeBillingService",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

ALLOWED_HOSTS = [*production.ALLOWED_HOSTS, "localhost", "127.0.0.1"]
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0

INSTALLED_APPS = [*production.INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"
PUSH_SENDER = "dev.push.FakePushSender"
CELERY_TASK_ROUTES = {**production.CELERY_TASK_ROUTES, "dev.carrier.*": {"queue": "calls"}}
EMAIL_BACKEND = "dev.mail.CodeRecordingEmailBackend"

# The browser preview has another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

# Exception messages and URLs stay in the log.
LOGGING = copy.deepcopy(production.LOGGING)
del LOGGING["formatters"]["default"]["class"]
