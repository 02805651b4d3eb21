from django.urls import path

from deskbell.availability import views

urlpatterns = [
    path("session/status", views.StatusView.as_view()),
    path("session/schedule", views.ScheduleView.as_view()),
]
