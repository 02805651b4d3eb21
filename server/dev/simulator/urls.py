from pathlib import Path

from django.conf import settings
from django.urls import path

from dev.carrier.audio import AUDIO_DIRECTORY
from dev.simulator import port_views, store_views, text_views, views
from dev.simulator.files import serve_file

STATIC_DIRECTORY = Path(__file__).parent / "static"
ASSET_DIRECTORY = settings.BASE_DIR.parent / "assets"

urlpatterns = [
    path("simulator", serve_file, {"directory": STATIC_DIRECTORY, "file_name": "index.html"}),
    path("simulator/static/<path:file_name>", serve_file, {"directory": STATIC_DIRECTORY}),
    path("simulator/assets/<path:file_name>", serve_file, {"directory": ASSET_DIRECTORY}),
    path("simulator/audio/<path:file_name>", serve_file, {"directory": AUDIO_DIRECTORY}),
    path("dev/overview", views.OverviewView.as_view()),
    path("dev/faults", views.FaultView.as_view()),
    path("dev/calls", views.CallListView.as_view()),
    path("dev/calls/<uuid:leg_id>", views.CallView.as_view()),
    path("dev/calls/<uuid:leg_id>/keys", views.KeysView.as_view()),
    path("dev/calls/<uuid:leg_id>/answer", views.AnswerView.as_view()),
    path("dev/calls/<uuid:leg_id>/hang-up", views.HangUpView.as_view()),
    path("dev/calls/<uuid:leg_id>/speech", views.SpeechView.as_view()),
    path("dev/ports", port_views.PortListView.as_view()),
    path("dev/ports/<uuid:port_id>/advance", port_views.AdvanceView.as_view()),
    path("dev/ports/<uuid:port_id>/reject", port_views.RejectView.as_view()),
    path("dev/subscriptions", store_views.SubscriptionListView.as_view()),
    path(
        "dev/subscriptions/<uuid:subscription_id>/actions",
        store_views.SubscriptionActionView.as_view(),
    ),
    path("dev/texts", text_views.ThreadView.as_view()),
    path("dev/texts/outcome", text_views.OutcomeView.as_view()),
    path("dev/texts/history", text_views.HistoryView.as_view()),
    path("dev/texts/files/<uuid:file_id>", text_views.serve_customer_file),
]
