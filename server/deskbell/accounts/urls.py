from django.urls import path

from deskbell.accounts import views

urlpatterns = [
    path("auth/sign-out", views.SignOutView.as_view()),
    path("session", views.SessionView.as_view()),
    path("session/push-token", views.PushTokenView.as_view()),
]
