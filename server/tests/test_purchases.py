import pytest
from django.core.management import call_command

from crumbnote.accounts.models import Account
from crumbnote.accounts.receipts import StoreUnavailableError
from crumbnote.accounts.services import find_address_owner, set_pro
from tests.helpers import get_error


class UnreachableStoreVerifier:
    def verify_receipt(self, receipt):
        raise StoreUnavailableError


def post_purchase(client, payment_id, **fields):
    return client.post("/purchases", {"receipt": f"dev-receipt:{payment_id}", **fields})


def get_entitlement(response):
    return response.json()["entitlement"]


def test_purchase_returns_a_pro_entitlement(anonymous_client, advance_time):
    response = post_purchase(anonymous_client, "p1", email="  Baker@Example.COM ")

    assert get_entitlement(response) == {
        "isPro": True,
        "email": "baker@example.com",
        "customerId": str(Account.objects.get().id),
        "paymentId": "p1",
        "activatedAt": "2030-05-01T12:00:00Z",
    }


def test_purchase_returns_a_working_access_token(anonymous_client):
    session = post_purchase(anonymous_client, "p1").json()

    headers = {"Authorization": f"Bearer {session['tokens']['accessToken']}"}
    assert anonymous_client.get("/entitlement", headers=headers).json() == session["entitlement"]


def test_repeated_payment_returns_the_unchanged_account(anonymous_client):
    first = post_purchase(anonymous_client, "p1", email="baker@example.com")
    second = post_purchase(anonymous_client, "p1", email="other@example.com")

    assert get_entitlement(second) == get_entitlement(first)


def test_repeated_payment_fills_a_missing_address(anonymous_client):
    post_purchase(anonymous_client, "p1")

    response = post_purchase(anonymous_client, "p1", email="baker@example.com")

    assert get_entitlement(response)["email"] == "baker@example.com"


def test_known_address_does_not_open_its_account(anonymous_client, account):
    response = post_purchase(anonymous_client, "p2", email=account.email)

    assert get_entitlement(response)["customerId"] != str(account.id)


@pytest.mark.parametrize("is_owner_pro", [True, False])
def test_later_purchase_does_not_displace_the_address_owner(
    anonymous_client, account, is_owner_pro
):
    set_pro(account, is_pro=is_owner_pro)

    post_purchase(anonymous_client, "p2", email=account.email)

    assert find_address_owner(account.email) == account


def test_older_account_that_adds_an_address_does_not_displace_its_owner(anonymous_client):
    post_purchase(anonymous_client, "older")
    post_purchase(anonymous_client, "owner", email="baker@example.com")

    post_purchase(anonymous_client, "older", email="baker@example.com")

    assert find_address_owner("baker@example.com").payment_id == "owner"


def test_authenticated_purchase_renews_the_same_account(client, account):
    set_pro(account, is_pro=False)

    entitlement = get_entitlement(post_purchase(client, "p2"))

    assert entitlement["customerId"] == str(account.id)
    assert (entitlement["isPro"], entitlement["paymentId"]) == (True, "p2")


def test_revoked_payment_does_not_grant_pro_again(anonymous_client, account):
    set_pro(account, is_pro=False)

    assert get_entitlement(post_purchase(anonymous_client, account.payment_id))["isPro"] is False


@pytest.mark.parametrize("is_pro", [True, False])
def test_payment_of_a_deleted_account_keeps_its_status(anonymous_client, client, account, is_pro):
    set_pro(account, is_pro=is_pro)
    client.delete("/account")

    entitlement = get_entitlement(post_purchase(anonymous_client, account.payment_id))

    assert entitlement["customerId"] != str(account.id)
    assert entitlement["isPro"] is is_pro


def test_invalid_receipt_creates_no_account(anonymous_client):
    response = anonymous_client.post("/purchases", {"receipt": "forged"})

    assert get_error(response) == (400, "invalid_receipt")
    assert not Account.objects.exists()


@pytest.mark.parametrize("verifier", ["", f"{__name__}.UnreachableStoreVerifier"])
def test_purchase_is_refused_without_a_working_verifier(anonymous_client, settings, verifier):
    settings.RECEIPT_VERIFIER = verifier

    assert get_error(post_purchase(anonymous_client, "p1")) == (503, "purchases_unavailable")


@pytest.mark.parametrize("email", ["baker", "baker@example.com\nBcc: other@example.com"])
def test_invalid_address_is_reported_by_field(anonymous_client, email):
    response = post_purchase(anonymous_client, "p1", email=email)

    assert response.json()["fieldErrors"] == {"email": ["Enter a valid email address."]}


def test_purchases_are_limited_per_client(anonymous_client, advance_time):
    statuses = [post_purchase(anonymous_client, "p1").status_code for _ in range(61)]

    assert statuses == [200] * 60 + [429]


def test_address_of_another_account_is_not_reported(anonymous_client, account):
    response = post_purchase(anonymous_client, "p2", email=account.email)

    assert get_entitlement(response)["email"] == ""


def test_address_is_reported_after_its_owner_is_deleted(anonymous_client, client, account):
    post_purchase(anonymous_client, "p2", email=account.email)

    client.delete("/account")

    assert get_entitlement(post_purchase(anonymous_client, "p2"))["email"] == account.email


@pytest.mark.parametrize(("command", "is_pro"), [("revoke_pro", False), ("grant_pro", True)])
def test_command_changes_the_payment_of_a_deleted_account(
    anonymous_client, client, account, command, is_pro
):
    set_pro(account, is_pro=not is_pro)
    client.delete("/account")

    call_command(command, account.payment_id)

    assert get_entitlement(post_purchase(anonymous_client, account.payment_id))["isPro"] is is_pro
