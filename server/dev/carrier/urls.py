from django.urls import path

from dev.carrier import views

urlpatterns = [
    path("dev/legs/<uuid:leg_id>/connect", views.connect_leg),
    path("dev/legs/<uuid:leg_id>/disconnect", views.disconnect_leg),
    path("dev/spam-reports/<str:caller_id>/<int:report_count>", views.report_spam),
]
