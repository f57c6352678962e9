import pytest

from dev.stack import find_free_port
from tests.helpers import get_error


@pytest.mark.parametrize("path", ["/unknown", "/entitlement/", "/photos/not-a-uuid"])
def test_unknown_path(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_unsupported_method(client):
    assert get_error(client.get("/advisor")) == (405, "method_not_allowed")


def test_unsupported_content_type(client):
    response = client.post("/advisor", "question", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


MALFORMED_BODIES = {
    "truncated": b"{",
    "array": b"[]",
    "null": b"null",
    "invalid UTF-8": b"\xff",
    "null character": rb'{"question": "\u0000"}',
    "lone surrogate": rb'{"question": "\ud800"}',
    "deeply nested": b"[" * 100_000,
}


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES.keys())
def test_malformed_body(client, body):
    response = client.post("/advisor", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_disallowed_host(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(client.get("/health")) == (400, "invalid_request")


def test_unexpected_exception(client, settings):
    settings.RECEIPT_VERIFIER = "missing.Verifier"
    client.raise_request_exception = False

    assert get_error(client.post("/purchases", {"receipt": "r"})) == (500, "server_error")


def test_health_check_passes(anonymous_client):
    assert anonymous_client.get("/health").json() == {"isHealthy": True}


def test_health_check_fails_without_redis(anonymous_client, settings):
    settings.REDIS_URL = f"redis://127.0.0.1:{find_free_port()}"

    assert get_error(anonymous_client.get("/health")) == (503, "service_unavailable")
