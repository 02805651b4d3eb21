from django.urls import path

from deskbell.businesses import call_settings_views, onboarding_views, profile_views, views

urlpatterns = [
    path("business", call_settings_views.CallSettingsView.as_view()),
    path("business/profile", profile_views.BusinessProfileView.as_view()),
    path("businesses", onboarding_views.CreateBusinessView.as_view()),
    path(
        "invitations/<uuid:invitation_id>/accept", onboarding_views.AcceptInvitationView.as_view()
    ),
    path(
        "invitations/<uuid:invitation_id>/decline", onboarding_views.DeclineInvitationView.as_view()
    ),
    path("members", views.MemberListView.as_view()),
    path("members/next-extension", views.NextExtensionView.as_view()),
    path("members/removed", views.RemovedMemberListView.as_view()),
    path("members/<uuid:member_id>", views.MemberDetailView.as_view()),
    path("members/<uuid:member_id>/removal", views.RemovalPreviewView.as_view()),
    path("members/<uuid:member_id>/invitation", views.MemberInvitationView.as_view()),
    path("session/profile", profile_views.OwnProfileView.as_view()),
]
