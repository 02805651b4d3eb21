from django.apps import AppConfig, apps
from django.core import checks
from django.db.models.signals import post_delete

from deskbell.core.checks import check_port_pin_key, check_service_imports
from deskbell.core.files import delete_files_on_commit, list_file_fields


class CoreConfig(AppConfig):
    name = "deskbell.core"

    def ready(self) -> None:
        checks.register(check_service_imports)
        checks.register(check_port_pin_key)
        # A signal also covers bulk deletes and cascades.
        for model in filter(list_file_fields, apps.get_models()):
            post_delete.connect(delete_files_on_commit, sender=model)
