from django.urls import path

from deskbell.spam import views

urlpatterns = [
    path("blocked-numbers", views.BlockedNumberListView.as_view()),
    path("blocked-numbers/status", views.BlockStatusView.as_view()),
    path("blocked-numbers/unblock", views.UnblockView.as_view()),
]
