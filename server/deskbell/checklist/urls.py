from django.urls import path

from deskbell.checklist import views

urlpatterns = [path("checklist", views.ChecklistView.as_view())]
