from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from deskbell.core.errors import ConflictError
from deskbell.receptionist.deletion import delete_greeting
from deskbell.receptionist.models import Greeting

# The app uploads a greeting before it saves the menu that uses it.
UNUSED_GREETING_LIFETIME = timedelta(days=1)


@shared_task
def delete_unused_greetings() -> None:
    """Delete the greetings that a new recording replaced, or that nothing ever used."""
    created_before = timezone.now() - UNUSED_GREETING_LIFETIME
    unused_greetings = Greeting.objects.filter(menus=None, voicemail_business=None)
    for greeting in unused_greetings.filter(created_at__lt=created_before):
        # A request may have started to use `greeting` since the query.
        with suppress(ConflictError):
            delete_greeting(greeting=greeting)
