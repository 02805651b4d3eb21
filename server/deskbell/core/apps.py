from django.apps import AppConfig
from django.core import checks

from deskbell.core.checks import check_service_imports


class CoreConfig(AppConfig):
    name = "deskbell.core"

    def ready(self) -> None:
        checks.register(check_service_imports)
