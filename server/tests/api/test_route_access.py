"""Every endpoint needs a member of a business, unless it is public or listed here."""

import pytest
from rest_framework.test import APIClient

from tests.factories import UserFactory
from tests.support.api import create_client
from tests.support.routes import PUBLIC_ENDPOINTS, build_path, list_endpoints

USER_ENDPOINTS = {
    ("DELETE", "/account"),
    ("POST", "/auth/sign-out"),
    ("GET", "/session"),
    ("PUT", "/session/push-token"),
    ("POST", "/businesses"),
    ("POST", "/invitations/<uuid:invitation_id>/accept"),
    ("POST", "/invitations/<uuid:invitation_id>/decline"),
}


def list_accessible_endpoints(create_api_client, refusal_status):
    return {
        (method, route)
        for method, route in list_endpoints()
        if create_api_client().generic(method, build_path(route)).status_code != refusal_status
    }


@pytest.mark.usefixtures("worker")
def test_unauthenticated_request_reaches_only_public_endpoints():
    assert list_accessible_endpoints(APIClient, refusal_status=401) == PUBLIC_ENDPOINTS


@pytest.mark.usefixtures("worker")
def test_user_with_no_business_reaches_only_session_and_onboarding_endpoints():
    endpoints = list_accessible_endpoints(lambda: create_client(UserFactory()), refusal_status=403)

    assert endpoints == PUBLIC_ENDPOINTS | USER_ENDPOINTS
