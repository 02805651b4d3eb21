from rest_framework.test import APIClient

from deskbell.accounts.tokens import issue_token


def create_client(user):
    """Return an API client that is signed in as `user` on a new device."""
    # The exception handler reports a 503 or 504 as an exception, which the client would raise.
    client = APIClient(raise_request_exception=False)
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user=user)}")
    return client


def get_error(response):
    """Return the only error of `response`."""
    (error,) = response.json()["errors"]
    return error
