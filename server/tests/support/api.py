from rest_framework.test import APIClient

from deskbell.accounts.tokens import issue_token


def create_client(user):
    """Return an API client that is signed in as `user` on a new device."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user=user)}")
    return client


def get_error(response):
    """Return the only error of `response`."""
    (error,) = response.json()["errors"]
    return error
