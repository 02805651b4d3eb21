from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from deskbell.businesses.locks import lock_business
from deskbell.businesses.models import Business
from deskbell.checklist.selectors import Progress, get_progress
from deskbell.realtime.publishing import Resource, publish_resource_change

State = Business.ChecklistState


@dataclass(frozen=True)
class Checklist:
    state: str
    progress: Progress


@transaction.atomic
def evaluate_checklist(*, business_id: UUID, requested_state: State | None = None) -> Checklist:
    """Derive the progress and store the resulting state.

    COMPLETED is final: it overrides `requested_state`, and stays when a step is later undone.
    """
    business = lock_business(business_id)
    progress = get_progress(business_id)
    is_completed = progress.is_complete or business.checklist_state == State.COMPLETED
    state = State.COMPLETED if is_completed else requested_state or business.checklist_state
    if state != business.checklist_state:
        business.checklist_state = state
        business.save(update_fields=["checklist_state"])
        publish_resource_change(business_id, Resource.SESSION)
    return Checklist(state, progress)
