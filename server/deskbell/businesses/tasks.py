from celery import shared_task
from django.core.mail import send_mail

from deskbell.businesses.models import Member


# OSError includes SMTPException and socket timeouts. The retries span up to about an hour.
@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=10)
def send_invitation_mail(member_id: str) -> None:
    """Mail the invitation `member_id`, unless it was accepted or deleted in the meantime."""
    invitation = Member.objects.select_related("business").filter(pk=member_id, user=None).first()
    if invitation is None:
        return
    business = invitation.business
    owner = business.get_owner()
    body = (
        f"Hi {invitation.display_name},\n\n"
        f"{owner.display_name} invited you to answer calls for {business.name} on Deskbell. "
        f"Your extension is {invitation.extension}.\n\n"
        "1. Install the Deskbell app on your phone.\n"
        f"2. Sign in with {invitation.email}.\n"
        "3. Tap Join.\n\n"
        "If you weren’t expecting this, you can ignore this email.\n"
    )
    send_mail(f"Join {business.name} on Deskbell", body, None, [invitation.email])
