"""Fails with SECRET in each place that logs. Run it under the production settings."""

import asyncio
import logging
import smtplib
from threading import Event

import httpx
import uvicorn
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun
from django.conf import settings
from django.db import connection, transaction
from django.urls import path

from config.celery import app
from deskbell.telephony.events import CallDtmf

SECRET = "private-739184"


def violate_constraint():
    with connection.cursor() as cursor:
        cursor.execute("CREATE TEMPORARY TABLE texts (body text CONSTRAINT no_body CHECK (false))")
        cursor.execute("INSERT INTO texts VALUES (%s)", [SECRET])


def refuse_mail():
    raise smtplib.SMTPDataError(550, SECRET)


def fail_request(_request):
    transaction.on_commit(refuse_mail, robust=True)
    violate_constraint()


urlpatterns = [path("fail", fail_request)]


@app.task(name="fail_task")
def fail_task(body):
    CallDtmf.model_validate({"digit": body})


async def fail_coroutine():
    raise LookupError(SECRET)


async def send_requests():
    config = uvicorn.Config("config.asgi:application", port=0, lifespan="off")
    server = uvicorn.Server(config)
    server_task = asyncio.create_task(server.serve())
    while not server.started and not server_task.done():
        await asyncio.sleep(0.01)
    port = server.servers[0].sockets[0].getsockname()[1]
    headers = {"Host": "api.deskbell.example", "X-Forwarded-Proto": "https"}
    settings.ROOT_URLCONF = __name__
    async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", headers=headers) as client:
        await client.get("/fail", params={"query": SECRET})
        await client.get(f"/media/{SECRET}/voicemail.m4a")
    asyncio.create_task(fail_coroutine())  # noqa: RUF006
    server.should_exit = True
    await server_task


def run_tasks():
    has_finished = Event()
    task_postrun.connect(lambda **_kwargs: has_finished.set(), weak=False)
    app.conf.update(CELERY_BROKER_URL="memory://")
    app.log.setup(loglevel=logging.INFO)
    with start_worker(app, loglevel=logging.INFO, perform_ping_check=False):
        app.send_task("unknown_task", [SECRET])
        fail_task.delay(SECRET)
        has_finished.wait(timeout=60)


if __name__ == "__main__":
    asyncio.run(send_requests())
    run_tasks()
