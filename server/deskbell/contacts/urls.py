from django.urls import path

from deskbell.contacts import views

urlpatterns = [
    path("contacts", views.ContactListView.as_view()),
    path("contacts/snapshot", views.ContactSnapshotView.as_view()),
    path("contacts/import", views.ContactImportView.as_view()),
    path("contacts/<uuid:contact_id>", views.ContactDetailView.as_view()),
    path("contacts/<uuid:contact_id>/history", views.ContactHistoryView.as_view()),
]
