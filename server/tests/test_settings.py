import pytest
from django.conf import settings

from config.celery import app
from deskbell.core.checks import check_port_pin_key
from tests.support.production import run_python


@pytest.mark.parametrize("name", ["SECRET_KEY", "TELEPHONY_PROVIDER", "BILLING_SERVICE"])
def test_production_refuses_to_start_without(name):
    result = run_python("-c", "import config.asgi", **{name: None})

    assert f"Set the {name} environment variable" in result.stderr


def test_production_loads_nothing_from_dev():
    code = (
        "import sys, config.asgi, config.urls; from django.conf import settings;"
        "print(settings.DEBUG, 'dev' in sys.modules)"
    )

    assert run_python("-c", code).stdout == "False False\n"


def test_deployment_check_is_clean():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


def test_malformed_port_pin_key_fails_the_system_check(settings):
    settings.PORT_PIN_KEY = "a-key"

    assert [message.id for message in check_port_pin_key()] == ["deskbell.E002"]


def test_every_scheduled_task_exists():
    app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(app.tasks)
