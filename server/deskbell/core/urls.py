from django.urls import path

from deskbell.core import views

urlpatterns = [
    path("health", views.get_health),
    path("ready", views.get_readiness),
    path("media/<str:token>/<str:file_name>", views.serve_media, name="media"),
]
