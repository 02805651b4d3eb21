"""Shared by the contract tests of a TelephonyProvider."""

from deskbell.telephony.models import ProviderEvent

BUSINESS = "+14155550132"


def list_events(event_type):
    return [row.parse_event() for row in ProviderEvent.objects.filter(payload__type=event_type)]
