from django.urls import path

from deskbell.saved_replies import views

urlpatterns = [
    path("saved-replies", views.SavedReplyListView.as_view()),
    path("saved-replies/<uuid:reply_id>", views.SavedReplyDetailView.as_view()),
]
