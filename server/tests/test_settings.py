import os
import subprocess
import sys

import pytest

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "a-secret",
    "PUBLIC_URL": "https://api.deskbell.example",
    "DATABASE_URL": "postgres://localhost/deskbell",
    "REDIS_URL": "redis://localhost:6379/0",
    "MEDIA_ROOT": "/srv/media",
    "EMAIL_URL": "smtp+tls://localhost:587",
    "DEFAULT_FROM_EMAIL": "hello@deskbell.example",
    "TELEPHONY_PROVIDER": "carrier.Provider",
    "BILLING_SERVICE": "store.Service",
    "PORT_PIN_KEY": "a-key",
}


def run_python(code, environment):
    return subprocess.run(
        [sys.executable, "-c", code],
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize("name", ["SECRET_KEY", "TELEPHONY_PROVIDER", "BILLING_SERVICE"])
def test_production_refuses_to_start_without(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    result = run_python("import config.asgi", environment)

    assert f"Set the {name} environment variable" in result.stderr


def test_production_loads_nothing_from_dev():
    code = (
        "import sys, config.asgi, config.urls; from django.conf import settings;"
        "print(settings.DEBUG, 'dev' in sys.modules)"
    )

    assert run_python(code, PRODUCTION_ENVIRONMENT).stdout == "False False\n"
