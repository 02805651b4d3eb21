from django.urls import path

from deskbell.messaging import (
    auto_replies_views,
    scheduling_views,
    search_views,
    teamwork_views,
    views,
)

CONVERSATION = "conversations/<uuid:conversation_id>"
SCHEDULED_TEXTS = f"{CONVERSATION}/scheduled-texts"

urlpatterns = [
    path("attachments", views.AttachmentListView.as_view()),
    path("auto-replies", auto_replies_views.AutoRepliesListView.as_view()),
    path("auto-replies/<uuid:number_id>", auto_replies_views.AutoRepliesDetailView.as_view()),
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
    path(f"{CONVERSATION}/done", teamwork_views.DoneView.as_view()),
    path(f"{CONVERSATION}/reopen", teamwork_views.ReopenView.as_view()),
    path(f"{CONVERSATION}/assignee", teamwork_views.AssigneeView.as_view()),
    path(f"{CONVERSATION}/typing", teamwork_views.TypingView.as_view()),
    path(f"{CONVERSATION}/notes", teamwork_views.NoteListView.as_view()),
    path(f"{CONVERSATION}/notes/<uuid:note_id>", teamwork_views.NoteDetailView.as_view()),
    path(SCHEDULED_TEXTS, scheduling_views.ScheduledTextListView.as_view()),
    path(f"{SCHEDULED_TEXTS}/<uuid:text_id>", scheduling_views.ScheduledTextDetailView.as_view()),
    path(f"{SCHEDULED_TEXTS}/<uuid:text_id>/send", scheduling_views.SendNowView.as_view()),
]
