from dataclasses import dataclass
from datetime import datetime, timedelta

from celery import Task
from django.db import connection
from django.utils import timezone
from kombu.utils import json


@dataclass
class QueuedTask:
    task: Task
    arguments_json: str
    due_at: datetime


class Worker:
    """Stands in for the broker and the workers, on a frozen clock. Nothing runs until asked."""

    def __init__(self, clock):
        self.clock = clock
        self.queued_tasks = []

    def enqueue_task(self, task, args=None, kwargs=None, countdown=None, **_options):
        due_at = timezone.now() + timedelta(seconds=countdown or 0)
        self.queued_tasks.append(QueuedTask(task, json.dumps([args or [], kwargs or {}]), due_at))

    def run_jobs(self):
        """Run the on-commit callbacks and the due tasks, and those that they cause."""
        while True:
            self.run_commit_callbacks()
            due_tasks = [queued for queued in self.queued_tasks if queued.due_at <= timezone.now()]
            if not due_tasks:
                return
            self.queued_tasks.remove(due_tasks[0])
            args, kwargs = json.loads(due_tasks[0].arguments_json)
            due_tasks[0].task(*args, **kwargs)

    def run_commit_callbacks(self):
        # A test runs inside one transaction that never commits.
        while connection.run_on_commit:
            _savepoint_ids, callback, _is_robust = connection.run_on_commit.pop(0)
            callback()

    def advance_clock(self, seconds):
        """Move the clock forward, running each delayed task at its due time."""
        self.run_jobs()
        end = timezone.now() + timedelta(seconds=seconds)
        while timezone.now() < end:
            self.clock.move_to(min([end, *(queued.due_at for queued in self.queued_tasks)]))
            self.run_jobs()

    def drop_tasks(self):
        """Lose every queued task, as a killed worker or a Redis restart does."""
        self.run_commit_callbacks()
        self.queued_tasks.clear()
