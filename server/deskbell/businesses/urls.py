from django.urls import path

from deskbell.businesses import views

urlpatterns = [
    path("members", views.MemberListView.as_view()),
    path("session/status", views.StatusView.as_view()),
]
