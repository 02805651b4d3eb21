"""Runs Python under the production settings, in a process of its own."""

import os
import subprocess
import sys

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "vPq3-8sLx0Zr7TfNw2YkB5hJd9GmC4aUe6RiO1tXyHbVnKcQzW",
    "PUBLIC_URL": "https://api.deskbell.example",
    "DATABASE_URL": "postgres://localhost/deskbell",
    "REDIS_URL": "redis://localhost:6379/0",
    "MEDIA_ROOT": "/srv/media",
    "EMAIL_URL": "smtp+tls://localhost:587",
    "DEFAULT_FROM_EMAIL": "hello@deskbell.example",
    "TELEPHONY_PROVIDER": "deskbell.telephony.provider.TelephonyProvider",
    "BILLING_SERVICE": "deskbell.billing.store.BillingService",
    "PORT_PIN_KEY": "production-settings-test-000000000000000000=",
}


def run_python(*arguments, **variables):
    """`variables` override PRODUCTION_ENVIRONMENT, and None removes one."""
    environment = {"PATH": os.environ["PATH"], **PRODUCTION_ENVIRONMENT, **variables}
    return subprocess.run(
        [sys.executable, *arguments],
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )
