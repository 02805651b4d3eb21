from celery import shared_task


@shared_task
def apply_leg_events(leg_id: object) -> None: ...
