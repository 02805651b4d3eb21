"""Keeps request data out of the log.

An exception's message can quote any value: a PostgreSQL error quotes the row, a pydantic error its
input, and an SMTP error the mail. An exception is therefore logged as its type and stack only.
"""

import copy
import logging
import re
import traceback
from collections.abc import Mapping
from typing import Any

import psycopg

REDACTED = "[redacted]"
# Celery's other log arguments hold task arguments, results and raw broker messages.
CELERY_ARGUMENT_NAMES = {"name", "id", "description", "runtime"}
# A media URL is a credential, and a query string holds search terms and phone numbers.
URL_SECRET_PATTERN = re.compile(r"(?<=/media/)[^\s/]+|(?<=\?)\S+")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        redacted_record = copy.copy(record)
        redacted_record.args = _redact_arguments(record)
        redacted_record.msg = _redact_value(record.msg)
        message = URL_SECRET_PATTERN.sub(REDACTED, redacted_record.getMessage())
        if record.name == "asyncio":
            # The other lines hold the repr of a task and of its exception.
            message = message.partition("\n")[0]
        redacted_record.msg, redacted_record.args, redacted_record.exc_text = message, None, None
        return super().format(redacted_record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        return "\n".join(map(_format_stack, reversed(_list_exception_chain(ei[1]))))


def _redact_arguments(record: logging.LogRecord) -> Mapping[str, object] | tuple[object, ...]:
    is_celery = record.name.startswith(("celery", "kombu"))
    if isinstance(record.args, Mapping):
        return {
            name: _redact_value(value, hides_text=is_celery and name not in CELERY_ARGUMENT_NAMES)
            for name, value in record.args.items()
        }
    return tuple(_redact_value(value, hides_text=is_celery) for value in record.args or ())


def _redact_value(value: object, *, hides_text: bool = False) -> object:
    if isinstance(value, BaseException):
        return _describe_exception(value)
    return REDACTED if hides_text and not isinstance(value, int | float) else value


def _describe_exception(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    if isinstance(error, psycopg.Error) and error.diag.constraint_name:
        return f"{name} constraint_name={error.diag.constraint_name}"
    if isinstance(error, OSError) and isinstance(error.errno, int):
        return f"{name} errno={error.errno}"
    return name


def _list_exception_chain(error: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


def _format_stack(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"Traceback (most recent call last):\n{frames}{_describe_exception(error)}"
