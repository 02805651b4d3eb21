from django.urls import path

from deskbell.messaging import search_views, views

CONVERSATION = "conversations/<uuid:conversation_id>"

urlpatterns = [
    path("attachments", views.AttachmentListView.as_view()),
    path("conversations", views.ConversationListView.as_view()),
    path("conversations/search", search_views.SearchView.as_view()),
    path("conversations/summary", views.InboxSummaryView.as_view()),
    path(CONVERSATION, views.ConversationDetailView.as_view()),
    path(f"{CONVERSATION}/timeline", views.TimelineView.as_view()),
    path(f"{CONVERSATION}/read", views.ReadView.as_view()),
    path(f"{CONVERSATION}/unread", views.UnreadView.as_view()),
    path(f"{CONVERSATION}/opt-out", views.OptOutView.as_view()),
    path(f"{CONVERSATION}/messages", views.MessageListView.as_view()),
    path(f"{CONVERSATION}/messages/<uuid:message_id>", views.MessageDetailView.as_view()),
    path(f"{CONVERSATION}/messages/<uuid:message_id>/retry", views.RetryMessageView.as_view()),
]
