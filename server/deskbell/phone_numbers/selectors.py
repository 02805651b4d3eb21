from django.db.models import QuerySet

from deskbell.businesses.models import Member
from deskbell.phone_numbers.models import PhoneNumber


def list_accessible_numbers(member: Member) -> QuerySet[PhoneNumber]:
    """Return every number of the business for the owner, and the assigned ones for an employee."""
    numbers = PhoneNumber.objects.filter(business_id=member.business_id)
    return numbers if member.is_owner else numbers.filter(assigned_members=member)
