from django.urls import path

from deskbell.receptionist import views

urlpatterns = [
    path("menus", views.MenuListView.as_view()),
    path("menus/<uuid:id>", views.MenuDetailView.as_view()),
    path("ring-groups", views.RingGroupListView.as_view()),
    path("ring-groups/<uuid:id>", views.RingGroupDetailView.as_view()),
    path("greetings", views.GreetingListView.as_view()),
    path("greetings/<uuid:id>", views.GreetingDetailView.as_view()),
]
