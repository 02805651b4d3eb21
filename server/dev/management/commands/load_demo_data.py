from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from deskbell.businesses.models import Member
from dev.demo.auto_replies import create_auto_replies
from dev.demo.billing import create_billing_history
from dev.demo.business import OWNER_EMAIL, create_business
from dev.demo.contacts import create_contacts
from dev.demo.history import create_history
from dev.demo.memos import create_memos
from dev.demo.saved_replies import create_saved_replies
from dev.demo.schedules import create_schedules


class Command(BaseCommand):
    help = "Loads the demo business, unless it exists."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if not Member.objects.filter(email=OWNER_EMAIL).exists():
            business = create_business()
            create_billing_history(business)
            create_contacts(business)
            create_saved_replies(business)
            create_schedules(business)
            create_history(business)
            create_memos(business)
            # After the history, whose missed calls would otherwise queue replies.
            create_auto_replies(business)
