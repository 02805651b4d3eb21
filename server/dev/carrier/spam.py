from deskbell.telephony.provider import ReportedNumber
from dev.models import CarrierSpamReport

# The simulator's "Spam caller" preset.
SPAM_CALLER = "+18135550166"
BUNDLED_REPORT_COUNTS = {
    SPAM_CALLER: 5,
    "+17025550171": 48,
    "+19545550188": 3,
    "+14695550127": 2,
}


def set_report_count(caller_id: str, report_count: int) -> None:
    """Override the bundled list. A `report_count` of 0 takes `caller_id` off it."""
    CarrierSpamReport.objects.update_or_create(
        caller_id=caller_id, defaults={"report_count": report_count}
    )


def list_reported_numbers() -> list[ReportedNumber]:
    overrides = dict(CarrierSpamReport.objects.values_list("caller_id", "report_count"))
    return [
        ReportedNumber(caller_id, report_count)
        for caller_id, report_count in (BUNDLED_REPORT_COUNTS | overrides).items()
        if report_count > 0
    ]
