from deskbell.businesses.models import Business
from deskbell.messaging.models import AutoReply
from dev.demo.business import MAIN_LINE

BODIES_BY_KIND = {
    AutoReply.Kind.MISSED_CALL: "{name}: Sorry we missed your call! "
    "Text us here and we'll get right back to you.",
    AutoReply.Kind.AWAY: "{name}: Thanks for your text! "
    "We're away right now and will reply as soon as we're back.",
}


def create_auto_replies(business: Business) -> None:
    number = business.phone_numbers.get(e164=MAIN_LINE)
    AutoReply.objects.bulk_create(
        AutoReply(number=number, kind=kind, is_enabled=True, body=body.format(name=business.name))
        for kind, body in BODIES_BY_KIND.items()
    )
