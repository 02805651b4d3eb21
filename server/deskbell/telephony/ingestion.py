from deskbell.telephony.events import Event, LegEvent
from deskbell.telephony.models import ProviderEvent
from deskbell.telephony.tasks import enqueue_event


def ingest_event(event: Event) -> None:
    """Store `event` once per `event_id`, and have a worker apply it."""
    stored_event = ProviderEvent(
        event_id=event.event_id,
        leg_id=event.leg_id if isinstance(event, LegEvent) else None,
        payload=event.model_dump(mode="json"),
    )
    ProviderEvent.objects.bulk_create([stored_event], ignore_conflicts=True)
    enqueue_event(stored_event)
