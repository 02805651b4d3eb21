"""The log of a real uvicorn server and Celery worker under the production settings."""

import os
from urllib.parse import urlsplit

import pytest
from django.db import connection

from tests.support.failing_server import SECRET
from tests.support.production import run_python

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module")
def log_text(django_db_setup):
    test_database_url = urlsplit(os.environ["DATABASE_URL"])._replace(
        path=f"/{connection.settings_dict['NAME']}"
    )
    libpq_variables = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    result = run_python(
        "-m",
        "tests.support.failing_server",
        DATABASE_URL=test_database_url.geturl(),
        **libpq_variables,
    )
    assert result.returncode == 0, result.stderr
    return result.stdout + result.stderr


def test_log_holds_no_request_data(log_text):
    assert SECRET not in log_text


@pytest.mark.parametrize(
    "expected_text",
    [
        "GET /fail?[redacted] HTTP/1.1",
        "Not Found: /media/[redacted]/voicemail.m4a",
        "in violate_constraint",
        "psycopg.errors.CheckViolation constraint_name=no_body",
        "smtplib.SMTPDataError",
        "Task exception was never retrieved",
        "Received unregistered task",
        "Task fail_task[",
        "ValidationError",
    ],
)
def test_log_still_locates_each_failure(log_text, expected_text):
    assert expected_text in log_text
