from tests.support.api import get_error


def test_domain_with_no_idna_encoding_is_refused(owner_client):
    response = owner_client.post("/auth/code", {"email": f"maya@{'é' * 60}.example"})

    assert get_error(response)["detail"] == "Enter a valid email address"
