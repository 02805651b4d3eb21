from django.urls import include, path

urlpatterns = [
    path("", include("deskbell.core.urls")),
    path("", include("deskbell.accounts.urls")),
    path("", include("deskbell.businesses.urls")),
    path("", include("deskbell.availability.urls")),
    path("", include("deskbell.billing.urls")),
    path("", include("deskbell.phone_numbers.urls")),
    path("", include("deskbell.receptionist.urls")),
    path("", include("deskbell.contacts.urls")),
    path("", include("deskbell.calls.urls")),
    path("", include("deskbell.messaging.urls")),
    path("", include("deskbell.saved_replies.urls")),
    path("", include("deskbell.memos.urls")),
    path("", include("deskbell.spam.urls")),
    path("", include("deskbell.checklist.urls")),
]

handler400 = "deskbell.core.views.respond_bad_request"
handler404 = "deskbell.core.views.respond_not_found"
