from django.db import transaction
from django.utils import timezone

from crumbnote.accounts.events import publish_account_change
from crumbnote.accounts.models import Account, Purchase
from crumbnote.core.errors import ApiError, ErrorCode


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_address_owner(email: str) -> Account | None:
    """Return the account that a restore code for `email` opens: the first one that named it."""
    return Account.objects.filter(email=email).order_by("email_set_at").first()


def get_restore_address(account: Account) -> str:
    """Return the account's address if a restore code for it opens `account`, and "" otherwise."""
    is_owner = bool(account.email) and find_address_owner(account.email) == account
    return account.email if is_owner else ""


def lock_account(account: Account) -> None:
    """Reload `account` and lock its row until the current transaction ends."""
    try:
        account.refresh_from_db(from_queryset=Account.objects.select_for_update())
    except Account.DoesNotExist as error:
        raise ApiError(ErrorCode.ACCOUNT_DELETED) from error


@transaction.atomic
def register_purchase(*, payment_id: str, email: str, current_account: Account | None) -> Account:
    """Return the account that holds a verified payment.

    A new payment goes to `current_account`, or else to a new account. `email` is unverified, so it
    never selects an account and never replaces an account's address.
    """
    purchase, _ = Purchase.objects.select_for_update().get_or_create(payment_id=payment_id)
    account = purchase.account or current_account or Account.objects.create()
    lock_account(account)

    is_changed = False
    if purchase.account is None:
        purchase.account = account
        purchase.save()
        account.payment_id = payment_id
        if not purchase.is_revoked:
            activate_pro(account)
        is_changed = True
    if email and not account.email:
        account.email = email
        account.email_set_at = timezone.now()
        is_changed = True

    if is_changed:
        account.save()
        publish_account_change(account.id)
    return account


def activate_pro(account: Account) -> None:
    if not account.is_pro:
        account.is_pro = True
        account.activated_at = timezone.now()


@transaction.atomic
def set_pro(account: Account, *, is_pro: bool) -> None:
    account.purchases.update(is_revoked=not is_pro)
    lock_account(account)
    if is_pro:
        activate_pro(account)
    else:
        account.is_pro = False
    account.save()
    publish_account_change(account.id)


def update_detached_purchase(payment_id: str, *, is_revoked: bool) -> bool:
    """Update the purchase of a deleted account. Return False if `payment_id` names no such row."""
    purchases = Purchase.objects.filter(payment_id=payment_id, account=None)
    return purchases.update(is_revoked=is_revoked) > 0


@transaction.atomic
def delete_account(account: Account) -> None:
    # Purchases before the account: the lock order of register_purchase and set_pro.
    account.purchases.update(account=None)
    # The lock waits for an upload in progress, whose photo is then detached with the others.
    lock_account(account)
    publish_account_change(account.id)
    account.delete()
