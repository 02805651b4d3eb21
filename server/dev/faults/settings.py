"""Settings of the processes under test. Their connections are named, so only they are killed."""

from dev.settings import *  # noqa: F403
from dev.settings import (
    CELERY_BROKER_TRANSPORT_OPTIONS,
    CHANNEL_LAYERS,
    DATABASES,
    REDIS_NAMESPACE,
)

DATABASES["default"]["OPTIONS"]["application_name"] = REDIS_NAMESPACE
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 5
CHANNEL_LAYERS["default"]["CONFIG"]["hosts"][0]["client_name"] = REDIS_NAMESPACE
CELERY_BROKER_TRANSPORT_OPTIONS["client_name"] = REDIS_NAMESPACE

TELEPHONY_TIMEOUT_SECONDS = 2
