import httpx
import pytest

from crumbnote.accounts.models import Account
from dev.stack import find_free_port, run_server
from tests.helpers import count_outcomes, get_error, get_wrong_code

EMAIL = "baker@example.com"


@pytest.fixture
def request_code(anonymous_client, inbox, account):
    def request():
        anonymous_client.post("/restore/request", json={"email": EMAIL})
        return inbox.wait_for_code(EMAIL)

    return request


def confirm_code(client, code):
    return client.post("/restore/confirm", json={"email": EMAIL, "code": code})


def test_code_travels_through_the_worker_and_smtp(anonymous_client, request_code, account):
    response = confirm_code(anonymous_client, request_code())

    assert response.json()["entitlement"]["customerId"] == str(account.id)


def test_worker_retries_after_smtp_failures(anonymous_client, request_code, inbox):
    inbox.failure_count = 2

    assert confirm_code(anonymous_client, request_code()).status_code == 200
    assert inbox.failure_count == 0


def test_simultaneous_guesses_never_exceed_five(
    anonymous_client, request_code, send_simultaneously
):
    wrong_code = get_wrong_code(request_code())

    responses = send_simultaneously(50, lambda: confirm_code(anonymous_client, wrong_code))

    assert count_outcomes(responses) == {"wrong_code": 5, "too_many_attempts": 45}


def test_simultaneously_submitted_code_works_once(
    anonymous_client, request_code, send_simultaneously
):
    code = request_code()

    responses = send_simultaneously(20, lambda: confirm_code(anonymous_client, code))

    assert count_outcomes(responses) == {200: 1, "code_expired": 19}


def test_simultaneous_code_requests_respect_the_limit(anonymous_client, send_simultaneously):
    body = {"email": "unknown@example.com"}

    responses = send_simultaneously(
        20, lambda: anonymous_client.post("/restore/request", json=body)
    )

    assert count_outcomes(responses) == {204: 5, "rate_limited": 15}


def test_simultaneous_registrations_create_one_account(anonymous_client, send_simultaneously):
    body = {"receipt": "dev-receipt:p1", "email": EMAIL}

    responses = send_simultaneously(20, lambda: anonymous_client.post("/purchases", json=body))

    assert count_outcomes(responses) == {200: 20}
    assert Account.objects.count() == 1


@pytest.mark.parametrize(
    ("variable", "scheme"), [("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")]
)
def test_code_request_reports_an_outage(environment, tmp_path, variable, scheme):
    overrides = {variable: f"{scheme}://127.0.0.1:{find_free_port()}/0"}

    with run_server(environment | overrides, tmp_path / "server.log") as base_url:
        response = httpx.post(
            f"{base_url}/restore/request", json={"email": EMAIL}, timeout=15, trust_env=False
        )

    assert get_error(response) == (503, "service_unavailable")


def test_browser_preview_passes_the_cors_preflight(anonymous_client):
    headers = {"Origin": "http://localhost:8081", "Access-Control-Request-Method": "POST"}

    response = anonymous_client.options("/advisor", headers=headers)

    assert response.headers["Access-Control-Allow-Origin"] == "*"
    assert "authorization" in response.headers["Access-Control-Allow-Headers"]
