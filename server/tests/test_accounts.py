from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from crumbnote.accounts.authentication import issue_tokens
from crumbnote.accounts.models import Account
from crumbnote.accounts.services import set_pro
from tests.helpers import PHOTO_PATH, get_error, refresh


def post_refresh(client, refresh_token):
    return client.post("/token/refresh", {"refreshToken": refresh_token})


def get_entitlement(client, access_token):
    return client.get("/entitlement", headers={"Authorization": f"Bearer {access_token}"})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/entitlement"),
        ("DELETE", "/account"),
        ("POST", "/advisor"),
        ("GET", PHOTO_PATH),
        ("PUT", PHOTO_PATH),
        ("DELETE", PHOTO_PATH),
    ],
)
def test_endpoint_requires_a_token(anonymous_client, method, path):
    assert get_error(anonymous_client.generic(method, path)) == (401, "not_authenticated")


def test_expired_access_token_is_rejected(anonymous_client, account):
    token = AccessToken.for_user(account)
    token.set_exp(from_time=timezone.now() - timedelta(minutes=16))

    assert get_error(get_entitlement(anonymous_client, token)) == (401, "not_authenticated")


def test_refresh_token_is_not_an_access_token(anonymous_client, account):
    response = get_entitlement(anonymous_client, issue_tokens(account)["refreshToken"])

    assert get_error(response) == (401, "not_authenticated")


def test_refresh_returns_a_working_access_token(anonymous_client, account):
    tokens = post_refresh(anonymous_client, issue_tokens(account)["refreshToken"]).json()

    response = get_entitlement(anonymous_client, tokens["accessToken"])

    assert response.json()["customerId"] == str(account.id)


def test_refresh_can_be_retried_after_a_lost_response(anonymous_client, account):
    refresh_token = issue_tokens(account)["refreshToken"]
    post_refresh(anonymous_client, refresh_token)

    assert post_refresh(anonymous_client, refresh_token).status_code == 200


def test_refresh_rejects_an_access_token(anonymous_client, account):
    response = post_refresh(anonymous_client, issue_tokens(account)["accessToken"])

    assert get_error(response) == (401, "not_authenticated")


def test_tokens_of_a_deleted_account_report_the_deletion(client, account):
    refresh_token = issue_tokens(account)["refreshToken"]

    assert client.delete("/account").status_code == 204

    assert get_error(client.get("/entitlement")) == (401, "account_deleted")
    assert get_error(post_refresh(client, refresh_token)) == (401, "account_deleted")


def test_deletion_keeps_other_accounts(client, other_account):
    client.delete("/account")

    assert list(Account.objects.all()) == [other_account]


@pytest.mark.parametrize("field_name", ["email", "id", "payment_id"])
def test_revoke_pro_finds_the_account(client, account, other_account, field_name):
    call_command("revoke_pro", str(getattr(account, field_name)))

    assert client.get("/entitlement").json()["isPro"] is False
    assert refresh(other_account).is_pro


def test_grant_pro_ignores_case_and_outer_spaces(account):
    set_pro(account, is_pro=False)

    call_command("grant_pro", " Baker@Example.com ")

    assert refresh(account).is_pro


@pytest.mark.parametrize("command", ["grant_pro", "revoke_pro"])
def test_command_reports_an_unknown_account(command):
    with pytest.raises(CommandError, match=r"No account matches 'unknown@example\.com'"):
        call_command(command, "unknown@example.com")


def test_grant_pro_creates_an_account_on_request():
    call_command("grant_pro", "New@example.com", "--create")

    assert Account.objects.get(email="new@example.com").is_pro


def test_grant_pro_creates_no_account_for_an_invalid_address():
    with pytest.raises(CommandError, match="needs an e-mail address"):
        call_command("grant_pro", "baker", "--create")
