from django.urls import path

from deskbell.memos import views

urlpatterns = [
    path("memos", views.MemoCreateView.as_view()),
    path("memos/<uuid:memo_id>", views.MemoDetailView.as_view()),
    path("contacts/<uuid:contact_id>/memos", views.ContactMemoListView.as_view()),
    path("calls/<uuid:call_id>/memos", views.CallMemoListView.as_view()),
]
