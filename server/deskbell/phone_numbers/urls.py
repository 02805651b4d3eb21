from django.urls import path

from deskbell.phone_numbers import port_views, views

urlpatterns = [
    path("numbers", views.NumberListView.as_view()),
    path("numbers/available", views.AvailableNumberListView.as_view()),
    path("numbers/<uuid:number_id>", views.NumberDetailView.as_view()),
    path("ports", port_views.PortListView.as_view()),
    path("ports/<uuid:port_id>", port_views.PortDetailView.as_view()),
    path("ports/<uuid:port_id>/payment", port_views.PortPaymentView.as_view()),
]
