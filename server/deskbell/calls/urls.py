from django.urls import path

from deskbell.calls import control_views, views

urlpatterns = [
    path("calls", views.CallListView.as_view()),
    path("calls/live", views.LiveCallsView.as_view()),
    path("calls/snapshot", views.CallSnapshotView.as_view()),
    path("calls/summary", views.CallSummaryView.as_view()),
    path("calls/seen", views.CallsSeenView.as_view()),
    path("calls/<uuid:call_id>", views.CallDetailView.as_view()),
    path("calls/<uuid:call_id>/answer", views.AnswerCallView.as_view()),
    path("calls/<uuid:call_id>/decline", views.DeclineCallView.as_view()),
    path("calls/<uuid:call_id>/hang-up", views.HangUpCallView.as_view()),
    path("calls/<uuid:call_id>/dtmf", views.DtmfView.as_view()),
    path("calls/<uuid:call_id>/voicemail/heard", views.VoicemailHeardView.as_view()),
    path("calls/<uuid:call_id>/recording", control_views.CurrentRecordingView.as_view()),
    path(
        "calls/<uuid:call_id>/recordings/<uuid:recording_id>",
        control_views.RecordingDetailView.as_view(),
    ),
    path("calls/<uuid:call_id>/transfer", control_views.TransferView.as_view()),
    path("calls/<uuid:call_id>/transfer/complete", control_views.CompleteTransferView.as_view()),
]
