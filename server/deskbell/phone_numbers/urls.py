from django.urls import path

from deskbell.phone_numbers import views

urlpatterns = [
    path("numbers", views.NumberListView.as_view()),
]
