from typing import TYPE_CHECKING

from django.apps import AppConfig
from django.db import transaction
from django.db.models.signals import post_delete

if TYPE_CHECKING:
    from deskbell.receptionist.models import Greeting


class ReceptionistConfig(AppConfig):
    name = "deskbell.receptionist"

    def ready(self) -> None:
        # A signal also covers bulk deletes and the cascade from a deleted business.
        post_delete.connect(delete_audio_on_commit, sender=self.get_model("Greeting"))


def delete_audio_on_commit(instance: "Greeting", **_kwargs: object) -> None:
    transaction.on_commit(lambda: instance.audio.delete(save=False), robust=True)
