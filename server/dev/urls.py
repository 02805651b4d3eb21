from django.urls import include, path

from config.urls import handler404

__all__ = ["handler404", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
]
