from django.urls import path

from deskbell.accounts import deletion_views, views

urlpatterns = [
    path("account", deletion_views.AccountView.as_view()),
    path("auth/code", views.SendCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("session", views.SessionView.as_view()),
    path("session/push-token", views.PushTokenView.as_view()),
]
