from django.urls import path

from deskbell.calls import views

urlpatterns = [
    path("calls", views.CallListView.as_view()),
    path("calls/live", views.LiveCallsView.as_view()),
    path("calls/summary", views.CallSummaryView.as_view()),
    path("calls/seen", views.CallsSeenView.as_view()),
    path("calls/<uuid:call_id>", views.CallDetailView.as_view()),
    path("calls/<uuid:call_id>/answer", views.AnswerCallView.as_view()),
    path("calls/<uuid:call_id>/decline", views.DeclineCallView.as_view()),
    path("calls/<uuid:call_id>/hang-up", views.HangUpCallView.as_view()),
    path("calls/<uuid:call_id>/dtmf", views.DtmfView.as_view()),
    path("calls/<uuid:call_id>/voicemail/heard", views.VoicemailHeardView.as_view()),
]
