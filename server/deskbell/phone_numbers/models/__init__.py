from deskbell.phone_numbers.models.numbers import NumberOrder, PhoneNumber
from deskbell.phone_numbers.models.ports import PortRequest, PortTimelineEntry

__all__ = ["NumberOrder", "PhoneNumber", "PortRequest", "PortTimelineEntry"]
