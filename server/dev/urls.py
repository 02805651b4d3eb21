from django.urls import include, path

from config.urls import handler400, handler404
from dev.benchmark.views import BaselineView
from dev.generated_history import GeneratedHistoryView
from dev.logins import DemoLoginsView
from dev.mail import list_sign_in_codes
from dev.schedule_clock import ScheduleClockView

__all__ = ["handler400", "handler404", "urlpatterns"]

urlpatterns = [
    path("dev/baseline", BaselineView.as_view()),
    path("dev/generated-history", GeneratedHistoryView.as_view()),
    path("dev/logins", DemoLoginsView.as_view()),
    path("dev/schedule-clock", ScheduleClockView.as_view()),
    path("dev/sign-in-codes", list_sign_in_codes),
    path("", include("config.urls")),
    path("", include("dev.carrier.urls")),
    path("", include("dev.simulator.urls")),
]
